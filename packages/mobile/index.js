// The production entry: the app on the real phone.

import { registerApp } from './registerApp';
import { SERVER_URL } from './src/config/serverUrl';
import { createNativeDevice } from './src/device/native';

registerApp(createNativeDevice(SERVER_URL));
