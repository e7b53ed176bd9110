interface Alarm {
  at: number;
  task: () => unknown;
}

/** A `Clock` on which time passes only when a test says so. */
export function createVirtualClock(random = () => 0.5) {
  let now = Date.now();
  const alarms: Alarm[] = [];

  /** Moves to the next task, if it is due by then, and waits for it. */
  async function step(latest = Infinity) {
    if (!alarms[0] || alarms[0].at > latest) {
      return false;
    }
    const { at, task } = alarms.shift()!;
    now = Math.max(now, at);
    await task();
    return true;
  }

  return {
    random,
    step,
    now: () => now,

    after(ms: number, task: () => unknown) {
      const alarm = { at: now + ms, task };
      const place = alarms.findLastIndex(other => other.at <= alarm.at) + 1;
      alarms.splice(place, 0, alarm);
      return () => {
        if (alarms.includes(alarm)) {
          alarms.splice(alarms.indexOf(alarm), 1);
        }
      };
    },

    /** Runs each task that falls due on the way. */
    async advance(ms: number) {
      const end = now + ms;
      while (await step(end)) {}
      now = end;
    },

    /** Runs nothing, as when the app is suspended or the person sets the time. */
    jump(ms: number) {
      now += ms;
    },
  };
}
