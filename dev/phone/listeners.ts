// A set of listeners, in the shape that the device interfaces use.

import type { Cancel } from '@kickstand/shared';

export function createListeners<Value = void, Result = void>() {
  const listeners = new Set<(value: Value) => Result>();
  return {
    add: (listener: (value: Value) => Result): Cancel => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Returns each listener's answer. */
    emit: (value: Value) => [...listeners].map(listener => listener(value)),
  };
}
