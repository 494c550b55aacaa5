// All of a vehicle's fences on a small map.

import type { Geofence, Vehicle } from '@kickstand/shared';
import { StyleSheet, View } from 'react-native';
import { CampusMap } from '../../components/map/CampusMap';
import { vehicleMarker } from '../../components/map/vehicleMarker';
import { radius, size } from '../../theme/theme';
import { useColors } from '../../theme/useColors';
import { circleOf, cornersOf } from './fenceShapes';

interface FencesMapProps {
  vehicle: Vehicle;
  fences: Geofence[];
}

export function FencesMap({ vehicle, fences }: FencesMapProps) {
  const colors = useColors();
  const circles = fences.map(fence => circleOf(fence.id, fence, colors));
  const markers = vehicleMarker(vehicle, { small: true });
  const frame = [
    ...circles.flatMap(cornersOf),
    ...markers.map(({ position }) => position),
  ];

  return (
    <View style={styles.map}>
      <CampusMap
        frame={frame}
        circles={circles}
        markers={markers}
        interactive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: size.smallMap, borderRadius: radius.l, overflow: 'hidden' },
});
