import { getYearContent } from '../../src/db/repositories/insights.repository';
import { createYearDocument } from '../../src/export/yearDocument';
import { getDefaultPaperSize } from '../../src/export/yearDocument/paper';
import { createTestDatabase } from '../support/createTestDatabase';
import { getDocumentText, getTableRows } from '../support/documentText';
import { createLog, type PlaceOutline } from '../support/logBuilders';

const MAP_IMAGE_URI = 'data:image/png;base64,AAAA';
const PIN = { latitude: 53.8, longitude: -1.55 };

async function createDocument(
  outlines: PlaceOutline[],
  mapImageUri: string | null = null,
) {
  const database = await createTestDatabase({ log: createLog(outlines) });
  const content = await getYearContent(database, 2024);
  return createYearDocument(content, mapImageUri, 'A4');
}

test('the file is named after the year', async () => {
  const { fileName } = await createDocument([{ visits: [{}] }]);

  expect(fileName).toBe('Platenote 2024.pdf');
});

test("the first page has the year's figures", async () => {
  const { html } = await createDocument([
    { visits: [{ date: '2023-01-01' }, { companion: 'Sam', dishes: [{}] }] },
    { visits: [{}, {}] },
  ]);

  expect(getDocumentText(html)).toContain(
    '3 visits 2 places 1 new place 1 dish Sam most often with',
  );
});

test('a dish row has its rank, place, three scores and overall score', async () => {
  const { html } = await createDocument([
    {
      name: 'Noodle Corner',
      visits: [{ dishes: [{ name: 'Dan dan', food: 8, vibe: 6, value: 9 }] }],
    },
  ]);

  expect(getTableRows(html, 'Best dishes of 2024')).toEqual([
    '1 Dan dan Noodle Corner 8.0 6.0 9.0 7.7',
  ]);
});

test('a mean of 7.35 prints as 7.4', async () => {
  const dishes = Array.from({ length: 20 }, (_, index) => ({
    food: index < 7 ? 8 : 7,
  }));

  const { html } = await createDocument([{ visits: [{ dishes }] }]);

  expect(getDocumentText(html)).toContain('Food 7.4');
});

test('only places without coordinates are listed as not on map', async () => {
  const { html } = await createDocument([
    { name: 'Null Island Grill', latitude: 0, longitude: 0, visits: [{}] },
    { name: 'Station Kiosk', locality: 'York', visits: [{}] },
  ]);

  expect(getTableRows(html, 'Where you ate')).toEqual([
    'Null Island Grill 1 visit —',
  ]);
  expect(getTableRows(html, 'Not on map')).toEqual([
    'Station Kiosk York 1 visit —',
  ]);
});

test('"Not on map" is omitted when every place has a pin', async () => {
  const { html } = await createDocument([{ ...PIN, visits: [{}] }]);

  expect(getDocumentText(html)).not.toContain('Not on map');
});

describe('user text', () => {
  const text = 'Fish & Chips <large> "to go"';

  test.each<[string, PlaceOutline]>([
    ['dish name', { visits: [{ dishes: [{ name: text }] }] }],
    ['place name', { name: text, visits: [{ dishes: [{}] }] }],
    ['locality', { locality: text, visits: [{}] }],
    ['address', { address: text, visits: [{}] }],
  ])(
    'a %s with markup characters prints literally',
    async (_field, outline) => {
      const { html } = await createDocument([outline]);

      expect(html).not.toContain('<large>');
      expect(getDocumentText(html)).toContain(text);
    },
  );

  test('a companion with markup characters prints literally', async () => {
    const { html } = await createDocument([
      { visits: [{ companion: '<i>Sam' }] },
    ]);

    expect(getDocumentText(html)).toContain('<i>Sam most often with');
  });

  test('a right-to-left name is isolated from the text around it', async () => {
    const { html } = await createDocument([
      { name: 'مطعم الشام', visits: [{}] },
    ]);

    expect(html).toContain('<bdi>مطعم الشام</bdi>');
  });

  test('notes are never included', async () => {
    const { html } = await createDocument([
      { visits: [{ notes: 'We argued about the bill', dishes: [{}] }] },
    ]);

    expect(html).not.toContain('argued');
  });
});

describe('missing content', () => {
  test('a sentence replaces the dish chart when there are no dishes', async () => {
    const { html } = await createDocument([{ visits: [{}] }]);

    expect(getDocumentText(html)).toContain('No dishes were scored in 2024.');
  });

  test('a sentence replaces the map when there are no pins', async () => {
    const { html } = await createDocument([{ visits: [{}] }]);

    expect(getDocumentText(html)).toContain('none of its places has a pin');
  });

  test('no image is included without a snapshot', async () => {
    const { html } = await createDocument([{ ...PIN, visits: [{}] }], null);

    expect(html).not.toContain('<img');
  });
});

test('every resource is a data URI', async () => {
  const { html } = await createDocument(
    [{ ...PIN, visits: [{}] }],
    MAP_IMAGE_URI,
  );

  const schemes = [...html.matchAll(/(?:src="|href="|url\()([^:]*):/g)].map(
    ([, scheme]) => scheme,
  );

  expect(new Set(schemes)).toEqual(new Set(['data']));
});

test.each([
  ['en-US', 'Letter'],
  ['fr-CA', 'Letter'],
  ['es-MX', 'Letter'],
  ['zh-Hans-US', 'Letter'],
  ['en_US', 'Letter'],
  ['en-US-u-hc-h23', 'Letter'],
  ['en-GB', 'A4'],
  ['ca-ES', 'A4'],
  ['en-GB-u-ca-gregory', 'A4'],
  ['en', 'A4'],
])('the default paper size for %s is %s', (locale, expectedPaperSize) => {
  expect(getDefaultPaperSize(locale)).toBe(expectedPaperSize);
});
