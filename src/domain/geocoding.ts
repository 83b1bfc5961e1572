import { mapValues } from 'es-toolkit/object';
import { TEXT_LIMITS } from '../constants/limits.constants';
import type { GeocoderResult } from '../services/geocoder.service';
import { cleanText, joinLines, normalizeText } from './text';

/** What the platform geocoder knows about a point. */
export interface Placemark {
  /** Often a house number, street or area instead of a business. */
  name?: string;
  address?: string;
  houseNumber?: string;
  street?: string;
  postalCode?: string;
  district?: string;
  locality?: string;
  county?: string;
  state?: string;
  country?: string;
  bodyOfWater?: string;
}

/** The text fields of the place form. A blank field is ''. */
export type PlaceText = Required<GeocoderResult>;

export const BLANK_PLACE_TEXT: PlaceText = {
  name: '',
  address: '',
  locality: '',
};

/** An Open Location Code, such as "9C5WRF22+4X", which Android gives to unnamed points. */
const PLUS_CODE = /^[2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2,3}[,\s]*/;

function splitWords(text = ''): string[] {
  return normalizeText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Returns false if `name` only repeats numbers and parts of the address. */
function isBusinessName(name: string, parts: Placemark): boolean {
  const words = splitWords(name);
  const containsWordOf = (text?: string) =>
    splitWords(text).some(word => words.includes(word));
  // Covers an abbreviated street, such as "1 High St" on "High Street".
  const isStreetAddress =
    containsWordOf(parts.houseNumber) && containsWordOf(parts.street);
  const addressWords = Object.values(parts).flatMap(part => splitWords(part));
  return (
    !isStreetAddress &&
    words.some(word => !/\p{N}/u.test(word) && !addressWords.includes(word))
  );
}

export function toGeocoderResult({
  name = '',
  address,
  ...parts
}: Placemark): GeocoderResult {
  return {
    name:
      !PLUS_CODE.test(name) && isBusinessName(name, parts) ? name : undefined,
    address: address && joinLines(address.replace(PLUS_CODE, '')),
    locality: parts.locality ?? parts.district ?? parts.county,
  };
}

function shortenText(text: string | undefined, maxLength: number): string {
  const codePoints = Array.from(cleanText(text ?? '').replace(/\s+/g, ' '));
  return codePoints.slice(0, maxLength).join('').trimEnd();
}

/** Returns single-line text within the field limits, and '' for a missing field. */
export function toPlaceSuggestion(result: GeocoderResult): PlaceText {
  return {
    name: shortenText(result.name, TEXT_LIMITS.placeName),
    address: shortenText(result.address, TEXT_LIMITS.address),
    locality: shortenText(result.locality, TEXT_LIMITS.locality),
  };
}

/** Returns the fields of `text` that differ from `baseline`, with the others blank. */
export function getChangedText(
  text: PlaceText,
  baseline: PlaceText,
): PlaceText {
  return mapValues(BLANK_PLACE_TEXT, (blank, field) =>
    text[field] === baseline[field] ? blank : text[field],
  );
}

/** Returns `text` with its blank fields taken from `suggestion`. */
export function fillBlankText(
  text: PlaceText,
  suggestion: PlaceText,
): PlaceText {
  return mapValues(suggestion, (suggested, field) =>
    text[field].trim() === '' ? suggested : text[field],
  );
}
