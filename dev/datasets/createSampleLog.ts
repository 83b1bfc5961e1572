import { getDayOfYear } from 'date-fns/getDayOfYear';
import type { Log } from '../../src/domain/types';
import { assembleLog } from './assembleLog';
import { MENUS } from './menus';
import { createRandom } from './random';
import { SAMPLE_PLACES } from './samplePlaces';

const SEED = 1;
const HISTORY_DAY_COUNT = 3 * 365;
/** The first places each have a visit in the current year, even on 1 January. */
const RECENT_PLACE_COUNT = 13;
const RECENT_DAY_COUNT = 60;
const DISHLESS_PLACE_NAME = 'Station Kiosk';

/** Returns an invented log of three years that ends today. */
export function createSampleLog(): Log {
  const random = createRandom(SEED);
  const recentDayCount = Math.min(getDayOfYear(new Date()), RECENT_DAY_COUNT);

  function drawDaysAgo(placeIndex: number, visitIndex: number) {
    return placeIndex < RECENT_PLACE_COUNT && visitIndex === 0
      ? Math.ceil((placeIndex * (recentDayCount - 1)) / RECENT_PLACE_COUNT)
      : recentDayCount + random.drawInteger(HISTORY_DAY_COUNT - recentDayCount);
  }

  const profiles = SAMPLE_PLACES.map(
    (
      [
        name,
        address,
        locality,
        latitude,
        longitude,
        cuisine,
        [food, vibe, value],
        visitCount,
        tripDaysAgo,
      ],
      placeIndex,
    ) => ({
      place: { name, address, locality, latitude, longitude },
      menu: name === DISHLESS_PLACE_NAME ? [] : MENUS[cuisine],
      typicalScores: { food, vibe, value },
      visitDaysAgo: Array.from({ length: visitCount }, (_, visitIndex) =>
        tripDaysAgo === undefined
          ? drawDaysAgo(placeIndex, visitIndex)
          : tripDaysAgo + visitIndex * 2 + (placeIndex % 2),
      ),
    }),
  );
  return assembleLog(random, profiles);
}
