// The app's entry point for a simulator, which has no Bluetooth: the native
// device, with a radio that hears the simulated vehicles.

import { registerApp } from '../../packages/mobile/registerApp';
import { SERVER_URL } from '../../packages/mobile/src/config/serverUrl';
import { createNativeDevice } from '../../packages/mobile/src/device/native';
import { PORTS } from '../ports';
import { joinAir } from '../switchboard/joinAir';

const { radio } = joinAir(SERVER_URL.replace(/(:\d+)?$/, `:${PORTS.switches}`));

registerApp({ ...createNativeDevice(SERVER_URL), radio });
