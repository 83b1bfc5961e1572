export type RecordType = 'place' | 'visit' | 'dish';

export interface RecordReference {
  type: RecordType;
  /** The zero-based index in the backup's array of this type. */
  index: number;
  /** The record's name or date, if it has one. */
  label: string | null;
}

export type BackupProblem =
  | { kind: 'tooLarge' | 'unreadable' | 'empty' | 'damaged' | 'otherFormat' }
  | { kind: 'newerVersion'; version: number }
  | {
      kind: 'invalidContent';
      /** Null for a top-level field. */
      record: RecordReference | null;
      /** Null if the problem concerns the whole record. */
      field: string | null;
      /** User-facing text. */
      reason: string;
    };

/** A backup that cannot be restored, or a log that would produce one. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Backup rejected: ${JSON.stringify(problem)}`);
    this.name = 'BackupError';
    this.problem = problem;
  }
}
