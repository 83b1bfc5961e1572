import { screen } from '@testing-library/react-native';
import { readLog } from '../../src/db/repositories/log.repository';
import { getStreetRegion } from '../../src/domain/places';
import { createLog, type PlaceOutline } from '../support/logBuilders';
import { dragPin, getMapState, pressMap } from '../support/MapViewStub';
import { PIN } from '../support/pickerActions';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const MOVED_PIN = { latitude: 51.6, longitude: -0.2 };

async function renderPlaceDetail(
  place: PlaceOutline,
  options?: RenderAppOptions,
) {
  const app = await renderApp({
    log: createLog([{ name: 'Rosa’s', ...place }]),
    ...options,
  });
  await pressButton(/Rosa’s/);
  await app.waitForIdle();
  return app;
}

test.each([PIN, { latitude: 0, longitude: 0 }])(
  'shows a mini map for a place at %j',
  async pin => {
    await renderPlaceDetail(pin);

    expect(getMapState()).toMatchObject({
      region: getStreetRegion(pin),
      markers: [{ coordinates: pin }],
    });
  },
);

test('shows the offline notice under the mini map', async () => {
  await renderPlaceDetail(PIN, { isOffline: true });

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('adds a pin to a place and keeps its name and address', async () => {
  const { database } = await renderPlaceDetail({ address: '9 Dock St' });

  await pressButton(/Add a pin/);
  await pressMap(PIN);
  await pressButton('Save pin');

  expect(await screen.findByLabelText('Map of Rosa’s')).toBeOnTheScreen();
  expect((await readLog(database)).places).toMatchObject([
    { name: 'Rosa’s', address: '9 Dock St', ...PIN },
  ]);
});

test('keeps the pin on screen when saving it fails', async () => {
  const { database } = await renderPlaceDetail({});
  await pressButton(/Add a pin/);
  await pressMap(PIN);
  database.failStatement(/UPDATE place/);

  await pressButton('Save pin');
  await screen.findByText('Couldn’t save the pin');
  await pressButton('OK');

  expect(getMapState().markers).toMatchObject([{ coordinates: PIN }]);
});

test('opens the picker on the existing pin, without requesting location', async () => {
  const { location } = await renderPlaceDetail(PIN);
  await pressButton('Edit');

  await pressButton(/Move pin/);
  await screen.findByLabelText('Map');

  expect(getMapState().region).toEqual(getStreetRegion(PIN));
  expect(location.getPermissionRequestCount()).toBe(0);
});

test('moves the mini map to a pin that Edit place moved', async () => {
  const { waitForIdle } = await renderPlaceDetail(PIN);
  await pressButton('Edit');
  await pressButton(/Move pin/);

  await dragPin(MOVED_PIN);
  await pressButton('Use this place');
  await pressButton('Save place');
  await screen.findByLabelText('Map of Rosa’s');
  await waitForIdle();

  expect(getMapState().region).toEqual(getStreetRegion(MOVED_PIN));
});

test('offers to add a pin after Edit place removed it', async () => {
  await renderPlaceDetail(PIN);
  await pressButton('Edit');

  await pressButton('Remove pin');
  await pressButton('Save place');

  expect(await screen.findByText('Add a pin')).toBeOnTheScreen();
});
