import { generateLog } from '../../dev/datasets/generateLog';
import { FIRST_PAGE, getNextPage, type Page } from '../../src/db/page';
import { listPlaces } from '../../src/db/repositories/placeList.repository';
import { formatOverallScore } from '../../src/domain/scores';
import type { PlaceListOptions } from '../../src/domain/search';
import { createTestDatabase } from '../support/createTestDatabase';
import { createLog, type PlaceOutline } from '../support/logBuilders';

const DEFAULT_OPTIONS: PlaceListOptions = {
  sort: 'recent',
  searchText: '',
  searchScope: 'log',
};

async function listFirstPage(
  outlines: PlaceOutline[],
  options: Partial<PlaceListOptions> = {},
) {
  const database = await createTestDatabase({ log: createLog(outlines) });
  return listPlaces(database, { ...DEFAULT_OPTIONS, ...options }, FIRST_PAGE);
}

async function listNames(
  outlines: PlaceOutline[],
  options: Partial<PlaceListOptions> = {},
) {
  return (await listFirstPage(outlines, options)).map(place => place.name);
}

function createScoredDish(score: number) {
  return { food: score, vibe: score, value: score };
}

describe('averages', () => {
  test('each visit counts once, whatever its number of dishes', async () => {
    const [place] = await listFirstPage([
      {
        visits: [
          { dishes: [10].map(createScoredDish) },
          { dishes: [4, 4, 4].map(createScoredDish) },
        ],
      },
    ]);

    expect(formatOverallScore(place!.scores)).toBe('7.0');
  });

  test('a visit without dishes is counted but not averaged', async () => {
    const [place] = await listFirstPage([
      { visits: [{}, { dishes: [createScoredDish(8)] }] },
    ]);

    expect(place).toMatchObject({ visitCount: 2, scores: createScoredDish(8) });
  });
});

describe('sorting', () => {
  test('Recent orders by last visit, with unvisited places last', async () => {
    const names = await listNames([
      { name: 'Unvisited' },
      {
        name: 'Later',
        visits: [{ date: '2020-01-01' }, { date: '2024-05-01' }],
      },
      { name: 'Earlier', visits: [{ date: '2024-04-30' }] },
    ]);

    expect(names).toEqual(['Later', 'Earlier', 'Unvisited']);
  });

  test('Recent orders visits on the same date by creation time', async () => {
    const names = await listNames([
      { name: 'Breakfast', visits: [{ date: '2024-05-01' }] },
      { name: 'Dinner', visits: [{ date: '2024-05-01' }] },
    ]);

    expect(names).toEqual(['Dinner', 'Breakfast']);
  });

  test.each([1, 2, 3, 4, 5])(
    'a first page of %i in Recent is the start of the full order',
    async limit => {
      const log = createLog([
        { name: 'Unvisited' },
        { name: 'Old', visits: [{ date: '2020-01-01' }] },
        { name: 'Lunch', visits: [{ date: '2024-05-01' }] },
        { name: 'Dinner', visits: [{ date: '2024-05-01' }] },
        {
          name: 'Twice',
          visits: [{ date: '2024-06-01' }, { date: '2024-06-01' }],
        },
      ]);
      const database = await createTestDatabase({ log });

      const places = await listPlaces(database, DEFAULT_OPTIONS, {
        offset: 0,
        limit,
      });

      expect(places.map(place => place.name)).toEqual(
        ['Twice', 'Dinner', 'Lunch', 'Old', 'Unvisited'].slice(0, limit),
      );
    },
  );

  test('Top rated orders by the displayed average, with unscored places last', async () => {
    const names = await listNames(
      [
        { name: 'Unscored', visits: [{}] },
        { name: 'Zero', visits: [{ dishes: [createScoredDish(0)] }] },
        { name: 'Six', visits: [{ dishes: [createScoredDish(6)] }] },
        {
          name: 'Seven',
          visits: [
            { dishes: [10].map(createScoredDish) },
            { dishes: [4, 4, 4].map(createScoredDish) },
          ],
        },
      ],
      { sort: 'topRated' },
    );

    expect(names).toEqual(['Seven', 'Six', 'Zero', 'Unscored']);
  });

  test('Most visited orders by visit count', async () => {
    const names = await listNames(
      [
        { name: 'Never' },
        { name: 'Once', visits: [{}] },
        { name: 'Twice', visits: [{}, {}] },
      ],
      { sort: 'mostVisited' },
    );

    expect(names).toEqual(['Twice', 'Once', 'Never']);
  });

  test('A–Z ignores case and accents', async () => {
    const names = await listNames(
      [{ name: 'Zuni' }, { name: 'Éclair' }, { name: 'bao' }],
      {
        sort: 'name',
      },
    );

    expect(names).toEqual(['bao', 'Éclair', 'Zuni']);
  });

  test.each(['recent', 'topRated', 'mostVisited', 'name'] as const)(
    'the pages of the %s sort hold every place once',
    async sort => {
      const log = generateLog({ visitCount: 600, seed: 1 });
      const database = await createTestDatabase({ log });
      const ids: string[] = [];

      for (let page: Page | null = FIRST_PAGE; page;) {
        const places = await listPlaces(
          database,
          { ...DEFAULT_OPTIONS, sort },
          page,
        );
        ids.push(...places.map(place => place.id));
        page = getNextPage(page, places.length);
      }

      expect(ids.sort()).toEqual(log.places.map(place => place.id).sort());
    },
  );
});

describe('search', () => {
  const PLACES: PlaceOutline[] = [
    {
      name: 'Café Lune',
      locality: 'Lisbon',
      address: '7 Møntergade',
      visits: [
        { id: 'lunch', dishes: [{ name: 'Tonkotsu ramen' }] },
        {
          id: 'dinner',
          companion: 'Zoë',
          notes: 'We waited an hour but the rooftop view was worth it.',
        },
      ],
    },
    {
      name: 'Noodle Corner',
      locality: 'Leeds',
      visits: [{ dishes: [{ name: 'Miso ramen' }] }],
    },
    { name: '100% Grill' },
    { name: 'a_b' },
    { name: '一風堂' },
  ];

  test.each([
    ['cafe', 'Café Lune'],
    ['leeds', 'Noodle Corner'],
    ['montergade', 'Café Lune'],
    ['tonkotsu', 'Café Lune'],
    ['ZOE', 'Café Lune'],
    ['rooftop', 'Café Lune'],
    ['ramen lisbon', 'Café Lune'],
    [' Lisbon,  ramen ', 'Café Lune'],
    ['zoe tonkotsu', 'Café Lune'],
    ['"café" lune.', 'Café Lune'],
    ['noodle-corner', 'Noodle Corner'],
    ['100%', '100% Grill'],
    ['_', 'a_b'],
    ['風', '一風堂'],
  ])('"%s" finds only %s', async (searchText, expectedName) => {
    expect(await listNames(PLACES, { searchText })).toEqual([expectedName]);
  });

  test.each(['ramen paris', '"; DROP TABLE place --'])(
    '"%s" finds nothing',
    async searchText => {
      expect(await listNames(PLACES, { searchText })).toEqual([]);
    },
  );

  test('a word that an earlier match shows adds no match', async () => {
    const [place] = await listFirstPage(
      [
        {
          visits: [
            {
              id: 'earlier',
              date: '2024-01-01',
              dishes: [{ name: 'Tonkotsu ramen' }],
            },
            { date: '2024-02-01', dishes: [{ name: 'Miso ramen' }] },
          ],
        },
      ],
      { searchText: 'tonkotsu ramen' },
    );

    expect(place!.matches).toEqual([
      { field: 'dish', text: 'Tonkotsu ramen', visitId: 'earlier' },
    ]);
  });

  test('the place scope does not search dishes', async () => {
    expect(
      await listNames(PLACES, { searchText: 'ramen', searchScope: 'place' }),
    ).toEqual([]);
  });

  test.each([
    ['lune lisbon', []],
    ['montergade', [{ field: 'address', text: '7 Møntergade' }]],
    [
      'tonkotsu ramen',
      [{ field: 'dish', text: 'Tonkotsu ramen', visitId: 'lunch' }],
    ],
    ['zoe', [{ field: 'companion', text: 'Zoë', visitId: 'dinner' }]],
    [
      'rooftop view',
      [
        {
          field: 'notes',
          text: '…but the rooftop view was worth it.',
          visitId: 'dinner',
        },
      ],
    ],
  ])(
    '"%s" reports what matched besides the name and area',
    async (searchText, expected) => {
      const [place] = await listFirstPage(PLACES, { searchText });

      expect(place!.matches).toEqual(expected);
    },
  );
});
