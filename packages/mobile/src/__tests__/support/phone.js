// A stand-in phone with the real app on it.

import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';
import { createStandInDevice } from '../../../../../dev/phone/standInDevice';
import { App } from '../../../App';
import { createRuntime } from '../../runtime';
import { api } from '../../services/api/base';
import { beginSession } from '../../services/session';
import { TestMap } from './TestMap';
import { settle, stopAfterTest, trackRequest } from './world';

const TimePicker = ({ label, time, onChange }) => (
  <TextInput aria-label={label} value={time} onChangeText={onChange} />
);

/** `setup` is that of `createStandInDevice`. The app is not yet running. */
export function aPhone(server, setup) {
  const standIn = createStandInDevice({ clock: server.clock, ...setup });
  const { network } = standIn.device;
  const stores = [];
  let view;

  const phone = {
    ...standIn,
    device: {
      ...standIn.device,
      network: { ...network, fetch },
      GradientView: View,
      MapView: TestMap,
      TimePicker,
    },
    runtime: null,
    /** Such as "GET /vehicles". */
    requests: [],
    /** A test may replace this, to lose a request or its answer. */
    carry: (request, send) => send(request),

    /** Starts the process with no screen, as the system does. */
    startHeadless: () =>
      settle(() => {
        phone.runtime = createRuntime(phone.device, server.url);
        stores.push(phone.runtime.store);
      }),
    async open() {
      if (!phone.runtime) await phone.startHeadless();
      view = render(<App runtime={phone.runtime} />);
      await settle();
    },
    /** Ends the process. What it stored stays. */
    kill() {
      view?.unmount();
      phone.runtime?.stop();
      view = phone.runtime = null;
    },
    async restart() {
      phone.kill();
      await phone.open();
    },
    set: switches => settle(() => standIn.switches.set(switches)),
  };

  function fetch(request) {
    const path = request.url.slice(server.url.length);
    const answer = phone.carry(request, network.fetch);
    phone.requests.push(`${request.method} ${path}`);
    // A request that waits for a vehicle may take any time.
    if (!path.endsWith('wait=true'))
      trackRequest(answer.then(response => response.clone().text()));
    return answer;
  }

  stopAfterTest(async () => {
    phone.runtime?.stop();
    // Each request that stopping aborts then starts a minute's cache timer.
    await new Promise(setImmediate);
    for (const store of stores) store.dispatch(api.util.resetApiState());
  });
  return phone;
}

/** A phone on which someone is signed in, running with no screen. */
export async function aSignedInPhone(server, { token, user }, setup) {
  const phone = aPhone(server, setup);
  await phone.startHeadless();
  await settle(() => beginSession(phone.runtime, { token, user }));
  return phone;
}

/** Opens Home on the owner's phone, or that of `as`. */
export async function openApp(
  { server, owner, module },
  { as = owner, ...setup } = {}
) {
  const phone = await aSignedInPhone(server, as, {
    modules: [module],
    ...setup,
  });
  await phone.open();
  return phone;
}

export async function openMe(vehicle, setup) {
  const phone = await openApp(vehicle, setup);
  await tap(/^Me, tab/);
  return phone;
}

export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await settle(() => fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await settle(() => fireEvent.changeText(field, text));
}

export async function toggle(name, on) {
  const control = await screen.findByRole('switch', { name });
  await settle(() => fireEvent(control, 'valueChange', on));
}

/** Null when there is none on screen. */
export const button = name => screen.queryByRole('button', { name });

/** What the map on top has been told to draw. */
export const map = () => screen.getByTestId('map').props;

/** Everything that the phone has stored, as one text to search. */
export const everythingOn = phone => JSON.stringify(phone.disk);
