import { uniqBy } from 'es-toolkit/array';
import { normalizeText } from './text';

const NAME_SEPARATOR = /[,;&+，、＆،]|\sand\s/i;

/** Returns the distinct people named in a visit's `companion` text, as typed. */
export function splitCompanions(companion: string): string[] {
  const names = companion
    .split(NAME_SEPARATOR)
    .map(name => name.trim())
    .filter(Boolean);
  return uniqBy(names, normalizeText);
}

/** Returns `companion` with `name` appended to its list of people. */
export function appendCompanion(companion: string, name: string): string {
  const existingText = companion.replace(/[\s,&]+$/, '').trim();
  return existingText ? `${existingText}, ${name}` : name;
}

/** Returns the `names` that `companion` does not list yet. */
export function excludeCompanions(
  names: string[],
  companion: string,
): string[] {
  const listedKeys = splitCompanions(companion).map(normalizeText);
  return names.filter(name => !listedKeys.includes(normalizeText(name)));
}
