import { expect } from 'vitest';
import { aUser, aVehicle } from '../../__tests__/support/builders';
import { test } from '../../__tests__/support/test';

test("another person's vehicle is not found", async ({ server }) => {
  const vehicle = await aVehicle(server);

  const answer = await aUser(server).get(vehicle.path);

  expect(answer.status).toBe(404);
});
