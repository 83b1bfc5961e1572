import { withTimeout } from 'es-toolkit/promise';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { POSITION_TIMEOUT_MS } from '../../../constants/map.constants';
import { useDatabase } from '../../../contexts/DatabaseContext';
import { useServices } from '../../../contexts/ServicesContext';
import { saveLastMapRegion } from '../../../db/repositories/map.repository';
import { getStreetRegion } from '../../../domain/places';
import type { Coordinates, MapRegion } from '../../../domain/types';
import type { MapHandle } from '../../../services/map.service';

export type LocationStatus = 'idle' | 'locating' | 'denied' | 'unavailable';

/**
 * Centres the picker's map on the device, and stores its region on close. A map
 * that has shown the device is not stored, since it would reveal the position.
 */
export function usePickerCamera(
  initialRegion: MapRegion,
  locatesOnOpen: boolean,
) {
  const database = useDatabase();
  const { location } = useServices();
  const mapRef = useRef<MapHandle>(null);
  const regionRef = useRef(initialRegion);
  const hasShownDeviceRef = useRef(false);
  const isCenteringPendingRef = useRef(false);
  const closeControllerRef = useRef<AbortController>(null);
  const [showsUserLocation, setShowsUserLocation] = useState(false);
  const [locationStatus, setLocationStatus] = useState<LocationStatus>('idle');

  function centerOnDevice(position: Coordinates) {
    hasShownDeviceRef.current = true;
    setShowsUserLocation(true);
    mapRef.current?.animateToRegion(getStreetRegion(position));
  }

  async function locateDevice() {
    const signal = closeControllerRef.current?.signal;
    isCenteringPendingRef.current = true;
    try {
      if (!(await location.requestPermission())) {
        setLocationStatus('denied');
        return;
      }
      if (signal?.aborted) {
        return;
      }
      setLocationStatus('locating');
      const position = await withTimeout(
        () => location.getCurrentPosition(),
        POSITION_TIMEOUT_MS,
        { signal },
      );
      setLocationStatus('idle');
      if (isCenteringPendingRef.current) {
        centerOnDevice(position);
      }
    } catch {
      setLocationStatus('unavailable');
    }
  }

  /** A position that arrives late must not move the map from under the user. */
  function cancelCentering() {
    isCenteringPendingRef.current = false;
  }

  const handleOpen = useEffectEvent(() => {
    if (locatesOnOpen) {
      locateDevice();
    }
  });

  useEffect(() => {
    const closeController = new AbortController();
    closeControllerRef.current = closeController;
    handleOpen();
    return () => {
      closeController.abort();
      if (!hasShownDeviceRef.current) {
        // If this fails, the picker next opens on the region stored before.
        saveLastMapRegion(database, regionRef.current).catch(() => undefined);
      }
    };
  }, [database]);

  return {
    locationStatus,
    locateDevice,
    cancelCentering,
    getCenter(): Coordinates {
      const { latitude, longitude } = regionRef.current;
      return { latitude, longitude };
    },
    mapProps: {
      ref: mapRef,
      initialRegion,
      showsUserLocation,
      onGestureStart: cancelCentering,
      onRegionChange(region: MapRegion) {
        regionRef.current = region;
      },
    },
  };
}
