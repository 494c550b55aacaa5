// The walk from the phone to the vehicle, planned again as either one moves.

import { haversineM, ROUTE_MIN_DISTANCE_M } from '@kickstand/shared';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import {
  useGetWalkQuery,
  type RouteEnds,
  type Walk,
} from '../../services/api/campus';

/** More than GPS jitter, and less than a wrong turn. */
const REPLAN_AFTER_M = 20;

export type WalkState = Walk | 'close' | 'planning' | 'noRoute';

export function useWalk(ends: RouteEnds | null): WalkState | null {
  const [planned, setPlanned] = useState(ends);
  if (ends && (!planned || hasMoved(planned, ends))) setPlanned(ends);

  const far =
    ends !== null && haversineM(ends.from, ends.to) > ROUTE_MIN_DISTANCE_M;
  // `data` keeps the last route on the map while the next is planned.
  const { data, isError } = useGetWalkQuery(
    far && planned ? planned : skipToken
  );

  if (!ends) return null;
  if (!far) return 'close';
  return isError ? 'noRoute' : (data ?? 'planning');
}

function hasMoved(before: RouteEnds, now: RouteEnds): boolean {
  return (
    haversineM(before.from, now.from) > REPLAN_AFTER_M ||
    haversineM(before.to, now.to) > REPLAN_AFTER_M
  );
}
