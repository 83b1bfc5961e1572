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
 * Centres the picker's map on the device unless it opens on a pin, and stores
 * its region on close unless that could reveal the device's position.
 */
export function usePickerCamera(initialRegion: MapRegion, opensOnPin: boolean) {
  const database = useDatabase();
  const { location } = useServices();
  const mapRef = useRef<MapHandle>(null);
  const regionRef = useRef(initialRegion);
  // A pin that is not saved yet may have been dropped at the device.
  const mayRevealDeviceRef = useRef(opensOnPin);
  const isCenteringPendingRef = useRef(false);
  const closeControllerRef = useRef<AbortController>(null);
  const [showsUserLocation, setShowsUserLocation] = useState(false);
  const [locationStatus, setLocationStatus] = useState<LocationStatus>('idle');

  function centerOnDevice(position: Coordinates) {
    mayRevealDeviceRef.current = true;
    setShowsUserLocation(true);
    // The map reports its region only after the animation, and a pin can be dropped before that.
    regionRef.current = getStreetRegion(position);
    mapRef.current?.animateToRegion(regionRef.current);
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
    if (!opensOnPin) {
      locateDevice();
    }
  });

  useEffect(() => {
    const closeController = new AbortController();
    closeControllerRef.current = closeController;
    handleOpen();
    return () => {
      closeController.abort();
      if (!mayRevealDeviceRef.current) {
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
