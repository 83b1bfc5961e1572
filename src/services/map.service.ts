import type { Ref } from 'react';
import type { ColorScheme } from '../constants/theme.constants';
import type { Coordinates, MapRegion } from '../domain/types';

export interface MapMarker {
  id: string;
  /**
   * `place` is the cutlery image, and the only kind that snapshots draw
   * reliably. `score` and `cluster` show `text`. `pin` is draggable.
   */
  kind: 'place' | 'score' | 'cluster' | 'pin';
  coordinates: Coordinates;
  accessibilityLabel: string;
  text?: string;
  callout?: { title: string; description: string };
}

export interface MapHandle {
  animateToRegion(region: MapRegion): void;
  /**
   * Waits for the map to load, then resolves to a data URI of the visible
   * region. `size` must have the aspect ratio of the view. Has no timeout.
   */
  takeSnapshot(size: { width: number; height: number }): Promise<string>;
}

/** The map fills its parent view. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  colorScheme: ColorScheme;
  initialRegion: MapRegion;
  markers: MapMarker[];
  isInteractive: boolean;
  onRegionChange?: (region: MapRegion) => void;
}
