import { uniqBy } from 'es-toolkit/array';
import { normalizeText } from './text';

const NAME_SEPARATOR = /[,;&+，；、＆،]|(?:^|\s)and(?=\s|,|$)/i;

/** Returns the distinct people named in a visit's `companion` text, as typed. */
export function splitCompanions(companion: string): string[] {
  const names = companion
    .split(NAME_SEPARATOR)
    .map(name => name.trim())
    .filter(Boolean);
  return uniqBy(names, normalizeText);
}

function includesName(names: string[], name: string): boolean {
  return names.map(normalizeText).includes(normalizeText(name));
}

/**
 * Returns the people in `companion` and `name`, as a list. `name` replaces a
 * partly typed last entry, unless that entry is itself one of `knownNames`.
 */
export function appendCompanion(
  companion: string,
  name: string,
  knownNames: string[],
): string {
  const names = splitCompanions(companion);
  const lastName = names.at(-1);
  const isPartlyTyped =
    lastName !== undefined &&
    companion.endsWith(lastName) &&
    normalizeText(name).startsWith(normalizeText(lastName)) &&
    !includesName(knownNames, lastName);
  return [...(isPartlyTyped ? names.slice(0, -1) : names), name].join(', ');
}

/** Returns the `names` that `companion` does not list yet. */
export function excludeCompanions(
  names: string[],
  companion: string,
): string[] {
  const listedNames = splitCompanions(companion);
  return names.filter(name => !includesName(listedNames, name));
}
