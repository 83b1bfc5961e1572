import { act, screen, userEvent } from '@testing-library/react-native';
import { POSITION_TIMEOUT_MS } from '../../src/constants/map.constants';
import { getLastMapRegion } from '../../src/db/repositories/map.repository';
import { getToday } from '../../src/domain/dates';
import { getStreetRegion } from '../../src/domain/places';
import { WORLD_REGION } from '../../src/domain/regions';
import type { Coordinates } from '../../src/domain/types';
import { createLog } from '../support/logBuilders';
import { getMapState, moveMap, pressMap } from '../support/MapViewStub';
import { openPicker, PIN, savePickedPlace } from '../support/pickerActions';
import { renderApp } from '../support/renderApp';
import { pressAlertButton } from '../support/standInActions';
import { deleteAllData, pressBack, pressButton } from '../support/userActions';

const DEVICE_POSITION = { latitude: 53.812345, longitude: -1.554321 };
const PARIS_REGION = {
  latitude: 48.86,
  longitude: 2.35,
  latitudeDelta: 0.2,
  longitudeDelta: 0.2,
};

/** Searches for the latitude as JSON text and as an SQLite REAL. */
function containsDevicePosition(file: Uint8Array): boolean {
  const realBytes = Buffer.alloc(8);
  realBytes.writeDoubleBE(DEVICE_POSITION.latitude);
  return ['53.81', realBytes].some(value => Buffer.from(file).includes(value));
}

test('requests location on no screen but Pick on map', async () => {
  const log = createLog([
    { name: 'Rosa’s', ...PIN, visits: [{ date: getToday() }] },
  ]);
  const app = await renderApp({ plan: 'lifetime', log });
  const getCurrentPosition = jest.spyOn(app.location, 'getCurrentPosition');
  for (const tabName of ['Insights', 'Settings', 'Map']) {
    await userEvent.press(screen.getByLabelText(tabName));
    await app.waitForIdle();
  }
  expect(getMapState().showsUserLocation).toBe(false);
  await pressButton(/Rosa’s/);
  await userEvent.press(screen.getByRole('link'));
  await screen.findByLabelText('Map of Rosa’s');
  expect(getMapState().showsUserLocation).toBe(false);
  await pressButton('Edit');
  await pressBack();
  await pressBack();
  await pressButton('New visit');
  await pressButton('Add manually');
  await pressBack();
  expect(app.location.getPermissionRequestCount()).toBe(0);
  expect(getCurrentPosition).not.toHaveBeenCalled();

  await pressButton('Pick on map');
  await screen.findByLabelText('Map');

  expect(app.location.getPermissionRequestCount()).toBe(1);
});

describe('with location granted', () => {
  test('centres on the device without dropping a pin', async () => {
    const { waitForIdle } = await renderApp({ location: DEVICE_POSITION });

    await openPicker();
    await waitForIdle();

    expect(getMapState()).toEqual({
      region: getStreetRegion(DEVICE_POSITION),
      markers: [],
      showsUserLocation: true,
    });
  });

  test('stores no trace of the position when a visit pinned there is abandoned', async () => {
    const { database, waitForIdle } = await renderApp({
      location: DEVICE_POSITION,
    });
    await openPicker();
    await pressMap(DEVICE_POSITION);
    await pressButton('Use this place');
    await userEvent.paste(await screen.findByLabelText('Notes'), 'Window seat');

    await pressBack();
    await pressAlertButton('Discard');
    await screen.findByLabelText('Map');
    await pressBack();
    await pressButton('Cancel');
    await waitForIdle();

    expect(containsDevicePosition(database.exportFile())).toBe(false);
  });

  test('stores no trace of the position when an unsaved pin there is reopened', async () => {
    const log = createLog([{ name: 'Rosa’s' }]);
    const { database, waitForIdle } = await renderApp({
      location: DEVICE_POSITION,
      log,
    });
    await pressButton(/Rosa’s/);
    await pressButton('Edit');
    await pressButton(/Pick on map/);
    await pressMap(DEVICE_POSITION);
    await pressButton('Use this place');

    await pressButton(/Move pin/);
    await screen.findByLabelText('Map');
    await pressBack();
    await waitForIdle();

    expect(containsDevicePosition(database.exportFile())).toBe(false);
  });

  test('stores the position as the pin of a place that the user saves there', async () => {
    const { database } = await renderApp({ location: DEVICE_POSITION });
    await openPicker();

    await pressMap(DEVICE_POSITION);
    await savePickedPlace();

    expect(containsDevicePosition(database.exportFile())).toBe(true);
  });

  test('stores only the region around the pin when its place is saved', async () => {
    const { database } = await renderApp({ location: DEVICE_POSITION });
    await openPicker();

    await pressMap(PIN);
    await savePickedPlace();

    expect(await getLastMapRegion(database)).toEqual(getStreetRegion(PIN));
  });

  test('takes a pin while the position is pending', async () => {
    await renderApp({ location: 'unresponsive' });
    await openPicker();

    await pressMap(PIN);

    expect(getMapState().markers).toMatchObject([{ coordinates: PIN }]);
  });

  test('does not move the map for a position that arrives after the user moved it', async () => {
    const { location } = await renderApp();
    let resolvePosition!: (position: Coordinates) => void;
    jest.spyOn(location, 'getCurrentPosition').mockReturnValue(
      new Promise(resolve => {
        resolvePosition = resolve;
      }),
    );
    await openPicker();
    await moveMap(PARIS_REGION);

    await act(async () => resolvePosition(DEVICE_POSITION));

    expect(getMapState().region).toEqual(PARIS_REGION);
  });

  test('returns to the device on request', async () => {
    await renderApp({ location: DEVICE_POSITION });
    await openPicker();
    await moveMap(PARIS_REGION);

    await pressButton('Show my location');

    expect(getMapState().region).toEqual(getStreetRegion(DEVICE_POSITION));
  });
});

describe('with location denied', () => {
  async function renderAppAfterViewingParis() {
    const app = await renderApp({ location: 'denied' });
    await openPicker();
    await moveMap(PARIS_REGION);
    await pressBack();
    await pressButton('Cancel');
    return app;
  }

  test('opens on the world at first', async () => {
    await renderApp({ location: 'denied' });

    await openPicker();

    expect(getMapState()).toMatchObject({
      region: WORLD_REGION,
      showsUserLocation: false,
    });
  });

  test('opens on the last viewed region', async () => {
    await renderAppAfterViewingParis();

    await openPicker();

    expect(getMapState().region).toEqual(PARIS_REGION);
  });

  test('opens on the world again after Delete all data', async () => {
    await renderAppAfterViewingParis();
    await deleteAllData();

    await openPicker();

    expect(getMapState().region).toEqual(WORLD_REGION);
  });
});

describe('a position that never arrives', () => {
  beforeEach(() => {
    // Testing Library's cleanup never settles if these two are faked.
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  test('times out', async () => {
    await renderApp({ location: 'unresponsive' });
    await openPicker();
    await screen.findByText(/Finding your location/);

    await act(() => jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS));

    expect(screen.getByText(/Couldn’t find your location/)).toBeOnTheScreen();
  });
});
