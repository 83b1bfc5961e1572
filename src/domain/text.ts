import { deburr } from 'es-toolkit/string';

const APOSTROPHES = /['‘’‛ʼʻ`´′＇]/g;
const INVISIBLE_CHARACTERS = /[\p{Cf}\0]/gu;
const LATIN_OR_GREEK_MARKS = /([\p{Script=Latin}\p{Script=Greek}])\p{M}+/gu;
const LATIN_WORDS = /\p{Script=Latin}+/gu;
/** Hebrew and Arabic vowel points and the Arabic tatweel, which writers omit. */
const OPTIONAL_MARKS = /[\u05B0-\u05BC]|\u0640|[\u064B-\u0652]/g;

/**
 * Returns the comparison key used for search, duplicates and grouping. Keys are
 * stored in the database, so a change here needs a migration that rewrites them.
 */
export function normalizeText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_OR_GREEK_MARKS, '$1')
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .replace(LATIN_WORDS, deburr)
    .replace(/ς/g, 'σ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns `text` as it is stored. The iOS bridge truncates a string at NUL. */
export function cleanText(text: string): string {
  return text.replace(/\0/g, '').trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns, for example, "1 visit" or "2 visits". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

const integerFormat = new Intl.NumberFormat();

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Joins the non-empty `parts` of a caption with a middle dot. */
export function joinCaption(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns a multi-line address on one line. */
export function joinLines(text: string): string {
  return text.replace(/\s*\n\s*/g, ', ');
}
