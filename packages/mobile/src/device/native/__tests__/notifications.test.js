// Android's notifications and foreground service, with the test playing the
// notification library.

import notifee, { EventType } from 'react-native-notify-kit';
import { createBackground } from '../background';
import { createNotifier } from '../notifier';

jest.mock('react-native', () => ({ Platform: { OS: 'android', Version: 35 } }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock')
);
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock')
);

const settle = () => new Promise(setImmediate);
const shown = () => notifee.displayNotification.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

describe('the foreground service', () => {
  function setUp() {
    const lifecycle = { onChange: jest.fn() };
    const background = createBackground(lifecycle);
    const [setForeground] = lifecycle.onChange.mock.lastCall;
    return { background, setForeground };
  }

  test('goes on for the job that is still held', async () => {
    const { background } = setUp();
    const release = background.hold('proximity');
    background.hold('alerts');
    await settle();

    release();
    await settle();

    expect(shown().title).toBe('Watching for alerts');
    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  });

  test('ends with the last job, and so does its headless task', async () => {
    const release = setUp().background.hold('alerts');
    await settle();
    const [startTask] = notifee.registerForegroundService.mock.lastCall;
    const task = startTask();

    release();
    await task;

    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });

  test('refused in the background, starts when the app is opened', async () => {
    const { background, setForeground } = setUp();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    notifee.displayNotification.mockRejectedValueOnce(new Error('Not allowed'));
    background.hold('alerts');
    await settle();

    setForeground(true);
    await settle();

    expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
  });
});

describe('a notification', () => {
  test('tapped before anyone listens is passed on, once', async () => {
    const notifier = createNotifier();
    const [onEvent] = notifee.onBackgroundEvent.mock.lastCall;
    const data = { alertId: 'a1' };
    await onEvent({
      type: EventType.PRESS,
      detail: { notification: { data } },
    });

    const opened = [];
    notifier.onOpen(tap => opened.push(tap));
    notifier.onOpen(tap => opened.push(tap));

    expect(opened).toEqual([data]);
  });

  test('shows a nickname that looks like HTML as it was typed', async () => {
    await createNotifier().show({
      id: 'a1',
      channel: 'theft',
      title: '<b>Zippy',
      body: 'Left R&D',
      data: {},
    });

    expect(shown()).toMatchObject({
      title: '&lt;b>Zippy',
      body: 'Left R&amp;D',
    });
  });
});
