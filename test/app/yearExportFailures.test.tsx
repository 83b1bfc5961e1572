import { act, screen } from '@testing-library/react-native';
import { getToday } from '../../src/domain/dates';
import {
  PDF_TIMEOUT_MS,
  SNAPSHOT_TIMEOUT_MS,
} from '../../src/screens/YearExport/hooks/useYearExport';
import { exportDocument, renderYearExport } from '../support/insightsActions';
import { createMapViewStub } from '../support/MapViewStub';
import { pressAlertButton } from '../support/standInActions';
import { advanceTime, pressBack, pressButton } from '../support/userActions';

const PLACES = [
  { latitude: 53.8, longitude: -1.55, visits: [{ date: getToday() }] },
];
const MAP_NOTICE = 'This PDF has no map.';

function renderWithSnapshot(snapshot: 'failing' | 'hanging') {
  return renderYearExport(PLACES, {
    services: { MapView: createMapViewStub(snapshot) },
  });
}

/** Presses "Export PDF" with its timeouts under the control of `advanceTime`. */
function startTimedExport() {
  // Testing Library's cleanup never settles if these two are faked.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  return pressButton('Export PDF');
}

afterEach(() => jest.useRealTimers());

describe('the PDF has no map, and a notice says so', () => {
  test('when the snapshot fails', async () => {
    const app = await renderWithSnapshot('failing');

    const html = await exportDocument(app);

    expect(html).not.toContain('<img');
    expect(screen.getByText(MAP_NOTICE)).toBeOnTheScreen();
  });

  test('when the snapshot times out', async () => {
    const { sharing } = await renderWithSnapshot('hanging');
    await startTimedExport();

    await advanceTime(SNAPSHOT_TIMEOUT_MS);

    expect(sharing.sharedFiles[0]?.text).not.toContain('<img');
    expect(screen.getByText(MAP_NOTICE)).toBeOnTheScreen();
  });

  test('when the device is offline', async () => {
    const app = await renderYearExport(PLACES, { isOffline: true });

    const html = await exportDocument(app);

    expect(html).not.toContain('<img');
    expect(screen.getByText(MAP_NOTICE)).toBeOnTheScreen();
  });
});

test('the offline notice appears before any export', async () => {
  await renderYearExport(PLACES, { isOffline: true });

  expect(screen.getByText('You’re offline.')).toBeOnTheScreen();
});

test('a later export with a map clears the notice', async () => {
  const app = await renderYearExport(PLACES, { isOffline: true });
  await exportDocument(app);
  await act(async () => app.network.setIsOffline(false));

  await pressButton('Export PDF');
  await app.waitForIdle();

  expect(screen.queryByText(MAP_NOTICE)).toBeNull();
});

describe('while the snapshot is pending', () => {
  test('the progress is shown', async () => {
    await renderWithSnapshot('hanging');

    await startTimedExport();

    expect(screen.getByText('Capturing the map…')).toBeOnTheScreen();
  });

  test('a second press makes no second PDF', async () => {
    const { printing } = await renderWithSnapshot('hanging');
    await startTimedExport();

    await pressButton('Export PDF');
    await advanceTime(2 * SNAPSHOT_TIMEOUT_MS);

    expect(printing.pdfRequests).toHaveLength(1);
  });

  test('going back abandons the export', async () => {
    const { printing } = await renderWithSnapshot('hanging');
    await startTimedExport();

    await pressBack();
    await advanceTime(SNAPSHOT_TIMEOUT_MS);

    expect(printing.pdfRequests).toEqual([]);
  });
});

test('a PDF that fails is reported and can be retried', async () => {
  const app = await renderYearExport(PLACES);
  jest
    .spyOn(app.printing, 'createPdf')
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Export PDF');

  expect(await screen.findByText('Couldn’t make the PDF')).toBeOnTheScreen();
  await pressAlertButton('OK');
  expect(await exportDocument(app)).toContain('<img');
});

test('a PDF that times out is reported', async () => {
  const { printing } = await renderYearExport(PLACES);
  jest
    .spyOn(printing, 'createPdf')
    .mockReturnValue(new Promise(() => undefined));
  await startTimedExport();

  await advanceTime(PDF_TIMEOUT_MS);

  expect(screen.getByText('Couldn’t make the PDF')).toBeOnTheScreen();
});

test('a sheet that fails to open is reported', async () => {
  const { sharing } = await renderYearExport(PLACES);
  jest.spyOn(sharing, 'shareFile').mockRejectedValue(new Error('No activity'));

  await pressButton('Export PDF');

  expect(await screen.findByText('Couldn’t share the PDF')).toBeOnTheScreen();
});

test('a share sheet that reports no outcome shows no alert', async () => {
  const app = await renderYearExport(PLACES);

  await exportDocument(app);

  expect(screen.queryByRole('alertdialog')).toBeNull();
});
