// Chooses between the person's vehicles when several are in range.

const CLEARLY_NEARER_DB = 6;

export interface Nearest {
  vehicleId: string;
  since: number;
}

/** Null for a tie. A vehicle with no level is out of range. */
export function findNearest(
  before: Nearest | null,
  vehicles: { vehicleId: string; level: number | null }[],
  now: number
): Nearest | null {
  const [first, second] = vehicles
    .flatMap(({ vehicleId, level }) =>
      level === null ? [] : { vehicleId, level }
    )
    .sort((a, b) => b.level - a.level);

  if (!first) return null;
  if (second && first.level - second.level < CLEARLY_NEARER_DB) return null;
  const { vehicleId } = first;
  return vehicleId === before?.vehicleId ? before : { vehicleId, since: now };
}
