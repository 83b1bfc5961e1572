import { FIRST_PAGE } from '../../src/db/page';
import {
  getDraft,
  saveDraft,
} from '../../src/db/repositories/draft.repository';
import {
  getLogCounts,
  readLog,
} from '../../src/db/repositories/log.repository';
import { getPlace } from '../../src/db/repositories/place.repository';
import { listPlaces } from '../../src/db/repositories/placeList.repository';
import {
  createVisit,
  deleteVisit,
  getVisit,
  listPlaceVisits,
  listRecentCompanions,
  updateVisit,
} from '../../src/db/repositories/visit.repository';
import type { VisitInput, VisitPlace } from '../../src/domain/types';
import {
  createDishInput,
  createVisitFormValues,
} from '../../src/domain/visitForm';
import { createTestDatabase } from '../support/createTestDatabase';
import { expectAtomicWrite } from '../support/expectAtomicWrite';
import { createLog, createPlace } from '../support/logBuilders';

const NEW_PLACE: VisitPlace = {
  kind: 'new',
  place: createPlace({
    name: 'Noodle Corner',
    latitude: 53.8,
    longitude: -1.5,
  }),
};

const INPUT: VisitInput = {
  date: '2026-03-05',
  companion: 'Sam',
  notes: 'It’s "great"; 100%',
  dishes: [
    createDishInput('Wontons', { food: 0, vibe: 10, value: 7 }),
    createDishInput('Dan dan'),
  ],
};

const LOG = createLog([
  { id: 'unpinned', visits: [{ id: 'visit', dishes: [{ name: 'Laksa' }] }] },
  { id: 'pinned', latitude: 10, longitude: 20 },
]);

describe('createVisit', () => {
  test('stores the visit with its dishes in order', async () => {
    const database = await createTestDatabase();

    const visitId = await createVisit(database, NEW_PLACE, INPUT);

    expect(await getVisit(database, visitId)).toMatchObject({
      ...INPUT,
      placeName: 'Noodle Corner',
    });
  });

  test('stores 100 dishes', async () => {
    const database = await createTestDatabase();
    const dishes = Array.from({ length: 100 }, (_, index) =>
      createDishInput(`Dish ${index}`),
    );

    const visitId = await createVisit(database, NEW_PLACE, {
      ...INPUT,
      dishes,
    });

    expect((await getVisit(database, visitId))?.dishes).toEqual(dishes);
  });

  test('adds 1 to the counter', async () => {
    const database = await createTestDatabase({ visitsEverCreated: 2 });

    await createVisit(database, NEW_PLACE, INPUT);

    expect((await getLogCounts(database)).visitsEverCreated).toBe(3);
  });

  test('deletes the draft', async () => {
    const database = await createTestDatabase();
    await saveDraft(database, {
      place: NEW_PLACE,
      values: createVisitFormValues(),
    });

    await createVisit(database, NEW_PLACE, INPUT);

    expect(await getDraft(database)).toBeNull();
  });

  test.each([
    ['unpinned', { latitude: 0, longitude: 0 }],
    ['pinned', { latitude: 10, longitude: 20 }],
  ])('a new pin leaves the %s place at %j', async (placeId, expected) => {
    const database = await createTestDatabase({ log: LOG });

    await createVisit(
      database,
      { kind: 'existing', placeId, pin: { latitude: 0, longitude: 0 } },
      INPUT,
    );

    expect(await getPlace(database, placeId)).toMatchObject(expected);
  });

  test('changes nothing if any statement fails', async () => {
    await expectAtomicWrite(LOG, database =>
      createVisit(database, NEW_PLACE, INPUT),
    );
  });
});

describe('updateVisit', () => {
  test('replaces the fields and dishes, and moves the visit', async () => {
    const database = await createTestDatabase({ log: LOG });

    await updateVisit(database, 'visit', 'pinned', INPUT);

    expect(await getVisit(database, 'visit')).toMatchObject({
      ...INPUT,
      placeId: 'pinned',
    });
  });

  test('advances updatedAt', async () => {
    const database = await createTestDatabase({ log: LOG });

    await updateVisit(database, 'visit', 'unpinned', INPUT);

    const visit = await getVisit(database, 'visit');
    expect(Date.parse(visit!.updatedAt)).toBeGreaterThan(
      Date.parse(visit!.createdAt),
    );
  });

  test('advances an updatedAt that is ahead of the clock', async () => {
    const log = createLog([
      {
        id: 'place',
        visits: [{ id: 'visit', updatedAt: '2999-01-01T00:00:00.000Z' }],
      },
    ]);
    const database = await createTestDatabase({ log });

    await updateVisit(database, 'visit', 'place', INPUT);

    expect((await getVisit(database, 'visit'))?.updatedAt).toBe(
      '2999-01-01T00:00:00.001Z',
    );
  });

  test('keeps updatedAt when nothing changed', async () => {
    const database = await createTestDatabase({ log: LOG });
    const visit = await getVisit(database, 'visit');

    await updateVisit(database, 'visit', 'unpinned', visit!);

    expect(await getVisit(database, 'visit')).toEqual(visit);
  });

  test('a removed dish is no longer found by search', async () => {
    const database = await createTestDatabase({ log: LOG });

    await updateVisit(database, 'visit', 'unpinned', INPUT);

    const options = {
      sort: 'recent',
      searchText: 'laksa',
      searchScope: 'log',
    } as const;
    expect(await listPlaces(database, options, FIRST_PAGE)).toEqual([]);
  });

  test('changes nothing if any statement fails', async () => {
    await expectAtomicWrite(LOG, database =>
      updateVisit(database, 'visit', 'pinned', INPUT),
    );
  });
});

describe('deleteVisit', () => {
  test('deletes its dishes and keeps its place', async () => {
    const database = await createTestDatabase({ log: LOG });

    await deleteVisit(database, 'visit');

    expect(await readLog(database)).toEqual({
      places: LOG.places,
      visits: [],
      dishes: [],
    });
  });

  test('changes nothing if any statement fails', async () => {
    await expectAtomicWrite(LOG, database => deleteVisit(database, 'visit'));
  });
});

test('lists a place’s visits by date, then by creation time, newest first', async () => {
  const visits = [
    { id: 'lunch', date: '2024-05-02' },
    { id: 'dinner', date: '2024-05-02' },
    { id: 'backdated', date: '2024-05-01' },
  ];
  const database = await createTestDatabase({
    log: createLog([{ id: 'place', visits }]),
  });

  const listedVisits = await listPlaceVisits(database, 'place', FIRST_PAGE);

  expect(listedVisits.map(visit => visit.id)).toEqual([
    'dinner',
    'lunch',
    'backdated',
  ]);
});

test('lists each recent companion once, most recent first', async () => {
  const visits = [
    { date: '2024-05-01', companion: 'alex & Priya' },
    { date: '2024-05-02', companion: 'Sam and Alex' },
  ];
  const database = await createTestDatabase({ log: createLog([{ visits }]) });

  expect(await listRecentCompanions(database)).toEqual([
    'Sam',
    'Alex',
    'Priya',
  ]);
});
