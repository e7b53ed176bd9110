import { createVirtualClock } from '../virtual-clock';
import { createDice } from './dice';

const NO_FAULTS = {
  drop: 0,
  delay: 0,
  repeat: 0,
  meddle: 0,
  failWrite: 0,
  failRead: 0,
  kill: 0,
  cutCommit: 0,
};

/** What one schedule's parts share. Everything that happens is a task on its clock. */
export function createWorld(seed: number) {
  const dice = createDice(seed);
  const clock = createVirtualClock(dice.random);
  const began = clock.now();
  const story: string[] = [];
  const tell = (event: string) =>
    story.push(`${clock.now() - began} ms: ${event}`);

  /** How likely each fault is, each time that it could happen. */
  const odds = { ...NO_FAULTS };
  const weather = {
    drop: dice.pick([0, 0.1, 0.3]),
    delay: dice.pick([0, 0.1, 0.3]),
    repeat: dice.pick([0, 0.1, 0.3]),
    meddle: dice.pick([0, 0.05, 0.3]),
    failWrite: dice.pick([0, 0.1, 0.3]),
    failRead: dice.pick([0, 0, 0.1]),
    kill: dice.pick([0, 0.01, 0.03]),
    cutCommit: dice.pick([0, 0, 0.3]),
  };

  return {
    dice,
    clock,
    odds,
    story,
    tell,
    beginFaults() {
      tell(`the faults begin: ${JSON.stringify(weather)}`);
      Object.assign(odds, weather);
    },
    endFaults() {
      tell('the faults end');
      Object.assign(odds, NO_FAULTS);
    },
  };
}

export type World = ReturnType<typeof createWorld>;

export class InjectedFault extends Error {}
