import { faHandPointer } from '@fortawesome/free-solid-svg-icons/faHandPointer';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { LocationStatus } from './hooks/usePickerCamera';
import type { LookupStatus } from './hooks/usePinSuggestions';

const LOCATION_TITLES: Record<LocationStatus, string | undefined> = {
  idle: undefined,
  denied: 'Location is optional.',
  locating: 'Finding your location…',
  unavailable: 'Couldn’t find your location.',
};

const PIN_MESSAGES: Record<LookupStatus, string> = {
  idle: 'Tap the map to move the pin.',
  pending: 'Looking up the address…',
  failed: 'No address found. Your pin will still be saved.',
};

interface PickerHintProps {
  locationStatus: LocationStatus;
  lookupStatus: LookupStatus;
  hasPin: boolean;
}

export function PickerHint({
  locationStatus,
  lookupStatus,
  hasPin,
}: PickerHintProps) {
  const title = LOCATION_TITLES[locationStatus];
  useAnnouncement(title);
  useAnnouncement(hasPin ? PIN_MESSAGES[lookupStatus] : null);
  return (
    <Notice
      isFloating
      icon={title ? faLocationArrow : faHandPointer}
      title={title}
      message={
        hasPin
          ? PIN_MESSAGES[lookupStatus]
          : 'Move the map and tap to drop a pin.'
      }
    />
  );
}
