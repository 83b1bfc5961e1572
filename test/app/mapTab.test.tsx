import { act, screen, userEvent } from '@testing-library/react-native';
import { getStreetRegion } from '../../src/domain/places';
import { fitRegion } from '../../src/domain/regions';
import { createLog, type PlaceOutline } from '../support/logBuilders';
import {
  constrainMap,
  getMapState,
  moveMap,
  pressMap,
} from '../support/MapViewStub';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { pressAlertButton } from '../support/standInActions';
import { pressBack, pressButton } from '../support/userActions';

const YEAR = new Date().getFullYear();
const VISIT = { date: `${YEAR}-01-01` };
const EARLIER_VISIT = { date: `${YEAR - 1}-12-31` };
const LEEDS = { latitude: 53.8, longitude: -1.55 };
const PARIS = { latitude: 48.86, longitude: 2.35 };
const NOODLE_CORNER = {
  name: 'Noodle Corner',
  ...LEEDS,
  visits: [
    { ...VISIT, dishes: [{ food: 8, vibe: 6, value: 9 }] },
    VISIT,
    EARLIER_VISIT,
  ],
};
const CAFE_LUNE = { name: 'Café Lune', ...PARIS, visits: [EARLIER_VISIT] };
const KIOSK = { name: 'Kiosk', visits: [VISIT] };

async function renderMapTab(
  places: PlaceOutline[],
  options?: RenderAppOptions,
) {
  const app = await renderApp({
    plan: 'lifetime',
    log: createLog(places),
    ...options,
  });
  await userEvent.press(screen.getByLabelText('Map'));
  await app.waitForIdle();
  return app;
}

function getMarkerLabels(): string[] {
  return getMapState()
    .markers.map(marker => marker.accessibilityLabel)
    .sort();
}

async function openPlaceFromMarker(name: RegExp) {
  await pressButton(name);
  await userEvent.press(screen.getByRole('link'));
  await screen.findByRole('button', { name: 'New visit here' });
}

describe('the selected year', () => {
  test('is the current year at first', async () => {
    await renderMapTab([NOODLE_CORNER, CAFE_LUNE]);

    expect(getMarkerLabels()).toEqual(['Noodle Corner, score 7.7']);
    expect(getMapState().region).toEqual(getStreetRegion(LEEDS));
  });

  test('refits the map when it changes', async () => {
    await renderMapTab([NOODLE_CORNER, CAFE_LUNE]);

    await pressButton('Previous year');
    await screen.findByRole('button', { name: /Café Lune/ });

    expect(getMapState().region).toEqual(fitRegion([LEEDS, PARIS]));
  });

  test('refits a moved map even if the new year has the same pins', async () => {
    const { waitForIdle } = await renderMapTab([NOODLE_CORNER]);
    await moveMap(getStreetRegion(PARIS));

    await pressButton('Previous year');
    await waitForIdle();

    expect(getMapState().region).toEqual(getStreetRegion(LEEDS));
  });

  test('limits the visit count of a callout', async () => {
    await renderMapTab([NOODLE_CORNER]);

    await pressButton(/Noodle Corner/);

    expect(screen.getByText(`2 visits in ${YEAR}`)).toBeOnTheScreen();
  });

  test('can be all years', async () => {
    await renderMapTab([NOODLE_CORNER, CAFE_LUNE]);

    await pressButton('All years');
    await screen.findByRole('button', { name: /Café Lune/ });
    await pressButton(/Noodle Corner/);

    expect(screen.getByText('3 visits')).toBeOnTheScreen();
  });

  test('links to the latest year with visits when it is empty', async () => {
    await renderMapTab([CAFE_LUNE]);
    expect(screen.getByText('No visits in this year')).toBeOnTheScreen();

    await pressButton(`See ${YEAR - 1}`);

    expect(
      await screen.findByRole('button', { name: /Café Lune/ }),
    ).toBeOnTheScreen();
  });
});

describe('a callout', () => {
  test('opens Place detail', async () => {
    await renderMapTab([NOODLE_CORNER]);

    await openPlaceFromMarker(/Noodle Corner/);

    expect(
      screen.getByRole('heading', { name: 'Noodle Corner' }),
    ).toBeOnTheScreen();
  });

  test('shows the new name after its place is edited', async () => {
    await renderMapTab([NOODLE_CORNER]);
    await openPlaceFromMarker(/Noodle Corner/);
    await pressButton('Edit');
    await userEvent.paste(await screen.findByLabelText('Name'), 'Noodle Bar');
    await pressButton('Save place');
    await screen.findByRole('heading', { name: 'Noodle Bar' });

    await pressBack();

    expect(
      await screen.findByRole('link', { name: /Noodle Bar/ }),
    ).toBeOnTheScreen();
  });

  test('closes when its place is deleted', async () => {
    const { waitForIdle } = await renderMapTab([
      NOODLE_CORNER,
      { ...CAFE_LUNE, visits: [VISIT] },
    ]);
    await openPlaceFromMarker(/Noodle Corner/);

    await pressButton('Delete place');
    await pressAlertButton('Delete');
    await waitForIdle();

    expect(getMarkerLabels()).toEqual(['Café Lune, no scores']);
    expect(screen.queryByRole('link')).toBeNull();
  });
});

describe('a cluster', () => {
  test('zooms in to its places when pressed', async () => {
    await renderMapTab([
      NOODLE_CORNER,
      { name: 'Rosa’s', ...LEEDS, latitude: 53.81, visits: [VISIT] },
      { ...CAFE_LUNE, visits: [VISIT] },
    ]);

    await pressButton('Group of 2 places');
    await screen.findByRole('button', { name: /Rosa’s/ });

    expect(getMarkerLabels()).toEqual([
      'Noodle Corner, score 7.7',
      'Rosa’s, no scores',
    ]);
  });

  test('lists places with the same coordinates, so that each can be opened', async () => {
    await renderMapTab([
      NOODLE_CORNER,
      { name: 'Rosa’s', ...LEEDS, visits: [VISIT] },
    ]);

    await pressButton('Group of 2 places');
    await screen.findByRole('button', { name: /Noodle Corner/ });
    await pressButton(/Rosa’s/);

    expect(
      await screen.findByRole('heading', { name: 'Rosa’s' }),
    ).toBeOnTheScreen();
  });
});

describe('places without a pin', () => {
  test('are counted for the selected year', async () => {
    await renderMapTab([
      NOODLE_CORNER,
      KIOSK,
      { name: 'Van', visits: [VISIT] },
      { name: 'Stall', visits: [EARLIER_VISIT] },
    ]);

    expect(
      screen.getByRole('button', { name: '2 places not on map' }),
    ).toBeOnTheScreen();
  });

  test('can be pinned from their list', async () => {
    await renderMapTab([KIOSK]);

    await pressButton('1 place not on map');
    await pressButton(/Kiosk/);
    await pressMap(PARIS);
    await pressButton('Save pin');
    await pressButton('Back to map');

    expect(
      await screen.findByRole('button', { name: 'Kiosk, no scores' }),
    ).toBeOnTheScreen();
  });
});

test('shows the largest group of pins when the map cannot zoom out to all', async () => {
  await renderMapTab([
    NOODLE_CORNER,
    { ...CAFE_LUNE, visits: [VISIT] },
    {
      name: 'Harbour Grill',
      latitude: -33.87,
      longitude: 151.21,
      visits: [VISIT],
    },
  ]);

  await constrainMap({ ...getMapState().region, longitudeDelta: 80 });

  expect(getMapState().region).toEqual(fitRegion([LEEDS, PARIS]));
});

test('shows the pins and a notice when offline', async () => {
  const { network } = await renderMapTab([NOODLE_CORNER]);

  act(() => network.setIsOffline(true));

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(getMarkerLabels()).toHaveLength(1);
});

test('shows a free user the locked preview and none of their places', async () => {
  await renderMapTab([NOODLE_CORNER, KIOSK], { plan: 'free' });

  expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Map of your places')).toBeNull();
  expect(screen.queryByText(/not on map/)).toBeNull();
});

test('offers to try again when the scores of the pins cannot be read', async () => {
  const { database } = await renderMapTab([NOODLE_CORNER]);
  database.failStatement(/AVG\(food\)/);
  await pressButton('Previous year');

  await pressButton('Try again');

  expect(
    await screen.findByRole('button', { name: 'Noodle Corner, no scores' }),
  ).toBeOnTheScreen();
});

test('starts a new visit', async () => {
  await renderMapTab([NOODLE_CORNER]);

  await pressButton('New visit');

  expect(await screen.findByText('Where did you eat?')).toBeOnTheScreen();
});
