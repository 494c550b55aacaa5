// Starts the app on a device. The runtime starts at once, as the system may
// launch the app in the background and never mount a screen.

import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { SERVER_URL } from './src/config/serverUrl';
import type { Device } from './src/device';
import { createRuntime } from './src/runtime';

export function registerApp(device: Device): void {
  const runtime = createRuntime(device, SERVER_URL);
  const Root = () => <App runtime={runtime} />;
  AppRegistry.registerComponent(name, () => Root);
}
