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

/** The heights, in points, of the controls that cover the edges of the map. */
export interface MapPadding {
  top: number;
  bottom: number;
}

/** The map fills its parent view. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  colorScheme: ColorScheme;
  initialRegion: MapRegion;
  markers: MapMarker[];
  isInteractive: boolean;
  /** Regions and the provider's attribution are laid out inside `padding`. */
  padding?: MapPadding;
  /** Prompts on iOS, so it is set only after the permission is granted. */
  showsUserLocation?: boolean;
  /** Called with the visible region when the map comes to rest. */
  onRegionChange?: (region: MapRegion) => void;
  /** Called when the user touches the map, and not for `animateToRegion`. */
  onGestureStart?: () => void;
  /** `name` is set when the user pressed a point of interest. */
  onPress?: (coordinates: Coordinates, name?: string) => void;
  /** The map itself opens the marker's `callout`, if it has one. */
  onMarkerPress?: (markerId: string) => void;
  onCalloutPress?: (markerId: string) => void;
  onPinDragEnd?: (coordinates: Coordinates) => void;
}
