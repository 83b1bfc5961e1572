import { Marker, type MapMarkerProps } from 'react-native-maps';
import { MarkerBadge } from '../../../components/MarkerBadge';
import { MARKER_IMAGE_SIZES } from '../../../constants/map.constants';
import type { MapMarker, MapViewProps } from '../../map.service';

const MARKER_IMAGES = {
  place: {
    light: require('../../../assets/markers/place_light.png'),
    dark: require('../../../assets/markers/place_dark.png'),
  },
  pin: {
    light: require('../../../assets/markers/pin_light.png'),
    dark: require('../../../assets/markers/pin_dark.png'),
  },
};

// Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
const CENTER_ALIGNMENT = { anchor: { x: 0.5, y: 0.5 } };
const TIP_ALIGNMENT = {
  anchor: { x: 0.5, y: 1 },
  centerOffset: { x: 0, y: -MARKER_IMAGE_SIZES.pin.height / 2 },
};

interface NativeMarkerProps extends Pick<
  MapViewProps,
  'colorScheme' | 'onMarkerPress' | 'onCalloutPress' | 'onPinDragEnd'
> {
  marker: MapMarker;
}

export function NativeMarker({
  marker,
  colorScheme,
  onMarkerPress,
  onCalloutPress,
  onPinDragEnd,
}: NativeMarkerProps) {
  const commonProps: MapMarkerProps = {
    ...(marker.kind === 'pin' ? TIP_ALIGNMENT : CENTER_ALIGNMENT),
    identifier: marker.id,
    coordinate: marker.coordinates,
    accessibilityLabel: marker.accessibilityLabel,
    title: marker.callout?.title,
    description: marker.callout?.description,
    // Otherwise the press bubbles to the map's `onPress`.
    stopPropagation: true,
    onPress: () => onMarkerPress?.(marker.id),
    onCalloutPress: () => onCalloutPress?.(marker.id),
  };

  if (marker.kind === 'place' || marker.kind === 'pin') {
    return (
      <Marker
        {...commonProps}
        image={MARKER_IMAGES[marker.kind][colorScheme]}
        draggable={marker.kind === 'pin'}
        onDragEnd={event => onPinDragEnd?.(event.nativeEvent.coordinate)}
      />
    );
  }
  // `tracksViewChanges` keeps its default: Android stops redrawing the bitmap
  // by itself once the view is laid out.
  return (
    <Marker {...commonProps}>
      <MarkerBadge marker={marker} colorScheme={colorScheme} />
    </Marker>
  );
}
