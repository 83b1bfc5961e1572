import { groupBy } from 'es-toolkit/array';
import fc from 'fast-check';
import { getYearContent } from '../../src/db/repositories/insights.repository';
import { normalizeText } from '../../src/domain/text';
import type { Log, Visit } from '../../src/domain/types';
import { createYearDocument } from '../../src/export/yearDocument';
import { createTestDatabase } from '../support/createTestDatabase';
import { getTableRows } from '../support/documentText';
import { logArbitrary } from '../support/logArbitrary';
import {
  describeExpectedScores,
  formatExpectedOverall,
  listVisitDishes,
} from '../support/specFormulas';

const YEAR = 2024;

/** Runs `check` on generated logs, with their document for `YEAR` and that year's visits. */
function checkDocuments(
  check: (html: string, log: Log, visits: Visit[]) => void,
) {
  return fc.assert(
    fc.asyncProperty(logArbitrary, async log => {
      const content = await getYearContent(
        await createTestDatabase({ log }),
        YEAR,
      );
      const visits = log.visits.filter(({ date }) =>
        date.startsWith(`${YEAR}-`),
      );
      check(createYearDocument(content, null, 'A4').html, log, visits);
    }),
    { seed: 2026, numRuns: 40 },
  );
}

/** Returns the last column of the table `title`. */
function getScoreColumn(html: string, title: string) {
  return getTableRows(html, title).map(row => row.split(' ').at(-1));
}

test("the year's averages are the means of its visits' means", () =>
  checkDocuments((html, log, visits) => {
    const [cover] = html.split('</header>');

    expect(cover).toContain(
      describeExpectedScores(listVisitDishes(log, visits)),
    );
  }));

test('each place has one row, with the mean of its visits in the year', () =>
  checkDocuments((html, log, visits) => {
    const expectedScores = Object.values(
      groupBy(visits, visit => visit.placeId),
    ).map(placeVisits =>
      formatExpectedOverall(listVisitDishes(log, placeVisits)),
    );

    const scores = ['Where you ate', 'Not on map'].flatMap(title =>
      getScoreColumn(html, title),
    );

    expect(scores.sort()).toEqual(expectedScores.sort());
  }));

test('the dish chart has the ten highest means, in order', () =>
  checkDocuments((html, log, visits) => {
    const servings = visits.flatMap(visit =>
      log.dishes
        .filter(dish => dish.visitId === visit.id)
        .map(dish => ({
          ...dish,
          key: visit.placeId + normalizeText(dish.name),
        })),
    );
    const expectedScores = Object.values(groupBy(servings, dish => dish.key))
      .map(dishes => formatExpectedOverall([dishes]))
      .sort((first, second) => Number(second) - Number(first))
      .slice(0, 10);

    expect(getScoreColumn(html, `Best dishes of ${YEAR}`)).toEqual(
      expectedScores,
    );
  }));
