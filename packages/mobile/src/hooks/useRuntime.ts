// Gives screens the running services and the device.

import { createContext, useContext } from 'react';
import type { Device } from '../device';
import type { Runtime } from '../runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be used inside <App>');
  return runtime;
}

export function useDevice(): Device {
  return useRuntime().device;
}
