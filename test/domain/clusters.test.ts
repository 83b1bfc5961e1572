import { range, sumBy } from 'es-toolkit/math';
import {
  createClusterIndex,
  expandCluster,
  listVisibleItems,
  type ClusterIndex,
  type MapViewport,
} from '../../src/domain/clusters';
import { getStreetRegion } from '../../src/domain/places';
import { WORLD_REGION } from '../../src/domain/regions';
import type { Coordinates } from '../../src/domain/types';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1366, height: 1024 };
const WORLD_VIEWPORT = { region: WORLD_REGION, ...PHONE };
const LEEDS = { latitude: 53.8, longitude: -1.55 };

function createIndex(pins: (Coordinates | null)[]): ClusterIndex {
  return createClusterIndex(
    pins.map((pin, index) => ({
      id: `place-${index}`,
      latitude: pin?.latitude ?? null,
      longitude: pin?.longitude ?? null,
    })),
  );
}

/** Returns 5,000 pins spread evenly over `spanDegrees`, which fills a view with markers. */
function createPinGrid(spanDegrees: number): Coordinates[] {
  return range(5000).map(index => ({
    latitude: ((Math.floor(index / 100) / 50 - 0.5) * spanDegrees) / 2,
    longitude: ((index % 100) / 100 - 0.5) * spanDegrees,
  }));
}

function expandOnlyCluster(index: ClusterIndex, viewport: MapViewport) {
  const [item] = listVisibleItems(index, viewport);
  if (item?.kind !== 'cluster') {
    throw new Error(`Expected a cluster, received ${item?.kind}`);
  }
  return expandCluster(index, item.clusterId, viewport);
}

test.each([0.02, 2, 320])(
  'lists at most 150 markers at any zoom for 5,000 places over %d degrees',
  spanDegrees => {
    const index = createIndex(createPinGrid(spanDegrees));

    const markerCounts = [PHONE, TABLET].flatMap(size =>
      range(88).map(quarterZoom => {
        const longitudeDelta = 360 / 2 ** (quarterZoom / 4);
        const latitudeDelta = Math.min(
          (longitudeDelta * size.height) / size.width,
          170,
        );
        const region = {
          latitude: 0,
          longitude: 0,
          latitudeDelta,
          longitudeDelta,
        };
        return listVisibleItems(index, { region, ...size }).length;
      }),
    );

    expect(Math.max(...markerCounts)).toBeGreaterThan(50);
    expect(Math.max(...markerCounts)).toBeLessThanOrEqual(150);
  },
);

test('counts every place once across the markers', () => {
  const items = listVisibleItems(
    createIndex(createPinGrid(300)),
    WORLD_VIEWPORT,
  );

  expect(
    sumBy(items, item => (item.kind === 'cluster' ? item.placeCount : 1)),
  ).toBe(5000);
});

test('shows a place at latitude 0 and longitude 0, and none without a pin', () => {
  const index = createIndex([{ latitude: 0, longitude: 0 }, null]);

  expect(listVisibleItems(index, WORLD_VIEWPORT)).toMatchObject([
    { kind: 'place', place: { id: 'place-0' } },
  ]);
});

test('shows places on both sides of the antimeridian', () => {
  const index = createIndex([
    { latitude: -17, longitude: 178 },
    { latitude: -17, longitude: -178 },
  ]);
  const region = {
    latitude: -17,
    longitude: 180,
    latitudeDelta: 10,
    longitudeDelta: 10,
  };

  expect(listVisibleItems(index, { region, ...PHONE })).toHaveLength(2);
});

test.each([
  ['100 km', LEEDS, 1],
  ['25 m', LEEDS, 0.00022],
  ['25 m in the Arctic', { latitude: 78.22, longitude: 15.63 }, 0.00022],
])(
  'expands to a region that separates two places at a distance of %s',
  (_, pin, offset) => {
    const index = createIndex([
      pin,
      { ...pin, latitude: pin.latitude + offset },
    ]);

    const expansion = expandOnlyCluster(index, WORLD_VIEWPORT);

    expect(
      expansion.kind === 'region' &&
        listVisibleItems(index, { region: expansion.region, ...PHONE }),
    ).toMatchObject([{ kind: 'place' }, { kind: 'place' }]);
  },
);

test('expands places with the same coordinates to a list, at the closest zoom too', () => {
  const region = {
    ...getStreetRegion(LEEDS),
    latitudeDelta: 1e-5,
    longitudeDelta: 1e-5,
  };

  expect(
    expandOnlyCluster(createIndex([LEEDS, LEEDS]), { region, ...PHONE }),
  ).toEqual({
    kind: 'list',
    placeIds: ['place-0', 'place-1'],
  });
});
