// The platform's map: Google's on Android and Apple's on iOS.

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import PlatformMap, { Circle, Polyline } from 'react-native-maps';
import type { MapViewProps } from '../mapView';
import { fromMap, toMap } from './mapDatum';
import { MapPin } from './MapPin';

/** Room for a marker at the edge of the frame. */
const FRAME_MARGIN = { top: 32, right: 32, bottom: 32, left: 32 };
const OPENING_SPAN = { latitudeDelta: 0.01, longitudeDelta: 0.01 };
const DOTS = [1, 10];

export function MapView(props: MapViewProps) {
  // Google Maps reads light or dark only as it is created.
  return <FramedMap key={useColorScheme()} {...props} />;
}

function FramedMap(props: MapViewProps) {
  const { datum, following, covered, markers, lines, circles } = props;
  const frame = props.frame.map(point => toMap(point, datum));
  const map = useRef<PlatformMap>(null);
  const hasFitted = useRef(false);
  const [ready, setReady] = useState(false);
  const [height, setHeight] = useState(0);

  const fit = useEffectEvent(() => {
    map.current?.fitToCoordinates(frame, {
      edgePadding: FRAME_MARGIN,
      animated: hasFitted.current,
    });
    hasFitted.current = true;
  });
  const framing = JSON.stringify([frame, covered]);
  useEffect(() => {
    if (following && ready && height > 0) fit();
  }, [following, ready, height, framing]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={props.interactive ? 'auto' : 'none'}
    >
      <PlatformMap
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={{ ...frame[0], ...OPENING_SPAN }}
        // Also keeps the map's logo and legal link in view.
        mapPadding={{ ...covered, left: 0, right: 0 }}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        poiClickEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setReady(true)}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onPanDrag={() => props.onPan?.()}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action === 'marker-press') return;
          props.onPress?.(fromMap(nativeEvent.coordinate, datum));
        }}
      >
        {circles.map(circle => (
          <Circle
            key={circle.id}
            center={toMap(circle.center, datum)}
            radius={circle.radiusM}
            fillColor={circle.fill}
            strokeColor={circle.color}
            strokeWidth={2}
          />
        ))}
        {lines.map(line => (
          <Polyline
            // Android cannot take a pattern off a line again.
            key={`${line.id} ${line.dashed}`}
            coordinates={line.points.map(point => toMap(point, datum))}
            lineCap="round"
            lineDashPattern={line.dashed ? DOTS : undefined}
            strokeColor={line.color}
            strokeWidth={5}
          />
        ))}
        {markers.map(marker => (
          <MapPin key={marker.id} marker={marker} datum={datum} />
        ))}
      </PlatformMap>
    </View>
  );
}
