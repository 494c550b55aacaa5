// The preview's entry point: it hands the app a stand-in phone. What the app
// stores goes to localStorage, so a reload is an app restart.

import { systemClock as clock } from '@kickstand/shared';
import { createRoot } from 'react-dom/client';
import { App } from '../../packages/mobile/App';
import type { Device } from '../../packages/mobile/src/device';
import { createStreamPush } from '../../packages/mobile/src/device/native/streamPush';
import { createRuntime } from '../../packages/mobile/src/runtime';
import { createNetwork } from '../phone/network';
import { signer } from '../phone/signer';
import { createStores } from '../phone/stores';
import { createSystem } from '../phone/system';
import { createTray } from '../phone/tray';
import { joinAir } from '../switchboard/joinAir';
import { showBanners } from './banners';
import { dialogs } from './dialogs';
import { GradientView } from './GradientView';
import { createPreviewMap } from './map/createPreviewMap';
import { TimePicker } from './TimePicker';

type CampusGeoJson = Parameters<typeof createPreviewMap>[0];

const serverUrl = `${location.origin}/api`;
const switchboardUrl = `${location.origin}/switchboard`;
const [appHolder, bannerHolder] = document.querySelectorAll('#app, #banners');

const { switches, radio, joined } = joinAir(switchboardUrl);
const campus = await fetch(`${switchboardUrl}/campus`);
await joined;

const tray = createTray(switches);
const { showLink } = showBanners(bannerHolder, tray);
const { keychain, storage } = createStores(localStorage);
const network = createNetwork(switches, url => new WebSocket(url));

const device: Device = {
  ...createSystem(switches, showLink).services,
  platform: 'android',
  clock,
  dialogs,
  keychain,
  network,
  notifier: tray.notifier,
  push: createStreamPush({ serverUrl, network, keychain, signer, clock }),
  radio,
  signer,
  storage,
  GradientView,
  TimePicker,
  MapView: createPreviewMap((await campus.json()) as CampusGeoJson),
};

createRoot(appHolder).render(
  <App runtime={createRuntime(device, serverUrl)} />
);
