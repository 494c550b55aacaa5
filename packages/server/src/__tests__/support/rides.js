// Rides as a module reports them, and as their rider reads them.

import { MINUTE_MS } from '../../time';

/** Reports an unlock now, and a lock ten minutes and `km` later. */
export async function ride(server, { module }, km = 2) {
  await module.report({ locked: false, odometerKm: 100 });
  server.clock.skip(10 * MINUTE_MS);
  await module.report({ locked: true, odometerKm: 100 + km });
}

export async function tripsOf(user) {
  return (await user.get('/trips')).body.items;
}
