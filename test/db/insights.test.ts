import {
  getYearContent,
  getYearInsights,
} from '../../src/db/repositories/insights.repository';
import { createTestDatabase } from '../support/createTestDatabase';
import { createLog, type PlaceOutline } from '../support/logBuilders';

/** The year of the builders' default visit date. */
const YEAR = 2024;

async function readInsights(outlines: PlaceOutline[]) {
  const database = await createTestDatabase({ log: createLog(outlines) });
  return getYearInsights(database, YEAR);
}

function createScoredDish(name: string, score: number) {
  return { name, food: score, vibe: score, value: score };
}

describe('counts and averages', () => {
  test('an empty year has zero counts and no highlights', async () => {
    const insights = await readInsights([{ visits: [{ date: '2023-05-01' }] }]);

    expect(insights).toEqual({
      year: YEAR,
      visitCount: 0,
      placeCount: 0,
      newPlaceCount: 0,
      dishCount: 0,
      scores: null,
      monthlyVisitCounts: Array(12).fill(0),
      topDishes: [],
      topCompanion: null,
      mostVisitedPlace: null,
    });
  });

  test('a year runs from 1 January to 31 December', async () => {
    const dates = ['2023-12-31', '2024-01-01', '2024-12-31', '2025-01-01'];

    const insights = await readInsights([
      { visits: dates.map(date => ({ date })) },
    ]);

    expect(insights.monthlyVisitCounts).toEqual([
      1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1,
    ]);
  });

  test('each visit counts once in the averages, whatever its dish count', async () => {
    const stew = createScoredDish('Stew', 4);

    const insights = await readInsights([
      {
        visits: [
          { dishes: [createScoredDish('Pie', 10)] },
          { dishes: [stew, stew, stew] },
        ],
      },
    ]);

    expect(insights.scores).toEqual({ food: 7, vibe: 7, value: 7 });
  });

  test('a visit without dishes is counted but not averaged', async () => {
    const insights = await readInsights([
      { visits: [{ dishes: [createScoredDish('Pie', 8)] }, {}] },
    ]);

    expect(insights).toMatchObject({
      visitCount: 2,
      dishCount: 1,
      scores: { food: 8, vibe: 8, value: 8 },
    });
  });

  test('a place is new only in the year of its first visit', async () => {
    const insights = await readInsights([
      { visits: [{ date: '2023-12-31' }, { date: '2024-03-01' }] },
      {
        visits: [
          { date: '2024-01-01' },
          { date: '2024-05-01' },
          { date: '2025-01-01' },
        ],
      },
      { visits: [{ date: '2025-01-01' }] },
    ]);

    expect(insights).toMatchObject({ placeCount: 2, newPlaceCount: 1 });
  });
});

describe('top dishes', () => {
  test('spellings of a dish at one place share a mean and a count', async () => {
    const { topDishes } = await readInsights([
      {
        visits: [
          { dishes: [createScoredDish('CREME BRULEE', 6)] },
          { dishes: [createScoredDish('Crème brûlée', 9)] },
        ],
      },
    ]);

    expect(topDishes).toMatchObject([
      { name: 'Crème brûlée', servingCount: 2, scores: { food: 7.5 } },
    ]);
  });

  test('the same name at another place is another dish', async () => {
    const { topDishes } = await readInsights([
      { name: 'Lina', visits: [{ dishes: [createScoredDish('Ramen', 6)] }] },
      { name: 'Kota', visits: [{ dishes: [createScoredDish('Ramen', 9)] }] },
    ]);

    expect(topDishes.map(dish => dish.placeName)).toEqual(['Kota', 'Lina']);
  });

  test('a tie goes to the dish eaten more often, then more recently', async () => {
    const frequent = createScoredDish('Frequent', 8);

    const { topDishes } = await readInsights([
      {
        visits: [
          { date: '2024-01-01', dishes: [frequent, frequent] },
          { date: '2024-02-01', dishes: [createScoredDish('Earlier', 8)] },
          { date: '2024-03-01', dishes: [createScoredDish('Later', 8)] },
        ],
      },
    ]);

    expect(topDishes.map(dish => dish.name)).toEqual([
      'Frequent',
      'Later',
      'Earlier',
    ]);
  });

  test('only the ten best are returned', async () => {
    const dishes = Array.from({ length: 11 }, (_, score) =>
      createScoredDish(`Dish ${score}`, score),
    );

    const { topDishes } = await readInsights([{ visits: [{ dishes }] }]);

    expect(topDishes.map(dish => dish.scores.food)).toEqual([
      10, 9, 8, 7, 6, 5, 4, 3, 2, 1,
    ]);
  });
});

describe('top companion', () => {
  test.each(['Sam', 'Alex'])(
    '%s is counted in every list of two names',
    async name => {
      const companions = ['Sam, Alex', 'sam & Alex', 'Sam and Alex', name];

      const { topCompanion } = await readInsights([
        { visits: companions.map(companion => ({ companion })) },
      ]);

      expect(topCompanion).toEqual({ name, visitCount: 4 });
    },
  );

  test('a tie goes to the more recent companion', async () => {
    const { topCompanion } = await readInsights([
      {
        visits: [
          { date: '2024-09-01', companion: 'Zoë' },
          { date: '2024-02-01', companion: 'Alex' },
        ],
      },
    ]);

    expect(topCompanion?.name).toBe('Zoë');
  });

  test('text that names nobody gives no companion', async () => {
    const { topCompanion } = await readInsights([
      { visits: [{ companion: '&' }] },
    ]);

    expect(topCompanion).toBeNull();
  });
});

describe('places', () => {
  test('the most visited place is ranked and scored within the year', async () => {
    const earlierVisit = {
      date: '2023-06-01',
      dishes: [createScoredDish('Pie', 1)],
    };

    const { mostVisitedPlace } = await readInsights([
      { name: 'Lina', visits: [earlierVisit, earlierVisit, earlierVisit, {}] },
      {
        name: 'Kota',
        visits: [earlierVisit, {}, { dishes: [createScoredDish('Pie', 9)] }],
      },
    ]);

    expect(mostVisitedPlace).toMatchObject({
      name: 'Kota',
      visitCount: 2,
      scores: { food: 9 },
    });
  });

  test('a tie for most visited goes to the place visited last', async () => {
    const { mostVisitedPlace } = await readInsights([
      { name: 'Zinc', visits: [{ date: '2024-09-01' }] },
      { name: 'Anchor', visits: [{ date: '2024-02-01' }] },
    ]);

    expect(mostVisitedPlace?.name).toBe('Zinc');
  });

  test("the year's places are listed by visit count, then by name", async () => {
    const log = createLog([
      { name: 'Fig', visits: [{}] },
      { name: 'Éclair', visits: [{}] },
      { name: 'Zinc', visits: [{}, {}] },
      { name: 'Anchor', visits: [{ date: '2023-01-01' }] },
    ]);

    const { places } = await getYearContent(
      await createTestDatabase({ log }),
      YEAR,
    );

    expect(places.map(place => place.name)).toEqual(['Zinc', 'Éclair', 'Fig']);
  });
});
