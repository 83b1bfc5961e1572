import type { Coordinate } from 'ol/coordinate';
import type OpenLayersMap from 'ol/Map';
import { fromLonLat, toLonLat, transformExtent } from 'ol/proj';
import { getRegionBounds, wrapLongitude } from '../../../src/domain/regions';
import type { Coordinates, MapRegion } from '../../../src/domain/types';

export function toCoordinates(position: Coordinate): Coordinates {
  const [longitude = 0, latitude = 0] = toLonLat(position);
  return { latitude, longitude };
}

/** Projects `coordinates` into the copy of the world nearest to the view's centre. */
export function toPosition(
  map: OpenLayersMap,
  { latitude, longitude }: Coordinates,
): Coordinate {
  const [centerEasting = 0] = map.getView().getCenter() ?? [];
  const [metersPerDegree = 1] = fromLonLat([1, 0]);
  const centerLongitude = centerEasting / metersPerDegree;
  return fromLonLat([
    centerLongitude + wrapLongitude(longitude - centerLongitude),
    latitude,
  ]);
}

export function getVisibleRegion(map: OpenLayersMap): MapRegion {
  const [west = 0, south = 0, east = 0, north = 0] = transformExtent(
    map.getView().calculateExtent(),
    'EPSG:3857',
    'EPSG:4326',
  );
  return {
    latitude: (south + north) / 2,
    longitude: wrapLongitude((west + east) / 2),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function showRegion(
  map: OpenLayersMap,
  region: MapRegion,
  durationMs?: number,
) {
  map
    .getView()
    .fit(transformExtent(getRegionBounds(region), 'EPSG:4326', 'EPSG:3857'), {
      duration: durationMs,
    });
}
