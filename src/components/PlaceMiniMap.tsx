import type { PlaceSummary } from '../domain/types';

export function PlaceMiniMap(_props: { place: PlaceSummary }) {
  return null;
}
