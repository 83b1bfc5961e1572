import { capitalize } from 'es-toolkit/string';
import { formatInteger } from '../../domain/text';
import type { BackupProblem, RecordReference } from './BackupError';
import { MAX_BACKUP_MEGABYTES } from './format';

export interface ProblemDescription {
  title: string;
  message: string;
}

const MAX_LABEL_LENGTH = 40;

function shortenLabel(label: string): string {
  // A code point takes at most two UTF-16 units.
  const codePoints = Array.from(label.slice(0, MAX_LABEL_LENGTH * 2 + 1));
  return codePoints.length > MAX_LABEL_LENGTH
    ? `${codePoints.slice(0, MAX_LABEL_LENGTH).join('')}…`
    : label;
}

function describeRecord({ type, index, label }: RecordReference): string {
  const position = `${capitalize(type)} ${formatInteger(index + 1)}`;
  return label ? `${position} (${shortenLabel(label)})` : position;
}

/** Returns the text that tells the user why a file was not restored. */
export function describeProblem(problem: BackupProblem): ProblemDescription {
  switch (problem.kind) {
    case 'tooLarge':
      return {
        title: 'This file is too large',
        message: `A backup is ${MAX_BACKUP_MEGABYTES} MB at most. Check that you chose the right file.`,
      };
    case 'unreadable':
      return {
        title: 'This file couldn’t be read',
        message:
          'Check that it has finished downloading, and that it’s a backup saved as UTF-8 text.',
      };
    case 'empty':
      return {
        title: 'This file is empty',
        message: 'It may not have finished copying. Try another copy.',
      };
    case 'damaged':
      return {
        title: 'This file is incomplete or damaged',
        message:
          'It was cut short, or an edit broke its JSON. Try another copy.',
      };
    case 'otherFormat':
      return {
        title: 'This isn’t a Platenote backup',
        message:
          'Choose a file made with “Save a backup”: UTF-8 text with a name ending in .json. Spreadsheets and PDFs can’t be restored.',
      };
    case 'newerVersion':
      return {
        title: 'This backup is from a newer version',
        message: `It uses backup format ${problem.version}. Update Platenote, then try again.`,
      };
    case 'invalidContent': {
      const { record, field, reason } = problem;
      const location = [
        record ? describeRecord(record) : 'Backup',
        field && `“${field}”`,
      ];
      return {
        title: 'This backup has an error',
        message: `${location.filter(Boolean).join(', ')}: ${reason}.`,
      };
    }
  }
}
