// The seeded vehicles and the phone, placed on the server's campus.

import { moveBy } from '@kickstand/shared';
import type { Context } from '../packages/server/src/context';
import { findVehicleByDevice } from '../packages/server/src/db/vehicles';
import type { Message } from '../packages/server/src/senders/senders';
import { createPhoneSwitches } from './phone/switches';
import { createWalker } from './phone/walker';
import { MODULES, WELCOME } from './seed/cast';
import { seed } from './seed/seed';
import type { Panel } from './switchboard/panel';
import { phonePanel } from './switchboard/phonePanel';
import { vehiclePanel } from './switchboard/vehiclePanel';
import { startSimulatedModule } from './vehicle/simulatedModule';
import { findSpots } from './vehicle/spots';

export async function startWorld(
  ctx: Context,
  serverUrl: string,
  outbox: Message[]
) {
  const { db, clock, campus } = ctx;
  const readings = db.transaction(() => seed(ctx));
  const start = (name: keyof typeof MODULES) =>
    startSimulatedModule({
      factory: MODULES[name],
      readings: readings[name],
      serverUrl,
      clock,
      campus,
    });
  const modules = {
    shared: await start('shared'),
    spare: await start('spare'),
    unbound: await start('unbound'),
  };

  const [acrossCampus] = findSpots(campus);
  const places = {
    'Across campus': acrossCampus,
    'At the rack': campus.center,
  };
  const switches = createPhoneSwitches({ position: acrossCampus });
  const walker = createWalker(switches, clock);

  // A walk within Bluetooth range moves the phone on the map too.
  for (const { btMac, state } of Object.values(modules)) {
    switches.watch(
      phone => phone.signals[btMac],
      signal => {
        if (!signal || !('distanceM' in signal)) return;
        switches.set({
          position: moveBy(state.position, -signal.distanceM, 0),
        });
      }
    );
  }

  const panels = (): Panel[] => [
    signInPanel(outbox.at(-1)),
    ...Object.values(modules).map(module => {
      const vehicle = findVehicleByDevice(db, module.factory.deviceId);
      const title = vehicle?.nickname ?? 'Unbound vehicle';
      const signal = switches.get().signals[module.btMac];
      return vehiclePanel(title, module, walker, signal);
    }),
    phonePanel(switches, places),
  ];

  async function stop() {
    walker.stopWalking();
    await Promise.all(Object.values(modules).map(module => module.stop()));
  }

  return { modules, phone: { switches, ...walker }, panels, stop };
}

function signInPanel(latest?: Message): Panel {
  const facts = {
    ...WELCOME,
    'Last SMS or e-mail': latest
      ? `To ${latest.to}: ${latest.text}`
      : 'None yet. Sign-in codes show here.',
  };
  const rows = Object.entries(facts).map(([label, text]) => ({ label, text }));
  return { title: 'Signing in', rows };
}
