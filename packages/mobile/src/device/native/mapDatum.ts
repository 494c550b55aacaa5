// Moves positions between WGS-84 and the datum of the base map.

import type { LatLng, MapDatum } from '@kickstand/shared';
import gcoord from 'gcoord';
import type { LatLng as Coordinate } from 'react-native-maps';

const SYSTEMS = { wgs84: gcoord.WGS84, gcj02: gcoord.GCJ02 };

export function toMap({ lat, lng }: LatLng, datum: MapDatum): Coordinate {
  const [longitude, latitude] = gcoord.transform(
    [lng, lat],
    SYSTEMS.wgs84,
    SYSTEMS[datum]
  );
  return { latitude, longitude };
}

export function fromMap(coordinate: Coordinate, datum: MapDatum): LatLng {
  const [lng, lat] = gcoord.transform(
    [coordinate.longitude, coordinate.latitude],
    SYSTEMS[datum],
    SYSTEMS.wgs84
  );
  return { lat, lng };
}
