// Whether the app is on screen. Under a system prompt, which iOS calls
// "inactive", it still is.

import { AppState } from 'react-native';
import type { Lifecycle } from '../lifecycle';

export const lifecycle: Lifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  onChange(listener) {
    let foreground = lifecycle.isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (foreground === lifecycle.isForeground()) return;
      foreground = !foreground;
      listener(foreground);
    });
    return () => subscription.remove();
  },
};
