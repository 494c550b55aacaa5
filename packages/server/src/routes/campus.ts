// The campus, and walking routes across it.

import type { CampusInfo, WalkingRoute } from '@kickstand/shared';
import polyline from '@mapbox/polyline';
import { Router } from 'express';
import { z } from 'zod';
import { MAX_OFF_PATH_M } from '../campus/campus';
import type { Context } from '../context';
import { parseInput } from '../parseInput';
import { Refusal } from '../refusal';

const WALKING_METRES_PER_SECOND = 1.35;

const TWO_NUMBERS = /^[+-]?\d+(\.\d+)?\s*,\s*[+-]?\d+(\.\d+)?$/;

const position = z
  .string('Give latitude,longitude in degrees, such as 42.05,-101.35')
  .trim()
  .regex(TWO_NUMBERS)
  .transform(text => text.split(',').map(Number))
  .transform(([lat, lng]) => ({ lat, lng }))
  .refine(
    ({ lat }) => Math.abs(lat) <= 90,
    'Latitude comes first, and must be between -90 and 90'
  )
  .refine(
    ({ lng }) => Math.abs(lng) <= 180,
    'Longitude must be between -180 and 180'
  );

const routeQuery = z.object({ from: position, to: position });

export function campusRoutes({ campus, settings }: Context): Router {
  const router = Router();

  router.get('/campus', (_req, res) => {
    const batterySwapUrl = settings.batterySwapUrl ?? null;
    res.json({
      ...campus.info,
      center: campus.center,
      batterySwapUrl,
    } satisfies CampusInfo);
  });

  router.get('/route', (req, res) => {
    const { from, to } = parseInput(routeQuery, req.query);
    const walk = campus.findWalk(from, to);
    if (!walk) {
      throw new Refusal(
        422,
        'off_the_map',
        `Both ends must be within ${MAX_OFF_PATH_M} m of a campus path`
      );
    }
    res.json({
      polyline: polyline.encode(walk.points.map(({ lat, lng }) => [lat, lng])),
      lengthM: Math.round(walk.lengthM),
      durationS: Math.round(walk.lengthM / WALKING_METRES_PER_SECOND),
    } satisfies WalkingRoute);
  });

  return router;
}
