import Feature from 'ol/Feature';
import MultiPolygon from 'ol/geom/MultiPolygon';
import VectorLayer from 'ol/layer/Vector';
import VectorSource from 'ol/source/Vector';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import countriesJson from 'world-atlas/countries-50m.json?raw';
import { once } from 'es-toolkit/function';
import type { MapPalette } from '../../../src/constants/map.constants';
import { wrapLongitude } from '../../../src/domain/regions';

type Ring = number[][];

/** Keeps `ring` continuous across the antimeridian, where it would draw a band. */
function unwrapRing(ring: Ring): Ring {
  let previousLongitude = ring[0]?.[0] ?? 0;
  return ring.map(([longitude = 0, latitude = 0]) => {
    previousLongitude += wrapLongitude(longitude - previousLongitude);
    return [previousLongitude, latitude];
  });
}

/** Natural Earth's country outlines, which are in the public domain. */
const getCountrySource = once(() => {
  const topology: Topology<{
    countries: GeometryCollection<{ name: string }>;
  }> = JSON.parse(countriesJson);
  const features = feature(
    topology,
    topology.objects.countries,
  ).features.flatMap(({ geometry, properties }) => {
    const polygons =
      geometry.type === 'MultiPolygon'
        ? geometry.coordinates
        : geometry.type === 'Polygon'
          ? [geometry.coordinates]
          : [];
    // Antarctica's outline circles the pole, so it has no unwrapped form.
    return properties.name === 'Antarctica'
      ? []
      : new Feature(
          new MultiPolygon(
            polygons.map(rings => rings.map(unwrapRing)),
          ).transform('EPSG:4326', 'EPSG:3857'),
        );
  });
  return new VectorSource({ features });
});

export function createOutlineLayer(palette: MapPalette, maxZoom: number) {
  return new VectorLayer({
    source: getCountrySource(),
    maxZoom,
    background: palette.water,
    updateWhileAnimating: true,
    updateWhileInteracting: true,
    style: {
      'fill-color': palette.land,
      'stroke-color': palette.boundary,
      'stroke-width': 0.75,
    },
  });
}
