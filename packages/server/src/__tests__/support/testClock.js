// A clock that stands still until a test moves it.

export function createTestClock(start = Date.parse('2026-03-10T12:00:00Z')) {
  let now = start;
  const timers = new Set();

  function nextDue(until) {
    const due = [...timers].filter(timer => timer.at <= until);
    return due.sort((a, b) => a.at - b.at)[0];
  }

  function runUntil(until) {
    for (let timer = nextDue(until); timer; timer = nextDue(until)) {
      timers.delete(timer);
      now = Math.max(now, timer.at);
      timer.task();
    }
    now = until;
  }

  return {
    now: () => now,

    after(delayMs, task) {
      const timer = { at: now + delayMs, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    /** Jumps ahead. Each overdue timer then fires once, as after a sleep. */
    skip(ms) {
      now += ms;
      runUntil(now);
    },

    /** Lives through the time, firing each timer at its own moment. */
    advance(ms) {
      runUntil(now + ms);
    },
  };
}
