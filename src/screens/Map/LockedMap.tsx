import { LockedCard } from '../../components/LockedCard';
import { MapBackdrop } from './MapBackdrop';

export function LockedMap() {
  return (
    <MapBackdrop hasPins>
      <LockedCard
        title="Your year on a map"
        message="See every place you ate, pinned year by year, with Platenote Pro."
        reason="map"
      />
    </MapBackdrop>
  );
}
