// The small services of a phone's operating system. They follow the switches,
// and note what the app asked of them.

import type { Device } from '../../packages/mobile/src/device';
import type { BackgroundJob } from '../../packages/mobile/src/device/background';
import type { Permission } from '../../packages/mobile/src/device/permissions';
import type { PhoneState, PhoneSwitches } from './switches';

type Services = Pick<
  Device,
  'background' | 'lifecycle' | 'links' | 'location' | 'permissions'
>;

export const SETTINGS_LINK = 'app-settings:';

export function createSystem(
  switches: PhoneSwitches,
  openLink: (url: string) => void
) {
  const heldJobs: BackgroundJob[] = [];
  const askedPermissions: Permission[] = [];
  const check = (permission: Permission) =>
    Promise.resolve(switches.get()[`${permission}Permission`]);

  const services: Services = {
    background: {
      hold(job) {
        let held = true;
        heldJobs.push(job);
        return () => {
          if (held) heldJobs.splice(heldJobs.indexOf(job), 1);
          held = false;
        };
      },
    },

    lifecycle: {
      isForeground: () => switches.get().foreground,
      onChange: listener => switches.watch(phone => phone.foreground, listener),
    },

    links: {
      canOpen: () => Promise.resolve(switches.get().swapAppInstalled),
      open: url => Promise.resolve(openLink(url)),
    },

    location: {
      watch(onFix, onProblem) {
        const tell = (fix: ReturnType<typeof fixOrProblem>) =>
          typeof fix === 'string' ? onProblem(fix) : onFix(fix);
        tell(fixOrProblem(switches.get()));
        return switches.watch(fixOrProblem, tell);
      },
    },

    permissions: {
      check,
      async request(permission) {
        if ((await check(permission)) === 'denied') {
          askedPermissions.push(permission);
          const answer = switches.get()[`${permission}Answer`];
          switches.set({ [`${permission}Permission`]: answer });
        }
        return check(permission);
      },
      openSettings: () => Promise.resolve(openLink(SETTINGS_LINK)),
    },
  };

  return { services, heldJobs, askedPermissions };
}

function fixOrProblem({ locationPermission, position }: PhoneState) {
  return locationPermission === 'granted' ? (position ?? 'noFix') : 'denied';
}
