// A whole stand-in phone for tests: the device to hand the app, and beside it
// what a test turns and looks at.

import type { Clock } from '@kickstand/shared';
import { WebSocket as NodeWebSocket } from 'ws';
import type { Device } from '../../packages/mobile/src/device';
import type { Question } from '../../packages/mobile/src/device/dialogs';
import { createFakePush } from '../FakePush';
import type { RadioFaults } from './connection';
import { createNetwork } from './network';
import type { Peripheral } from './peripheral';
import { createStandInRadio } from './radio';
import { signer } from './signer';
import { createStores } from './stores';
import { createPhoneSwitches, type PhoneState } from './switches';
import { createSystem } from './system';
import { createTray } from './tray';
import { createWalker } from './walker';

interface StandInSetup extends Partial<PhoneState> {
  clock: Clock;
  /** Each is out of range until `standAt`, `hearAt` or a walk brings it in. */
  modules?: Peripheral[];
  platform?: Device['platform'];
}

export function createStandInDevice({
  clock,
  modules = [],
  platform = 'android',
  ...initial
}: StandInSetup) {
  const switches = createPhoneSwitches(initial);
  const faults: RadioFaults = {};
  const peripherals = () => modules;
  const radio = createStandInRadio({ clock, switches, peripherals, faults });
  const openedLinks: string[] = [];
  const system = createSystem(switches, url => void openedLinks.push(url));
  const tray = createTray(switches);
  const push = createFakePush();
  const disk = {};
  const dialogs = { asked: [] as Question[], answer: true };

  const device: Omit<Device, 'GradientView' | 'MapView' | 'TimePicker'> = {
    ...system.services,
    ...createStores(disk),
    platform,
    clock,
    push,
    radio,
    signer,
    notifier: tray.notifier,
    network: createNetwork(
      switches,
      url => new NodeWebSocket(url) as unknown as WebSocket
    ),
    dialogs: {
      confirm(question) {
        dialogs.asked.push(question);
        return Promise.resolve(dialogs.answer);
      },
    },
  };

  return {
    /** To restart the app, hand this to a new runtime: what it stored stays. */
    device,
    switches,
    ...createWalker(switches, clock),
    /** A module pushed here later is heard too. */
    modules,
    radio,
    faults,
    push,
    /** All that the keychain and storage hold. */
    disk,
    /** The questions `asked`, and the `answer` that each gets. */
    dialogs,
    notifications: tray.notifications,
    tapNotification: tray.tap,
    /** Opening Settings shows here as `SETTINGS_LINK`. */
    openedLinks,
    heldJobs: system.heldJobs,
    askedPermissions: system.askedPermissions,
  };
}
