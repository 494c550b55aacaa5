// Positions (WGS-84) and the distances between them.

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export interface LatLng {
  lat: number;
  lng: number;
}

export function haversineM(a: LatLng, b: LatLng): number {
  const halfLat = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLng = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing =
    Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const chord = Math.sqrt(halfLat ** 2 + narrowing * halfLng ** 2);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, chord));
}

/** The point some metres east and north of another. Good for a few km. */
export function moveBy(from: LatLng, eastM: number, northM: number): LatLng {
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE);
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lng: from.lng + eastM / (METRES_PER_DEGREE * narrowing),
  };
}

/** A missing or exactly zero coordinate is how receivers say "no fix". */
export function positionOf(source: {
  lat?: number | null;
  lng?: number | null;
}): LatLng | null {
  const { lat, lng } = source;
  return lat && lng ? { lat, lng } : null;
}
