import { withTimeout } from 'es-toolkit/promise';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { GEOCODER_TIMEOUT_MS } from '../../../constants/map.constants';
import { useServices } from '../../../contexts/ServicesContext';
import {
  BLANK_PLACE_TEXT,
  fillBlankText,
  getChangedText,
  toPlaceSuggestion,
} from '../../../domain/geocoding';
import type { Coordinates } from '../../../domain/types';
import type { PlaceForm } from '../../../hooks/usePlaceForm';
import type { GeocoderResult } from '../../../services/geocoder.service';

export type LookupStatus = 'idle' | 'pending' | 'failed';

/** Puts the pin in `form`, and fills the fields that the user left blank from the geocoder. */
export function usePinSuggestions(form: PlaceForm) {
  const { geocoder, network } = useServices();
  const lookupControllerRef = useRef<AbortController>(null);
  const [suggestion, setSuggestion] = useState(BLANK_PLACE_TEXT);
  const [lookupStatus, setLookupStatus] = useState<LookupStatus>('idle');
  const latestValuesRef = useRef(form.values);
  const typedText = getChangedText(form.values, suggestion);

  useLayoutEffect(() => {
    latestValuesRef.current = form.values;
  });
  useEffect(() => () => lookupControllerRef.current?.abort(), []);

  async function lookUpPin(
    { latitude, longitude }: Coordinates,
    signal: AbortSignal,
  ): Promise<GeocoderResult> {
    try {
      return await withTimeout(
        async () =>
          (await network.checkIsOffline())
            ? {}
            : geocoder.reverse(latitude, longitude),
        GEOCODER_TIMEOUT_MS,
        { signal },
      );
    } catch {
      return {};
    }
  }

  /** `name` is that of the point of interest at `pin`, if the user pressed one. */
  async function setPin(pin: Coordinates, name?: string) {
    lookupControllerRef.current?.abort();
    const controller = new AbortController();
    lookupControllerRef.current = controller;
    // The previous pin's suggestion does not describe this pin.
    latestValuesRef.current = { ...form.values, ...typedText, ...pin };
    form.setValues(latestValuesRef.current);
    setSuggestion(BLANK_PLACE_TEXT);
    setLookupStatus('pending');

    const result = await lookUpPin(pin, controller.signal);
    if (controller.signal.aborted) {
      return;
    }
    const nextSuggestion = toPlaceSuggestion({
      ...result,
      name: name ?? result.name,
    });
    setLookupStatus(nextSuggestion.address ? 'idle' : 'failed');
    const values = latestValuesRef.current;
    const filledText = fillBlankText(values, nextSuggestion);
    form.setValues({ ...values, ...filledText });
    setSuggestion(getChangedText(filledText, values));
  }

  return { setPin, lookupStatus, typedText };
}
