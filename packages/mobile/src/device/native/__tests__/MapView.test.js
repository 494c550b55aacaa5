// The map view, with the test playing the platform's map.

import { haversineM } from '@kickstand/shared';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { MapView } from '../MapView';

const mockFit = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function Map({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFit }));
    return <View testID="map" {...props} />;
  }
  const Marker = props => <View testID="pin" {...props} />;
  return { __esModule: true, default: Map, Marker };
});

const CHENGDU = { lat: 30.765, lng: 103.985 };
const NEARBY = { lat: 30.766, lng: 103.986 };

function MapWithPin({ position = CHENGDU, onDrag, ...props }) {
  const pin = { id: 'pin', position, label: 'Pin', view: <View />, onDrag };
  return (
    <MapView
      datum="gcj02"
      frame={[{ ...CHENGDU }, { ...NEARBY }]}
      following
      covered={{ top: 0, bottom: 0 }}
      markers={[pin]}
      lines={[]}
      circles={[]}
      interactive
      {...props}
    />
  );
}

const send = (testID, event, nativeEvent) =>
  fireEvent(screen.getByTestId(testID), event, { nativeEvent });
const drawnAt = () => screen.getByTestId('pin').props.coordinate;

function openMap(props) {
  mockFit.mockClear();
  render(<MapWithPin {...props} />);
  send('map', 'mapReady');
  send('map', 'layout', { layout: { height: 600 } });
}

test.each([
  ['wgs84', 0],
  ['gcj02', 360],
])('a %s base map draws Chengdu about %d m away', (datum, shiftM) => {
  openMap({ datum });

  const { latitude: lat, longitude: lng } = drawnAt();
  expect(haversineM(CHENGDU, { lat, lng })).toBeCloseTo(shiftM, -1);
});

test.each([
  ['map', 'press', 'onPress'],
  ['pin', 'dragEnd', 'onDrag'],
])('a %s %s comes back in WGS-84', (target, event, handler) => {
  const listener = jest.fn();
  openMap({ [handler]: listener });

  send(target, event, { coordinate: drawnAt() });

  expect(haversineM(listener.mock.lastCall[0], CHENGDU)).toBeLessThan(0.5);
});

test('a pin is not moved from under the finger that drags it', () => {
  openMap();
  const pickedUpAt = drawnAt();

  send('pin', 'dragStart');
  screen.rerender(<MapWithPin position={NEARBY} />);

  expect(drawnAt()).toEqual(pickedUpAt);
});

test('the camera fits once, however often the same frame is drawn', () => {
  openMap();

  screen.rerender(<MapWithPin />);

  expect(mockFit).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 2],
  [false, 1],
])('with following %s, a new frame makes %d fits in all', (following, fits) => {
  openMap();

  screen.rerender(
    <MapWithPin following={following} frame={[NEARBY, NEARBY]} />
  );

  expect(mockFit).toHaveBeenCalledTimes(fits);
});
