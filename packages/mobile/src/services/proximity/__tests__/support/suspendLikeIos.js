// Holds back a background app's timers, as iOS does, except for 10 s after a
// launch, leaving the screen or a Bluetooth event.

const WAKE_MS = 10_000;

/** Takes effect at the app's next start. */
export function suspendLikeIos(phone) {
  const { device, switches, startHeadless } = phone;
  const { clock, radio } = device;
  const overdue = new Set();
  let awakeUntil = 0;

  function wake() {
    awakeUntil = clock.now() + WAKE_MS;
    for (const timer of overdue) {
      overdue.delete(timer);
      timer.task();
    }
  }

  function after(delayMs, task) {
    const timer = { task };
    const cancel = clock.after(delayMs, () => {
      if (switches.get().foreground || clock.now() < awakeUntil) task();
      else overdue.add(timer);
    });
    return () => {
      cancel();
      overdue.delete(timer);
    };
  }

  device.clock = { ...clock, after };
  device.radio = {
    ...radio,
    connect: (...target) => radio.connect(...target).finally(wake),
  };
  phone.startHeadless = () => {
    wake();
    return startHeadless();
  };
  switches.watch(({ foreground }) => foreground, wake);
  radio.onStateChange(wake);
}
