import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { MapPlaces } from '../domain/clusters';
import { getCoordinates } from '../domain/places';
import { findLargestGroup, fitRegion } from '../domain/regions';
import type { MapRegion } from '../domain/types';
import type { MapHandle } from '../services/map.service';

/** Every map zooms out further than this, so a narrower view is not at its limit. */
const MIN_ZOOM_LIMIT_DEGREES = 30;

/** Fits the map to the pins, and again when the year or the pins' extent changes. */
export function useFittedMap({ year, places }: MapPlaces) {
  const mapRef = useRef<MapHandle>(null);
  const pins = useMemo(
    () => places.flatMap(place => getCoordinates(place) ?? []),
    [places],
  );
  const fittedRegion = useMemo(() => fitRegion(pins), [pins]);
  const [region, setRegion] = useState(fittedRegion);
  const lastFitRef = useRef({ year, fittedRegion });
  const isFittingRef = useRef(true);

  useEffect(() => {
    if (!isEqual(lastFitRef.current, { year, fittedRegion })) {
      lastFitRef.current = { year, fittedRegion };
      isFittingRef.current = true;
      mapRef.current?.animateToRegion(fittedRegion);
    }
  }, [year, fittedRegion]);

  function handleRegionChange(visibleRegion: MapRegion) {
    setRegion(visibleRegion);
    const { longitudeDelta } = visibleRegion;
    if (!isFittingRef.current || longitudeDelta < MIN_ZOOM_LIMIT_DEGREES) {
      return;
    }
    isFittingRef.current = false;
    // A phone's map cannot show the whole world, and the middle of distant pins may be ocean.
    if (
      Math.ceil(longitudeDelta) < fittedRegion.longitudeDelta &&
      pins.length > 0
    ) {
      mapRef.current?.animateToRegion(
        fitRegion(findLargestGroup(pins, longitudeDelta)),
      );
    }
  }

  return {
    region,
    showRegion: (nextRegion: MapRegion) =>
      mapRef.current?.animateToRegion(nextRegion),
    mapProps: {
      ref: mapRef,
      initialRegion: fittedRegion,
      onRegionChange: handleRegionChange,
      onGestureStart() {
        isFittingRef.current = false;
      },
    },
  };
}
