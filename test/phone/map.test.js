import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Platform } from 'react-native';
import NativeMapView, * as NativeMaps from 'react-native-maps';

import { map } from '../../drivers/map/index.js';

const { MapView, Marker, Polygon, Polylines } = map;
const BOUNDS = { south: 48, west: 11, north: 49, east: 13 };
const REGION = { latitude: 48.5, longitude: 12, latitudeDelta: 1, longitudeDelta: 2 };
const POSITION = { lat: 48.5, lon: 12 };
const COORDINATE = { latitude: 48.5, longitude: 12 };
const IMAGE = { source: { uri: 'marker.png' }, size: 30 };

const animateToRegion = jest.spyOn(NativeMapView.prototype, 'animateToRegion').mockReturnValue();
const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera').mockReturnValue();
jest.spyOn(NativeMapView.prototype, 'getMapBoundaries').mockResolvedValue({
  southWest: { latitude: 48, longitude: 11 },
  northEast: { latitude: 49, longitude: 13 },
});

const listProps = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
const getNativeMapProps = () => listProps('RNMapsMapView')[0];
const emitMapEvent = (handlerName, nativeEvent) =>
  act(async () => getNativeMapProps()[handlerName]({ nativeEvent }));
const emitLayout = () => emitMapEvent('onLayout', { layout: { width: 390, height: 700 } });

async function renderReadyMap(props) {
  render(<MapView initialBounds={BOUNDS} {...props} />);
  await emitLayout();
  await emitMapEvent('onMapReady');
}

describe('MapView', () => {
  test('hides the labels of points of interest', async () => {
    await renderReadyMap();

    const { showsPointsOfInterests, customMapStyleString } = getNativeMapProps();
    const labelledFeatures = JSON.parse(customMapStyleString)
      .filter(({ stylers }) => stylers[0].visibility)
      .map(({ featureType, stylers }) => [featureType, stylers[0].visibility]);
    expect(showsPointsOfInterests).toBe(false);
    expect(labelledFeatures).toEqual([
      ['all', 'off'],
      ['road', 'on'],
      ['administrative.locality', 'on'],
    ]);
  });

  test('reports its bounds once when ready, even if onMapReady repeats', async () => {
    const onBoundsChange = jest.fn();
    await renderReadyMap({ onBoundsChange });
    await emitMapEvent('onMapReady');

    expect(onBoundsChange.mock.calls).toEqual([[BOUNDS]]);
  });

  test('reports its bounds after a move', async () => {
    const onBoundsChange = jest.fn();
    await renderReadyMap({ onBoundsChange });

    await emitMapEvent('onRegionChangeComplete', { region: { ...REGION, longitude: 20 } });

    expect(onBoundsChange).toHaveBeenLastCalledWith({ ...BOUNDS, west: 19, east: 21 });
  });

  test('reports a drag as onUserPan, and no other move', async () => {
    const onUserPan = jest.fn();
    await renderReadyMap({ onUserPan });

    await emitMapEvent('onRegionChangeComplete', { region: REGION });
    await emitMapEvent('onPanDrag');

    expect(onUserPan).toHaveBeenCalledTimes(1);
  });

  test('fitBounds animates to the region', async () => {
    const ref = createRef();
    await renderReadyMap({ ref });

    ref.current.fitBounds(BOUNDS);

    expect(animateToRegion).toHaveBeenLastCalledWith(REGION, 500);
  });

  test('centerOn animates the centre and leaves the zoom unchanged', async () => {
    const ref = createRef();
    await renderReadyMap({ ref });
    await emitMapEvent('onRegionChangeComplete', { region: REGION });

    ref.current.centerOn(POSITION);

    expect(animateCamera).toHaveBeenCalledWith({ center: COORDINATE }, { duration: 500 });
  });

  test('defers a camera command until the map is ready and laid out', async () => {
    const ref = createRef();
    render(<MapView ref={ref} initialBounds={BOUNDS} />);

    ref.current.centerOn({ lat: 10, lon: 20 });
    await emitMapEvent('onMapReady');
    expect(animateToRegion).not.toHaveBeenCalled();
    await emitLayout();
    expect(animateToRegion.mock.calls).toEqual([[{ ...REGION, latitude: 10, longitude: 20 }, 0]]);
  });

  test('centerOn during fitBounds keeps the zoom of those bounds', async () => {
    const ref = createRef();
    await renderReadyMap({ ref });

    ref.current.fitBounds({ south: 0, west: 0, north: 4, east: 4 });
    ref.current.centerOn(POSITION);

    expect(animateToRegion).toHaveBeenLastCalledWith(
      { ...COORDINATE, latitudeDelta: 4, longitudeDelta: 4 },
      500,
    );
  });

  test('passes touches to its parent when it is not interactive', async () => {
    await renderReadyMap({ isInteractive: false });

    expect(screen.root).toHaveProp('pointerEvents', 'none');
  });
});

describe('Marker', () => {
  const renderMarker = (onPress) =>
    renderReadyMap({
      children: <Marker position={POSITION} image={IMAGE} label="Museum" onPress={onPress} />,
    });

  test('a press calls onPress and does not bubble to the map', async () => {
    const onPress = jest.fn();
    const event = { stopPropagation: jest.fn() };
    await renderMarker(onPress);

    listProps('RNMapsMarker')[0].onPress(event);

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(event.stopPropagation).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'android') {
    test('is a centred bitmap that is not redrawn', async () => {
      await renderMarker();

      expect(listProps('RNMapsMarker')).toMatchObject([
        {
          coordinate: COORDINATE,
          image: IMAGE.source,
          anchor: { x: 0.5, y: 0.5 },
          tracksViewChanges: false,
        },
      ]);
    });
  } else {
    test('draws its image as a child view', async () => {
      await renderMarker();

      expect(listProps(Image)).toMatchObject([{ source: IMAGE.source, style: { width: 30 } }]);
    });

    test('is a labelled 44 pt button when it is pressable', async () => {
      await renderMarker(jest.fn());

      expect(screen.getByRole('button', { name: 'Museum' })).toHaveStyle({ width: 44, height: 44 });
    });
  }
});

test('Polylines draws each line that has at least two positions', async () => {
  const lines = [[POSITION, POSITION], [POSITION], []];
  await renderReadyMap({ children: <Polylines lines={lines} color="blue" width={4} /> });

  expect(listProps(NativeMaps.Polyline)).toMatchObject([
    { coordinates: [COORDINATE, COORDINATE], strokeColor: 'blue', strokeWidth: 4 },
  ]);
});

test('Polygon draws a nested ring as a hole and a separate ring as another polygon', async () => {
  const createSquare = (min, max) => [
    { lat: min, lon: min },
    { lat: min, lon: max },
    { lat: max, lon: max },
    { lat: max, lon: min },
  ];
  const rings = [createSquare(0, 3), createSquare(1, 2), createSquare(5, 6)];
  await renderReadyMap({ children: <Polygon rings={rings} fillColor="red" strokeColor="red" /> });

  expect(listProps(NativeMaps.Polygon).map(({ holes }) => holes.length)).toEqual([1, 0]);
});
