import { round } from 'es-toolkit/math';
import type { Log, PlaceInput } from '../../src/domain/types';
import { assembleLog, type PlaceProfile } from './assembleLog';
import { CITIES } from './cities';
import { MENUS } from './menus';
import { createRandom, type Random } from './random';

export interface GeneratedLogOptions {
  visitCount: number;
  /** A non-negative integer. On one day, equal seeds give equal logs. */
  seed: number;
}

const HISTORY_DAY_COUNT = 3652;
const VISITS_PER_PLACE = 4;
const CITY_SPAN_DEGREES = 0.08;
const PIN_PROBABILITY = 0.92;
const ADDRESS_PROBABILITY = 0.8;

const NAME_PREFIXES =
  'The Old|Little|Golden|Café|Chez|Casa|Blue|Mama|Royal|Wild|Über|Østre|Saint|Lucky|North|Twin|Élan|Hidden|Jade|Velvet'.split(
    '|',
  );
const NAME_NOUNS =
  'Olive|Lantern|Fig|Anchor|Lotus|Pepper|Sparrow|Saffron|Juniper|Piñata|Harbour|Orchard|Ember|Bamboo|Mühle|Quince|Tiger|Walnut|Zest|Marigold|桜|Ελιά|Берёзка|서울'.split(
    '|',
  );
const NAME_SUFFIXES =
  'Kitchen|Bistro|Canteen|Grill|House|Table|Bar|Diner|Tavern|Room|Deli|& Sons|Garden|Counter|Express'.split(
    '|',
  );
const STREETS =
  'High St|Market Sq|Station Rd|Mill Ln|Park Ave|Canal Walk|Bridge St'.split(
    '|',
  );
const DISH_PREFIXES = ['House', 'Chef’s', 'Winter', 'Summer', 'Late-night'];

function drawPlace(random: Random): PlaceInput {
  const city = random.drawItem(CITIES);
  const hasPin = random.drawFraction() < PIN_PROBABILITY;
  const hasAddress = random.drawFraction() < ADDRESS_PROBABILITY;

  function drawDegrees(centerDegrees: number) {
    const offset = (random.drawFraction() - 0.5) * CITY_SPAN_DEGREES;
    return hasPin ? round(centerDegrees + offset, 6) : null;
  }

  return {
    name: [NAME_PREFIXES, NAME_NOUNS, NAME_SUFFIXES]
      .map(words => random.drawItem(words))
      .join(' '),
    address: hasAddress
      ? `${1 + random.drawInteger(250)} ${random.drawItem(STREETS)}`
      : null,
    locality: hasPin || hasAddress ? city.name : null,
    latitude: drawDegrees(city.latitude),
    longitude: drawDegrees(city.longitude),
  };
}

function drawProfile(random: Random): PlaceProfile {
  const menu = random.drawItem(Object.values(MENUS));
  const specials = menu.map(
    name => `${random.drawItem(DISH_PREFIXES)} ${name.toLowerCase()}`,
  );
  return {
    place: drawPlace(random),
    menu: [...menu, ...specials],
    typicalScores: {
      food: 4 + random.drawInteger(7),
      vibe: 3 + random.drawInteger(8),
      value: 3 + random.drawInteger(8),
    },
    visitDaysAgo: [],
  };
}

/** Returns a log of ten years that ends today, in which a few places have many visits. */
export function generateLog({ visitCount, seed }: GeneratedLogOptions): Log {
  const random = createRandom(seed);
  const placeCount = Math.ceil(visitCount / VISITS_PER_PLACE);
  const profiles = Array.from({ length: placeCount }, () =>
    drawProfile(random),
  );
  for (let visitIndex = 0; visitIndex < visitCount; visitIndex += 1) {
    // Every place gets one visit. Cubing skews the rest towards the first places.
    const placeIndex =
      visitIndex < placeCount
        ? visitIndex
        : Math.floor(random.drawFraction() ** 3 * placeCount);
    profiles[placeIndex]?.visitDaysAgo.push(
      visitIndex === 0 ? 0 : random.drawInteger(HISTORY_DAY_COUNT),
    );
  }
  return assembleLog(random, profiles);
}
