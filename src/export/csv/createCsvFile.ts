import { groupBy, keyBy, orderBy, sortBy } from 'es-toolkit/array';
import Papa from 'papaparse';
import { toCalendarDate } from '../../domain/dates';
import { formatOverallScore } from '../../domain/scores';
import type { Dish, Log, Place, Visit } from '../../domain/types';
import type { TextFile } from '../../services/file.service';

interface CsvRow {
  visit: Visit;
  place: Place | undefined;
  dish: Dish | undefined;
}

type Cell = string | number | null | undefined;

/** Without it, Excel decodes the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses multi-line cells and the full-width signs. */
const FORMULA_PREFIX = /^[=+\-@\t\r\n＝＋－＠]/;

/** Papa Parse escapes only strings, so a negative coordinate stays a number. */
const COLUMNS: Record<string, (row: CsvRow) => Cell> = {
  Date: ({ visit }) => visit.date,
  Place: ({ place }) => place?.name,
  Dish: ({ dish }) => dish?.name,
  Food: ({ dish }) => dish?.food,
  Vibe: ({ dish }) => dish?.vibe,
  Value: ({ dish }) => dish?.value,
  Overall: ({ dish }) => dish && formatOverallScore(dish),
  Companion: ({ visit }) => visit.companion,
  Notes: ({ visit }) => visit.notes,
  'Town or city': ({ place }) => place?.locality,
  Address: ({ place }) => place?.address,
  Latitude: ({ place }) => place?.latitude,
  Longitude: ({ place }) => place?.longitude,
  'Visit ID': ({ visit }) => visit.id,
};

function listRows({ places, visits, dishes }: Log): CsvRow[] {
  const placesById = keyBy(places, place => place.id);
  const dishesByVisitId = groupBy(dishes, dish => dish.visitId);
  return orderBy(visits, ['date', 'createdAt'], ['desc']).flatMap(
    (visit): CsvRow[] => {
      const place = placesById[visit.placeId];
      const visitDishes = dishesByVisitId[visit.id];
      return visitDishes
        ? sortBy(visitDishes, ['position']).map(dish => ({
            visit,
            place,
            dish,
          }))
        : [{ visit, place, dish: undefined }];
    },
  );
}

/** Returns one row for each dish, or for a visit without dishes, newest visit first. */
export function createCsvFile(log: Log, exportedAt: Date): TextFile {
  const cellGetters = Object.values(COLUMNS);
  const csv = Papa.unparse(
    {
      fields: Object.keys(COLUMNS),
      data: listRows(log).map(row => cellGetters.map(getCell => getCell(row))),
    },
    { escapeFormulae: FORMULA_PREFIX },
  );
  return {
    name: `platenote-visits-${toCalendarDate(exportedAt)}.csv`,
    mimeType: 'text/csv',
    text: BYTE_ORDER_MARK + csv,
  };
}
