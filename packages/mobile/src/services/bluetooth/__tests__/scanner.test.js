import { createStandInDevice } from '../../../../../../dev/phone/standInDevice';
import { createTestClock } from '../../../../../server/src/__tests__/support/testClock';
import { createStore } from '../../../store';
import { createScanner } from '../scanner';

function aScanner() {
  const clock = createTestClock();
  const phone = createStandInDevice({ clock });
  const scanner = createScanner({
    device: phone.device,
    store: createStore({}),
  });

  async function passSeconds(seconds) {
    for (let passed = 0; passed < seconds; passed += 1) {
      await new Promise(setImmediate);
      clock.advance(1000);
    }
    await new Promise(setImmediate);
  }

  return { ...phone, listen: () => scanner.listen(() => {}), passSeconds };
}

test('two listeners share one scan', async () => {
  const { listen, radio, passSeconds } = aScanner();

  listen();
  listen();
  await passSeconds(10);

  expect(radio.scanStarts).toHaveLength(1);
});

test('the radio rests once nobody listens', async () => {
  const { listen, radio, passSeconds } = aScanner();
  const stopListening = listen();
  await passSeconds(10);

  stopListening();
  await passSeconds(1);

  expect(radio.isScanning()).toBe(false);
});

test('the scan comes back after Bluetooth is switched off and on', async () => {
  const { listen, radio, switches, passSeconds } = aScanner();
  listen();
  await passSeconds(1);
  switches.set({ radioOn: false });
  await passSeconds(60);

  switches.set({ radioOn: true });
  await passSeconds(1);

  expect(radio.isScanning()).toBe(true);
});

test('no more than five scans start in 30 seconds', async () => {
  const { listen, radio, switches, passSeconds } = aScanner();
  listen();

  for (let second = 0; second < 30; second += 1) {
    switches.set({ radioOn: second % 2 === 0 });
    await passSeconds(1);
  }

  expect(radio.scanStarts).toHaveLength(5);
});

test('a long scan is renewed before Android weakens it', async () => {
  const { listen, radio, passSeconds } = aScanner();

  listen();
  await passSeconds(299);

  expect(radio.scanStarts).toHaveLength(2);
});
