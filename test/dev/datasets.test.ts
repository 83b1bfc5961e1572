import { countBy } from 'es-toolkit/array';
import { createSampleLog } from '../../dev/datasets/createSampleLog';
import { generateLog } from '../../dev/datasets/generateLog';
import { getLogCounts } from '../../src/db/repositories/log.repository';
import { getToday, getYear } from '../../src/domain/dates';
import { createTestDatabase } from '../support/createTestDatabase';

afterEach(() => jest.useRealTimers());

describe.each(['2030-01-01T09:00', '2030-08-15T09:00'])('on %s', time => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(time) }));

  test('the sample log has at least ten visits in the current year', () => {
    const counts = countBy(createSampleLog().visits, ({ date }) =>
      getYear(date),
    );

    expect(counts[2030]).toBeGreaterThanOrEqual(10);
  });

  test('the sample log ends today', () => {
    const dates = createSampleLog().visits.map(visit => visit.date);

    expect(dates.sort().at(-1)).toBe(getToday());
  });
});

test('the sample log satisfies the schema', async () => {
  const database = await createTestDatabase({ log: createSampleLog() });

  expect(await getLogCounts(database)).toMatchObject({ placeCount: 40 });
});

test('a generated log has the requested visit count', async () => {
  const log = generateLog({ visitCount: 1000, seed: 7 });

  expect(await getLogCounts(await createTestDatabase({ log }))).toMatchObject({
    placeCount: 250,
    visitCount: 1000,
  });
});

test('the seed determines a generated log', () => {
  const log = generateLog({ visitCount: 20, seed: 7 });

  expect(generateLog({ visitCount: 20, seed: 7 })).toEqual(log);
  expect(generateLog({ visitCount: 20, seed: 8 })).not.toEqual(log);
});
