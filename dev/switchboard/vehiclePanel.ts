// The state and the switches of one simulated vehicle.

import type { LatLng } from '@kickstand/shared';
import type { Signal } from '../phone/switches';
import type { Walker } from '../phone/walker';
import type { SimulatedModule } from '../vehicle/simulatedModule';
import type { ModuleState } from '../vehicle/state';
import { actions, choice, OFF_OR_ON, type Panel, type Row } from './panel';

export function vehiclePanel(
  title: string,
  module: SimulatedModule,
  walker: Walker,
  signal?: Signal
): Panel {
  const { state } = module;
  return {
    title,
    rows: [
      ...describe(state),
      choice<ModuleState['answering']>(
        'Remote commands',
        state.answering,
        { Obey: 'ok', 'Answer error': 'error', 'Stay silent': 'silent' },
        module.setAnswering
      ),
      choice('Mobile signal', state.hasSignal, OFF_OR_ON, module.setSignal),
      choice('Riding', state.speedKmh > 0, OFF_OR_ON, module.setRiding),
      actions('By hand', {
        Lock: module.lockByHand,
        Shake: module.shake,
        'Carry away': module.carryAway,
      }),
      actions('Battery', {
        Drain: () => module.setBattery(9),
        Charge: () => module.setBattery(100),
      }),
      {
        ...actions('Position', {
          Post: typed => module.postPosition(parsePosition(typed)),
        }),
        placeholder: 'latitude, longitude',
      },
      {
        ...actions('Phone’s distance', {
          '1 m': () => walker.standAt(module, 1),
          '6 m': () => walker.standAt(module, 6),
          '15 m': () => walker.standAt(module, 15),
          'Out of range': () => walker.leave(module),
        }),
        text:
          signal && 'distanceM' in signal
            ? `${signal.distanceM.toFixed(0)} m`
            : 'far',
      },
      actions('Walk', {
        Up: () => walker.walkUp(module),
        Past: () => walker.walkPast(module),
        Away: () => walker.walkAway(module),
      }),
    ],
  };
}

function describe({ position, settings, ...state }: ModuleState): Row[] {
  const readings = [
    state.locked ? 'Locked and armed' : 'Unlocked',
    `${Math.round(state.batteryPct)} %`,
    `${state.odometerKm.toFixed(2)} km`,
    `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`,
  ];
  const setTo = [
    settings.lostMode ? 'Lost' : 'Not lost',
    `${settings.alarmSensitivity} sensitivity`,
    `reports every ${settings.reportIntervalS} s`,
    `key epoch ${settings.keyEpoch}`,
  ];
  return [
    { label: 'State', text: readings.join(' · ') },
    { label: 'Settings', text: setTo.join(' · ') },
    { label: 'Last obeyed', text: state.obeyed.slice(-5).join(', ') || 'None' },
  ];
}

function parsePosition(typed: string): LatLng {
  const [lat, lng, ...more] = typed
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && more.length === 0) {
    return { lat, lng };
  }
  throw new Error('Type a latitude and a longitude, such as 52.085, 5.175');
}
