import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { getStreetRegion } from '../../src/domain/places';
import { WORLD_REGION } from '../../src/domain/regions';
import type {
  MapHandle,
  MapMarker,
  MapViewProps,
} from '../../src/services/map.service';
import { MapView } from '../../src/services/native/MapView';

const mockPlatformMap = {
  animateToRegion: jest.fn(),
  takeSnapshot: jest.fn(async () => 'AAAA'),
};

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    __esModule: true,
    default: function MockMap({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockPlatformMap);
      return createElement('PlatformMap', props);
    },
    Marker: 'Marker',
  };
});

const LEEDS = { latitude: 53.8, longitude: -1.55 };
const LEEDS_REGION = getStreetRegion(LEEDS);
const SCORE_MARKER: MapMarker = {
  id: 'noodle-corner',
  kind: 'score',
  coordinates: LEEDS,
  accessibilityLabel: 'Marker',
  text: '7.7',
  callout: { title: 'Noodle Corner', description: '2 visits' },
};

const mapRef = createRef<MapHandle>();

function createMap(props: Partial<MapViewProps> = {}) {
  return (
    <MapView
      ref={mapRef}
      accessibilityLabel="Map"
      colorScheme="light"
      initialRegion={WORLD_REGION}
      markers={[]}
      isInteractive
      {...props}
    />
  );
}

function emitMapEvent(eventName: string, payload?: unknown) {
  fireEvent(screen.getByLabelText('Map'), eventName, payload);
}

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

test('hides the user location by default, since showing it prompts on iOS', () => {
  render(createMap());

  expect(screen.getByLabelText('Map')).toHaveProp('showsUserLocation', false);
});

test('applies a region that was requested before the map was ready', () => {
  render(createMap());
  mapRef.current?.animateToRegion(LEEDS_REGION);

  emitMapEvent('mapReady');

  expect(mockPlatformMap.animateToRegion.mock.calls).toEqual([
    [LEEDS_REGION, 0],
  ]);
});

test('corrects the negative span that Android reports across the antimeridian', () => {
  const onRegionChange = jest.fn();
  const region = { latitude: -20, longitude: 180, latitudeDelta: 30 };
  render(createMap({ onRegionChange }));
  emitMapEvent('mapReady');

  emitMapEvent('regionChangeComplete', { ...region, longitudeDelta: -340 });

  expect(onRegionChange).toHaveBeenCalledWith({
    ...region,
    longitudeDelta: 20,
  });
});

test('recreates the map on its last region when the theme changes', () => {
  render(createMap());
  emitMapEvent('mapReady');
  emitMapEvent('regionChangeComplete', LEEDS_REGION);

  screen.rerender(createMap({ colorScheme: 'dark' }));

  expect(screen.getByLabelText('Map').props).toMatchObject({
    userInterfaceStyle: 'dark',
    initialRegion: LEEDS_REGION,
  });
});

test('reports a point of interest as a press with a name', () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));

  emitMapEvent('poiClick', {
    nativeEvent: { coordinate: LEEDS, name: 'Noodle Corner' },
  });

  expect(onPress).toHaveBeenCalledWith(LEEDS, 'Noodle Corner');
});

test('reports where a dragged pin ends', () => {
  const onPinDragEnd = jest.fn();
  const coordinate = { latitude: 53.9, longitude: -1.5 };
  render(
    createMap({ markers: [{ ...SCORE_MARKER, kind: 'pin' }], onPinDragEnd }),
  );

  fireEvent(screen.getByLabelText('Marker'), 'dragEnd', {
    nativeEvent: { coordinate },
  });

  expect(screen.getByLabelText('Marker')).toHaveProp('draggable', true);
  expect(onPinDragEnd).toHaveBeenCalledWith(coordinate);
});

test('reports the marker whose callout is pressed', () => {
  const onCalloutPress = jest.fn();
  render(createMap({ markers: [SCORE_MARKER], onCalloutPress }));

  fireEvent(screen.getByLabelText('Marker'), 'calloutPress');

  expect(onCalloutPress).toHaveBeenCalledWith('noodle-corner');
});

test('takes a snapshot of the region only after the map has loaded', async () => {
  jest.useFakeTimers();
  render(createMap({ initialRegion: LEEDS_REGION }));
  const snapshot = mapRef.current?.takeSnapshot({ width: 600, height: 400 });
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(mockPlatformMap.takeSnapshot).not.toHaveBeenCalled();

  emitMapEvent(Platform.OS === 'ios' ? 'mapReady' : 'mapLoaded');
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(await snapshot).toBe('data:image/jpeg;base64,AAAA');
  expect(mockPlatformMap.takeSnapshot).toHaveBeenCalledWith(
    expect.objectContaining({ region: LEEDS_REGION, result: 'base64' }),
  );
});
