// The switches of the stand-in phone.

import type { LatLng } from '@kickstand/shared';
import type { PhoneState, PhoneSwitches } from '../phone/switches';
import { choice, OFF_OR_ON, type Panel } from './panel';

const PERMISSION = {
  Granted: 'granted',
  Denied: 'denied',
  Blocked: 'blocked',
} as const;

export function phonePanel(
  switches: PhoneSwitches,
  places: Record<string, LatLng>
): Panel {
  const row = <Name extends keyof PhoneState>(
    label: string,
    name: Name,
    options: Record<string, PhoneState[Name]>
  ) =>
    choice(label, switches.get()[name], options, value =>
      switches.set({ [name]: value })
    );

  return {
    title: 'Phone',
    rows: [
      row('Airplane mode', 'airplaneMode', OFF_OR_ON),
      row('Bluetooth', 'radioOn', OFF_OR_ON),
      row('App on screen', 'foreground', OFF_OR_ON),
      row('Swap app', 'swapAppInstalled', { Missing: false, Installed: true }),
      row('Position', 'position', { ...places, 'No fix': null }),
      row('Bluetooth permission', 'bluetoothPermission', PERMISSION),
      row('… answer when asked', 'bluetoothAnswer', PERMISSION),
      row('Location permission', 'locationPermission', PERMISSION),
      row('… answer when asked', 'locationAnswer', PERMISSION),
      row('Notifications', 'notificationsPermission', PERMISSION),
      row('… answer when asked', 'notificationsAnswer', PERMISSION),
    ],
  };
}
