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
