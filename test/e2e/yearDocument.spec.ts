import type { Page } from '@playwright/test';
import { range, sum } from 'es-toolkit/math';
import { extractText } from 'unpdf';
import type { YearContent } from '../../src/domain/insights';
import {
  createYearDocument,
  MAP_IMAGE_SIZE,
} from '../../src/export/yearDocument';
import { PAPER_SIZES } from '../../src/export/yearDocument/paper';
import type { PdfRequest } from '../../src/services/print.service';
import { expect, test } from './support/fixtures';

/** WebKit prints a CSS pixel at 0.8 pt, and Chromium at 0.75 pt. */
const PRINT_SCALES = { Chromium: 1, WebKit: 0.8 / 0.75 };
const MAX_BLANK_IMAGE_BYTES = 30_000;
const SCORES = { food: 8, vibe: 6, value: 9 };
const BLANK_MAP_URI = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" width="${MAP_IMAGE_SIZE.width}" height="${MAP_IMAGE_SIZE.height}"/>`,
)}`;

async function readPageTexts(pdf: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text;
}

/** Reads the image's dictionary, because unpdf's `extractImages` needs Node 22. */
function readFirstImage(pdf: Buffer) {
  const [, width, height, byteCount] =
    /\/Subtype \/Image\s+\/Width (\d+)\s+\/Height (\d+).*?\/Length (\d+)/s.exec(
      pdf.toString('latin1'),
    ) ?? [];
  return {
    width: Number(width),
    height: Number(height),
    byteCount: Number(byteCount),
  };
}

async function printPages(page: Page, request: PdfRequest, scale = 1) {
  const { width, height, margin } = request.page;
  await page.setContent(request.html);
  await page.addStyleTag({
    content: `@page { size: ${width}pt ${height}pt; margin: ${margin}pt }`,
  });
  return readPageTexts(await page.pdf({ preferCSSPageSize: true, scale }));
}

/** Returns a year of one visit to each of `placeNames`, with the tallest possible cover. */
function createContent(placeNames: string[]): YearContent {
  const placeCount = placeNames.length;
  const places = placeNames.map((name, index) => ({
    id: String(index),
    name,
    address: null,
    locality: null,
    latitude: 0,
    longitude: 0,
    visitCount: 1,
    lastVisitDate: '2026-01-01',
    scores: SCORES,
  }));
  return {
    places,
    insights: {
      year: 2026,
      visitCount: placeCount,
      placeCount,
      newPlaceCount: placeCount,
      dishCount: 0,
      scores: SCORES,
      monthlyVisitCounts: [placeCount, ...Array(11).fill(0)],
      topDishes: [],
      topCompanion: { name: 'W'.repeat(80), visitCount: 1 },
      mostVisitedPlace: null,
    },
  };
}

test('the exported sample year prints with its text and its map', async ({
  page,
  context,
  openApp,
}) => {
  const year = new Date().getFullYear();
  await openApp({ dataset: 'sample', plan: 'lifetime' });
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByRole('button', { name: 'Export year' }).click();
  await page.getByRole('button', { name: 'Export PDF' }).click();
  const html = await page
    .getByTitle(`Platenote ${year}.pdf`)
    .getAttribute('srcdoc');

  const printPage = await context.newPage();
  await printPage.setContent(html!);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });

  const [coverText, ...laterTexts] = await readPageTexts(pdf);
  expect(coverText).toMatch(new RegExp(`${year}.*visits.*places.*dishes`, 's'));
  expect(laterTexts.join('\n')).toMatch(
    new RegExp(
      `Best dishes of ${year}.*Where you ate.*Noodle Corner.*Not on map`,
      's',
    ),
  );
  const { width, height, byteCount } = readFirstImage(pdf);
  expect(width / height).toBeCloseTo(
    MAP_IMAGE_SIZE.width / MAP_IMAGE_SIZE.height,
  );
  expect(byteCount).toBeGreaterThan(MAX_BLANK_IMAGE_BYTES);
});

test('markup characters in a name print literally', async ({ page }) => {
  const content = createContent(['Fish & Chips <large>']);

  const pageTexts = await printPages(
    page,
    createYearDocument(content, null, 'A4'),
  );

  expect(pageTexts.join()).toContain('Fish & Chips <large>');
});

for (const paperSize of PAPER_SIZES) {
  for (const [engine, scale] of Object.entries(PRINT_SCALES)) {
    test.describe(`${paperSize} at the scale of ${engine}`, () => {
      test('the cover fits on one page', async ({ page }) => {
        const request = createYearDocument(
          createContent(['Lina']),
          BLANK_MAP_URI,
          paperSize,
        );

        const pageTexts = await printPages(page, request, scale);

        expect(pageTexts).toHaveLength(2);
        expect(pageTexts[1]).toMatch(/^Best dishes/);
      });

      test('300 wrapped rows print whole, with no blank page', async ({
        page,
      }) => {
        const names = range(300).map(
          index => `[${index} ${'Wrapping '.repeat(index % 9)}${index}]`,
        );
        const request = createYearDocument(
          createContent(names),
          BLANK_MAP_URI,
          paperSize,
        );

        const [, ...pageTexts] = await printPages(page, request, scale);

        const wholeRowCounts = pageTexts.map(
          text => text.match(/\[(\d+)\s[^[]*?\1\]\s1 visit/g)?.length ?? 0,
        );
        expect(wholeRowCounts).not.toContain(0);
        expect(sum(wholeRowCounts)).toBe(300);
      });
    });
  }
}
