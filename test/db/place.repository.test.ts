import {
  listDishNames,
  listRankedDishes,
} from '../../src/db/repositories/dish.repository';
import {
  getDraft,
  saveDraft,
} from '../../src/db/repositories/draft.repository';
import { readLog } from '../../src/db/repositories/log.repository';
import {
  deletePlace,
  getPlace,
  listPlacesNamed,
  mergePlace,
  updatePlace,
} from '../../src/db/repositories/place.repository';
import { createPlaceFilter } from '../../src/db/scoreQueries';
import { createVisitFormValues } from '../../src/domain/visitForm';
import { createTestDatabase } from '../support/createTestDatabase';
import { expectAtomicWrite } from '../support/expectAtomicWrite';
import { createLog } from '../support/logBuilders';

const LOG = createLog([
  {
    id: 'source',
    name: 'Rosa’s',
    address: '1 High St',
    locality: 'Leeds',
    latitude: 0,
    longitude: 0,
    visits: [
      {
        date: '2024-01-01',
        dishes: [
          { name: 'pad thai', food: 4 },
          { name: 'Papaya salad', food: 9 },
        ],
      },
      { date: '2024-02-01', dishes: [{ name: 'Pad Thai', food: 8 }] },
    ],
  },
  {
    id: 'target',
    name: "ROSA'S",
    locality: 'York',
    visits: [{ date: '2024-03-01', dishes: [{}] }],
  },
]);

const RENAMED = {
  name: 'Lina',
  address: null,
  locality: null,
  latitude: 1,
  longitude: 2,
};

test('lists namesakes across case and apostrophe style, last visited first', async () => {
  const database = await createTestDatabase({ log: LOG });

  const places = await listPlacesNamed(database, "rosa's ");

  expect(places.map(place => place.id)).toEqual(['target', 'source']);
});

test('updating a place keeps its visits', async () => {
  const database = await createTestDatabase({ log: LOG });

  await updatePlace(database, 'source', RENAMED);

  expect(await getPlace(database, 'source')).toMatchObject({
    ...RENAMED,
    visitCount: 2,
  });
});

test('updating a place without a change keeps updatedAt', async () => {
  const database = await createTestDatabase({ log: LOG });

  await updatePlace(database, 'source', LOG.places[0]!);

  expect((await readLog(database)).places).toEqual(LOG.places);
});

test('deleting a place deletes only its own visits and dishes', async () => {
  const database = await createTestDatabase({ log: LOG });

  await deletePlace(database, 'source');

  expect(await readLog(database)).toEqual({
    places: LOG.places.slice(-1),
    visits: LOG.visits.slice(-1),
    dishes: LOG.dishes.slice(-1),
  });
});

describe('mergePlace', () => {
  test('keeps every visit and dish at the target', async () => {
    const database = await createTestDatabase({ log: LOG });

    await mergePlace(database, 'source', 'target');

    expect(await readLog(database)).toMatchObject({
      places: [{ id: 'target' }],
      visits: LOG.visits.map(({ id }) => ({ id, placeId: 'target' })),
      dishes: LOG.dishes,
    });
  });

  test('fills only the target’s empty fields', async () => {
    const database = await createTestDatabase({ log: LOG });

    await mergePlace(database, 'source', 'target');

    expect(await getPlace(database, 'target')).toMatchObject({
      name: "ROSA'S",
      address: '1 High St',
      locality: 'York',
      latitude: 0,
      longitude: 0,
    });
  });

  test('moves the draft to the target', async () => {
    const database = await createTestDatabase({ log: LOG });
    await saveDraft(database, {
      place: { kind: 'existing', placeId: 'source' },
      values: createVisitFormValues(),
    });

    await mergePlace(database, 'source', 'target');

    expect((await getDraft(database))?.place).toEqual({
      kind: 'existing',
      placeId: 'target',
    });
  });

  test('refuses to merge a place into itself', async () => {
    const database = await createTestDatabase({ log: LOG });

    await expect(mergePlace(database, 'source', 'source')).rejects.toThrow(
      'both source',
    );
  });
});

describe('a failure at any statement changes nothing', () => {
  test('in updatePlace', async () => {
    await expectAtomicWrite(LOG, database =>
      updatePlace(database, 'source', RENAMED),
    );
  });

  test('in deletePlace', async () => {
    await expectAtomicWrite(LOG, database => deletePlace(database, 'source'));
  });

  test('in mergePlace', async () => {
    await expectAtomicWrite(LOG, database =>
      mergePlace(database, 'source', 'target'),
    );
  });
});

test('ranks a place’s dishes with their mean, count and latest scores', async () => {
  const database = await createTestDatabase({ log: LOG });

  expect(
    await listRankedDishes(database, createPlaceFilter('source')),
  ).toMatchObject([
    { name: 'Papaya salad', servingCount: 1 },
    {
      name: 'Pad Thai',
      servingCount: 2,
      scores: { food: 6 },
      latestScores: { food: 8 },
    },
  ]);
});

test('lists dish names by prefix, most frequent first', async () => {
  const database = await createTestDatabase({ log: LOG });

  expect(await listDishNames(database, 'PA', 5)).toEqual([
    'Pad Thai',
    'Papaya salad',
  ]);
});
