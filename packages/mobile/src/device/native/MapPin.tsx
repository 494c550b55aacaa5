// One marker on the platform's map, which a long press picks up if it can be
// dragged.

import type { LatLng, MapDatum } from '@kickstand/shared';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../mapView';
import { fromMap, toMap } from './mapDatum';

const CENTRE = { x: 0.5, y: 0.5 };

interface MapPinProps {
  marker: MapMarker;
  datum: MapDatum;
}

export function MapPin({ marker, datum }: MapPinProps) {
  const { position, label, view, onDrag } = marker;
  // Positions echoed back during a drag are late, and would pull the pin from
  // under the finger.
  const [pickedUpAt, setPickedUpAt] = useState<LatLng | null>(null);
  const draggable = onDrag !== undefined;

  return (
    <Marker
      coordinate={toMap(pickedUpAt ?? position, datum)}
      anchor={CENTRE}
      // Google Maps draws the view as a picture, and reads out the title.
      title={Platform.OS === 'android' ? label : undefined}
      draggable={draggable}
      // Apple Maps drags only a selected marker.
      isPreselected={draggable}
      stopPropagation
      onDragStart={() => setPickedUpAt(position)}
      onDrag={({ nativeEvent }) =>
        onDrag?.(fromMap(nativeEvent.coordinate, datum), false)
      }
      onDragEnd={({ nativeEvent }) => {
        setPickedUpAt(null);
        onDrag?.(fromMap(nativeEvent.coordinate, datum), true);
      }}
    >
      <View accessible accessibilityRole="image" accessibilityLabel={label}>
        {view}
      </View>
    </Marker>
  );
}
