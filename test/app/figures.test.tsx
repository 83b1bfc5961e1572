import { screen, userEvent, within } from '@testing-library/react-native';
import { sortBy, uniq } from 'es-toolkit/array';
import fc from 'fast-check';
import { formatFullDate, getYear } from '../../src/domain/dates';
import type { Log } from '../../src/domain/types';
import { getDocumentText } from '../support/documentText';
import { exportDocument } from '../support/insightsActions';
import { logArbitrary } from '../support/logArbitrary';
import { renderApp } from '../support/renderApp';
import {
  describeExpectedScores,
  listVisitDishes,
} from '../support/specFormulas';
import { openTab, pressBack, pressButton } from '../support/userActions';

/** Logs with a visit, whose places have distinct names so that a row can be found. */
const visitedLogArbitrary = logArbitrary
  .filter(log => log.visits.length > 0)
  .map(log => ({
    ...log,
    places: log.places.map((place, index) => ({
      ...place,
      name: `Bistro ${index}`,
    })),
  }));

function getLatestVisit({ visits }: Log) {
  return sortBy(visits, ['date', 'createdAt']).at(-1)!;
}

function getFirstRingLabel(container: Pick<typeof screen, 'getAllByRole'>) {
  const [ring] = container.getAllByRole('img', {
    name: /^(Overall|No scores)/,
  });
  return ring?.props['aria-label'];
}

function checkPlaces(log: Log) {
  for (const place of log.places) {
    const visits = log.visits.filter(visit => visit.placeId === place.id);
    const row = screen.getByRole('button', { name: new RegExp(place.name) });
    expect(getFirstRingLabel(within(row))).toBe(
      describeExpectedScores(listVisitDishes(log, visits)),
    );
  }
}

async function checkVisitDetail(log: Log) {
  const visit = getLatestVisit(log);
  const place = log.places.find(({ id }) => id === visit.placeId)!;
  await pressButton(new RegExp(place.name));
  const [visitRow] = await screen.findAllByText(formatFullDate(visit.date));
  await userEvent.press(visitRow!);
  await screen.findByRole('button', { name: 'Delete visit' });

  expect(getFirstRingLabel(screen)).toBe(
    describeExpectedScores(listVisitDishes(log, [visit])),
  );
}

function getLatestYearFigures(log: Log) {
  const year = getYear(getLatestVisit(log).date);
  const visits = log.visits.filter(visit => getYear(visit.date) === year);
  const visitDishes = listVisitDishes(log, visits);
  return {
    year,
    scores: describeExpectedScores(visitDishes),
    counts: [
      `${visits.length} visits?`,
      `${uniq(visits.map(visit => visit.placeId)).length} places?`,
      `${visitDishes.flat().length} dish(es)?`,
    ],
  };
}

async function checkInsights(log: Log) {
  const { year, scores, counts } = getLatestYearFigures(log);
  await openTab('Insights');
  await pressButton(`See ${year}`);
  await screen.findByText(`Your ${year} keepsake`);

  expect(getFirstRingLabel(screen)).toBe(scores);
  expect(
    screen.getAllByRole('group').map(figure => figure.props['aria-label']),
  ).toEqual(counts.map(count => expect.stringMatching(`^${count}$`)));
}

function checkDocument(log: Log, html: string) {
  const { scores, counts } = getLatestYearFigures(log);

  expect(/role="img" aria-label="([^"]*)"/.exec(html)?.[1]).toBe(scores);
  expect(getDocumentText(html)).toMatch(
    new RegExp(` ${counts.join(' (.* )?')} `),
  );
}

test("Places, Visit detail, Insights and the document agree with the specification's formulas", async () => {
  await fc.assert(
    fc.asyncProperty(visitedLogArbitrary, async log => {
      const app = await renderApp({ plan: 'lifetime', log });
      checkPlaces(log);
      await checkVisitDetail(log);
      await pressBack();
      await pressBack();
      await checkInsights(log);
      await pressButton('Export year');
      await app.waitForIdle();
      checkDocument(log, await exportDocument(app));
      await screen.unmountAsync();
    }),
    { seed: 2026, numRuns: 4, endOnFailure: true },
  );
});
