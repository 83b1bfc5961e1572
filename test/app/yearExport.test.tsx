import { act, screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { MAX_MARKER_COUNT } from '../../src/domain/clusters';
import { PAGE_LAYOUTS } from '../../src/export/yearDocument/paper';
import { getTableRows } from '../support/documentText';
import {
  exportDocument,
  renderInsights,
  renderYearExport,
} from '../support/insightsActions';
import { getMapState, SNAPSHOT_DATA_URI } from '../support/MapViewStub';
import { deleteAllData, pressBack, pressButton } from '../support/userActions';

const YEAR = new Date().getFullYear();
const VISIT = { date: `${YEAR}-01-01` };
const EARLIER_VISIT = { date: `${YEAR - 1}-12-31` };
const DAN_DAN = { name: 'Dan dan', food: 8, vibe: 6, value: 9 };

const NOODLE_CORNER = {
  name: 'Noodle Corner',
  latitude: 53.8,
  longitude: -1.55,
  visits: [{ ...VISIT, dishes: [DAN_DAN] }, VISIT],
};
const CAFE_LUNE = {
  name: 'Café Lune',
  latitude: 48.86,
  longitude: 2.35,
  visits: [EARLIER_VISIT, VISIT],
};
const KIOSK = { name: 'Station Kiosk', visits: [VISIT] };

test('acceptance check 11: the shared PDF has a map, a dish chart and one place not on map', async () => {
  const app = await renderYearExport([NOODLE_CORNER, CAFE_LUNE, KIOSK]);

  const html = await exportDocument(app);

  expect(app.sharing.sharedFiles).toMatchObject([
    { name: `Platenote ${YEAR}.pdf`, mimeType: 'application/pdf' },
  ]);
  expect(html).toContain(`src="${SNAPSHOT_DATA_URI}"`);
  expect(getTableRows(html, `Best dishes of ${YEAR}`)).toEqual([
    '1 Dan dan Noodle Corner 8.0 6.0 9.0 7.7',
  ]);
  expect(getTableRows(html, 'Not on map')).toEqual(['Station Kiosk 1 visit —']);
});

test('Print opens the print sheet', async () => {
  const app = await renderYearExport([NOODLE_CORNER]);

  await pressButton('Print');
  await app.waitForIdle();

  expect(app.printing.printedFiles).toMatchObject([
    { name: `Platenote ${YEAR}.pdf` },
  ]);
});

test.each(['A4', 'Letter'] as const)('the PDF can be %s', async name => {
  const app = await renderYearExport([NOODLE_CORNER]);
  await userEvent.press(screen.getByRole('radio', { name }));

  await exportDocument(app);

  expect(app.printing.pdfRequests[0]?.page).toEqual(PAGE_LAYOUTS[name]);
});

test('the PDF covers the selected year', async () => {
  const app = await renderYearExport([NOODLE_CORNER, CAFE_LUNE]);
  await pressButton('Previous year');
  await app.waitForIdle();

  const html = await exportDocument(app);

  expect(app.sharing.sharedFiles[0]?.name).toBe(`Platenote ${YEAR - 1}.pdf`);
  expect(getTableRows(html, 'Where you ate')).toEqual(['Café Lune 1 visit —']);
});

test('the screen previews the dish chart', async () => {
  await renderYearExport([NOODLE_CORNER]);

  expect(
    screen.getByRole('img', {
      name: 'Overall 7.7: food 8.0, vibe 6.0, value 9.0',
    }),
  ).toBeOnTheScreen();
});

test('the map has an image marker at each pin', async () => {
  await renderYearExport([NOODLE_CORNER, CAFE_LUNE, KIOSK]);

  expect(getMapState().markers).toMatchObject([
    { kind: 'place', coordinates: { latitude: 53.8, longitude: -1.55 } },
    { kind: 'place', coordinates: { latitude: 48.86, longitude: 2.35 } },
  ]);
});

test('the marker count is bounded for a year with 400 places', async () => {
  const places = range(400).map(index => ({
    latitude: 40 + (index % 20) / 4,
    longitude: Math.floor(index / 20) / 2,
    visits: [VISIT],
  }));

  await renderYearExport(places);

  expect(getMapState().markers.length).toBeGreaterThan(10);
  expect(getMapState().markers.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
});

test('a year without pins is exported with no report of a failed map', async () => {
  const app = await renderYearExport([KIOSK]);

  await exportDocument(app);

  expect(screen.getByText('No pins in this year.')).toBeOnTheScreen();
  expect(screen.queryByText('This PDF has no map.')).toBeNull();
});

test('a year without visits disables both buttons', async () => {
  const app = await renderInsights([{ visits: [EARLIER_VISIT] }]);
  await pressButton(`See ${YEAR - 1}`);
  await screen.findByText(`Your ${YEAR - 1} keepsake`);
  await pressButton('Export year');

  await pressButton('Next year');
  await app.waitForIdle();

  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
});

test('the screen locks when Pro lapses', async () => {
  const { billing } = await renderYearExport([NOODLE_CORNER], {
    plan: 'monthly',
  });

  await act(async () => billing.setPlan(null));

  expect(await screen.findByText('Your year in print')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});

test('Delete all data removes the exported PDF from the cache', async () => {
  const app = await renderYearExport([NOODLE_CORNER]);
  await exportDocument(app);
  expect(app.files.cachedFiles.size).toBe(1);

  await pressBack();
  await deleteAllData();

  expect(app.files.cachedFiles.size).toBe(0);
});
