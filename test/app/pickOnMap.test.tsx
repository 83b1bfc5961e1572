import { act, screen, userEvent } from '@testing-library/react-native';
import { GEOCODER_TIMEOUT_MS } from '../../src/constants/map.constants';
import { readLog } from '../../src/db/repositories/log.repository';
import type { GeocoderResult } from '../../src/services/geocoder.service';
import { createLog } from '../support/logBuilders';
import {
  dragPin,
  getMapState,
  MapViewStub,
  moveMap,
  pressMap,
} from '../support/MapViewStub';
import { openPicker, PIN, savePickedPlace } from '../support/pickerActions';
import { renderApp } from '../support/renderApp';
import { pressAlertButton } from '../support/standInActions';
import { pressBack, pressButton, saveVisit } from '../support/userActions';

const OTHER_PIN = { latitude: 48.86, longitude: 2.35 };

/** Renders the picker with a geocoder that replies only when the test calls `reply`. */
async function renderPickerWithManualGeocoder() {
  const resolvers: ((result: GeocoderResult) => void)[] = [];
  await renderApp({
    services: {
      geocoder: {
        reverse: () => new Promise(resolve => resolvers.push(resolve)),
      },
    },
  });
  await openPicker();
  return {
    reply: (requestIndex: number, result: GeocoderResult) =>
      act(async () => resolvers[requestIndex]!(result)),
  };
}

test('acceptance check 5: saves a pinned place with location denied', async () => {
  const { database } = await renderApp({ location: 'denied', geocoder: {} });
  await openPicker();

  await pressMap(PIN);
  await userEvent.type(screen.getByLabelText('Name'), 'Noodle Corner');
  expect(screen.getByText(/Location is optional/)).toBeOnTheScreen();
  await savePickedPlace();

  expect((await readLog(database)).places).toMatchObject([
    { name: 'Noodle Corner', ...PIN },
  ]);
});

test('acceptance check 6: leaves the name blank and editable when offline', async () => {
  const { database } = await renderApp({ isOffline: true });
  await openPicker();

  await pressMap(PIN);
  await screen.findByText(/No address found/);
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  await userEvent.type(screen.getByLabelText('Name'), 'Salt Shed');
  await savePickedPlace();

  expect((await readLog(database)).places).toMatchObject([
    { name: 'Salt Shed', address: null, ...PIN },
  ]);
});

describe('the pin', () => {
  test('plays a haptic when it is dropped and when it is dragged', async () => {
    const { haptics } = await renderApp();
    await openPicker();

    await pressMap(PIN);
    await dragPin(OTHER_PIN);

    expect(haptics.playedFeedback).toEqual(['impact', 'impact']);
  });

  test('is saved where it was dragged, at latitude 0 and longitude 0 too', async () => {
    const { database } = await renderApp();
    await openPicker();
    await pressMap(PIN);

    await dragPin({ latitude: 0, longitude: 0 });
    await savePickedPlace();

    expect((await readLog(database)).places).toMatchObject([
      { latitude: 0, longitude: 0 },
    ]);
  });

  test('can be dropped in the middle of the map with a button', async () => {
    await renderApp({ location: 'denied' });
    await openPicker();
    await moveMap({ ...PIN, latitudeDelta: 1, longitudeDelta: 1 });

    await pressButton('Drop a pin in the middle');

    expect(getMapState().markers).toMatchObject([{ coordinates: PIN }]);
  });

  test('is dropped at the device while the map is still moving there', async () => {
    await renderApp({
      location: PIN,
      services: {
        MapView: props => <MapViewStub {...props} onRegionChange={undefined} />,
      },
    });
    await openPicker();
    await screen.findByText('Move the map and tap to drop a pin.');

    await pressButton('Drop a pin in the middle');

    expect(getMapState().markers).toMatchObject([{ coordinates: PIN }]);
  });

  test('is required', async () => {
    await renderApp();
    await openPicker();
    await userEvent.type(screen.getByLabelText('Name'), 'Rosa’s');

    await pressButton('Use this place');

    expect(
      await screen.findByText('Tap the map to drop a pin first'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save visit' })).toBeNull();
  });
});

describe('suggestions', () => {
  test('are saved as the name, address and locality', async () => {
    const { database } = await renderApp();
    await openPicker();

    await pressMap(PIN);
    await savePickedPlace();

    expect((await readLog(database)).places).toMatchObject([
      { name: 'Noodle Corner', address: '1 High St, Leeds', locality: 'Leeds' },
    ]);
  });

  test('take the name of a pressed point of interest', async () => {
    await renderApp();
    await openPicker();

    await pressMap(PIN, 'The Salt Shed');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('The Salt Shed');
  });

  test('do not overwrite text typed during the lookup', async () => {
    const { reply } = await renderPickerWithManualGeocoder();
    await pressMap(PIN);
    await userEvent.type(screen.getByLabelText('Name'), 'Rosa’s');

    await reply(0, { name: 'Noodle Corner', address: '1 High St' });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rosa’s');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('1 High St');
  });

  test('are replaced when the pin moves, except those that the user edited', async () => {
    const { geocoder } = await renderApp();
    await openPicker();
    await pressMap(PIN);
    await userEvent.type(screen.getByLabelText('Name'), ' 2');
    geocoder.setResponse({ name: 'Café Lune', address: '3 Rue Cler' });

    await dragPin(OTHER_PIN);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noodle Corner 2');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('3 Rue Cler');
    expect(screen.getByLabelText('Town or city')).toHaveDisplayValue('');
  });

  test('ignore a late reply for an earlier pin', async () => {
    const { reply } = await renderPickerWithManualGeocoder();
    await pressMap(PIN);
    await pressMap(OTHER_PIN);

    await reply(0, { name: 'Noodle Corner' });
    await reply(1, { name: 'Café Lune' });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Café Lune');
  });

  test('are cleared when the lookup for a moved pin fails', async () => {
    const { geocoder } = await renderApp();
    await openPicker();
    await pressMap(PIN);
    geocoder.setResponse('failing');

    await pressMap(OTHER_PIN);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('');
  });
});

describe('a place with the same name', () => {
  const geocoder = { name: 'ROSA’S' };

  test('is offered when it is 45 m from the pin', async () => {
    await renderApp({ geocoder, log: createLog([{ name: "Rosa's", ...PIN }]) });
    await openPicker();

    await pressMap({ ...PIN, latitude: 51.5004 });
    await pressButton('Use this place');

    expect(await screen.findByText('Use existing place?')).toBeOnTheScreen();
  });

  test('is not offered when it is 56 m from the pin', async () => {
    const log = createLog([{ name: "Rosa's", ...PIN }]);
    const { database } = await renderApp({ geocoder, log });
    await openPicker();

    await pressMap({ ...PIN, latitude: 51.5005 });
    await savePickedPlace();

    expect((await readLog(database)).places).toHaveLength(2);
  });

  test('takes the pin if it had none', async () => {
    const { database } = await renderApp({
      geocoder,
      log: createLog([{ name: "Rosa's" }]),
    });
    await openPicker();
    await pressMap(PIN);

    await pressButton('Use this place');
    await pressAlertButton('Use existing');
    await saveVisit();

    expect((await readLog(database)).places).toMatchObject([
      { name: "Rosa's", ...PIN },
    ]);
  });
});

test('asks before discarding typed text', async () => {
  await renderApp();
  await openPicker();
  await userEvent.type(screen.getByLabelText('Name'), 'Rosa’s');

  await pressBack();

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

describe('a lookup that never replies', () => {
  beforeEach(() => {
    // Testing Library's cleanup never settles if these two are faked.
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  test('times out', async () => {
    await renderApp({ geocoder: 'unresponsive' });
    await openPicker();
    await pressMap(PIN);

    await act(() => jest.advanceTimersByTimeAsync(GEOCODER_TIMEOUT_MS));

    expect(screen.getByText(/No address found/)).toBeOnTheScreen();
  });
});
