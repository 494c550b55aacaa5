// One Android foreground service for all jobs. Its notification says which
// are running.

import { Platform } from 'react-native';
import notifee, {
  AndroidForegroundServiceType as ServiceType,
} from 'react-native-notify-kit';
import { i18n } from '../../i18n';
import type { Background, BackgroundJob } from '../background';
import type { Lifecycle } from '../lifecycle';
import { onChannel } from './channels';
import { scanNeedsLocation } from './permissions';

export function createBackground(lifecycle: Lifecycle): Background {
  if (Platform.OS !== 'android') return { hold: () => () => {} };

  const holds = new Set<{ job: BackgroundJob }>();
  let running = false;
  let endTask = () => {};
  let updates = Promise.resolve();

  // Off screen, JavaScript's timers fire only while a headless task is open.
  notifee.registerForegroundService(
    () => new Promise(resolve => (endTask = resolve))
  );

  async function matchHolds() {
    const jobs = new Set([...holds].map(hold => hold.job));
    if (jobs.size > 0) {
      await runService([...jobs]);
      running = true;
    } else if (running) {
      running = false;
      endTask();
      await notifee.stopForegroundService();
    }
  }

  // Android may refuse a start from the background. The next return to the
  // screen tries again.
  function update() {
    updates = updates.then(matchHolds).catch(console.warn);
  }
  lifecycle.onChange(foreground => foreground && update());

  return {
    hold(job) {
      const hold = { job };
      holds.add(hold);
      update();
      return () => {
        holds.delete(hold);
        update();
      };
    },
  };
}

async function runService(jobs: BackgroundJob[]) {
  const types = [ServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE];
  // This type lets a scan go on under "while using the app".
  if (scanNeedsLocation()) {
    types.push(ServiceType.FOREGROUND_SERVICE_TYPE_LOCATION);
  }
  await notifee.displayNotification({
    id: 'background',
    title: i18n.t(`system.background.${jobs.length > 1 ? 'both' : jobs[0]}`),
    android: {
      ...(await onChannel('background')),
      asForegroundService: true,
      foregroundServiceTypes: types,
    },
  });
}
