import { screen } from '@testing-library/react-native';
import { openApp, tap } from '../../../__tests__/support/phone';
import { aServer, aVehicle } from '../../../__tests__/support/world';

const SWAP_URL = 'weixin://dl/business/?t=example';

let server;
let vehicle;
beforeEach(async () => {
  server = await aServer({ settings: { batterySwapUrl: SWAP_URL } });
  vehicle = await aVehicle(server);
});

test("it opens the operator's mini-program", async () => {
  const phone = await openApp(vehicle);
  await tap('Battery swap');

  await tap('Open the mini-program');

  expect(phone.openedLinks).toEqual([SWAP_URL]);
});

test('acceptance check 12: without the host app, the install message shows', async () => {
  await openApp(vehicle, { swapAppInstalled: false });

  await tap('Battery swap');

  expect(
    screen.getByText('Install the required app to swap batteries')
  ).toBeOnTheScreen();
});

test('with no link set, it says that swapping is not offered', async () => {
  await openApp(await aVehicle(await aServer()));

  await tap('Battery swap');

  expect(
    screen.getByText('Battery swapping is not offered here')
  ).toBeOnTheScreen();
});
