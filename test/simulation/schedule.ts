import assert from 'node:assert/strict';
import { endInPocket, endOnScreen } from './ending';
import { checkInvariants } from './invariants';
import { MAX_STEPS, type Memory, possibleActions } from './person';
import { COLLEAGUE, OWNER } from './scenario';
import type { SharedServer } from './shared-server';
import { createStage, type Stage } from './stage';
import type { World } from './world';

const PAUSES_MS = [50, 500, 3000, 20_000];

function oneOf({ dice, tell }: World, choices: Record<string, () => unknown>) {
  const [name, run] = dice.pick(Object.entries(choices));
  tell(name);
  return Promise.resolve(run());
}

async function pickUpPhone(world: World, stage: Stage, memory: Memory) {
  const { dice } = world;
  const { phone, scenario } = stage;
  const { services } = stage.app();
  if (phone.inBackground) {
    phone.moveTo('foreground');
  }
  if (stage.status() === 'signed_out') {
    const lends = memory.acts.length > 0 && dice.chance(0.3);
    stage.signIn(lends ? COLLEAGUE : OWNER);
  } else if (stage.status() === 'locked') {
    await oneOf(world, { unlock: services.unlock.prompt });
  } else if (stage.isOwners()) {
    const { work, errands } = possibleActions(world, scenario, {
      ...memory,
      phone,
      services,
    });
    const { clock } = work;
    await oneOf(
      world,
      dice.pick([{ clock }, work, work, work, errands, errands]),
    );
  } else if (stage.status() === 'signed_in') {
    await oneOf(world, { signOut: services.session.signOut });
  }
}

function causeMishap(world: World, stage: Stage) {
  const { phone, outages } = stage;
  return oneOf(world, {
    toggleSignal: () => phone.setOnline(!phone.online),
    findSignal: () => phone.setOnline(true),
    toggleFullStorage: () => (phone.storageFull = !phone.storageFull),
    databaseOutage: outages.begin,
    backgroundRun: () =>
      stage.runInBackground({ closed: world.dice.chance(0.5) }),
    foreground: () => phone.moveTo('foreground'),
    kill: () => stage.app().kill('by the system'),
  });
}

async function actAsAgency(world: World, stage: Stage) {
  const { phone, scenario, sockets } = stage;
  const before = await scenario.notificationIds();
  // The agency's own call may be refused, say for a cancelled shift.
  await oneOf(world, scenario.events(phone.receivePush)).catch(error => {
    if (error.status !== 409) {
      throw error;
    }
  });
  sockets.sayChanged();
  if (stage.isOwners()) {
    const after = await scenario.notificationIds();
    await sockets.forward(after.filter(id => !before.includes(id)));
  }
}

async function play(world: World, stage: Stage, memory: Memory) {
  const { dice } = world;
  const { phone } = stage;
  await stage.pass(500);
  stage.signIn(OWNER);
  await stage.pass(dice.pick([200, 2000, 2000, 2000]));
  if (stage.isOwners() && dice.chance(0.3)) {
    void stage.app().services.unlock.setEnabled(true);
    await stage.pass(1000);
  }

  // A full phone tries only once, which seldom survives the faults, so it has one try before them.
  phone.storageFull = dice.chance(0.2);
  if (phone.storageFull && stage.isOwners()) {
    const { services } = stage.app();
    const { work } = possibleActions(world, stage.scenario, {
      ...memory,
      phone,
      services,
    });
    oneOf(world, work).catch(stage.shrug);
    await stage.pass(3000);
  }

  world.beginFaults();
  for (let steps = 8 + dice.below(MAX_STEPS - 7); steps > 0; steps--) {
    if (dice.chance(0.6)) {
      pickUpPhone(world, stage, memory).catch(stage.shrug);
    } else {
      await (dice.chance(0.5) ? causeMishap : actAsAgency)(world, stage);
    }
    await stage.pass(1 + dice.below(dice.pick(PAUSES_MS)));
  }

  world.endFaults();
  phone.storageFull = false;
  if (dice.chance(0.25)) {
    await endInPocket(stage);
  } else if (!phone.online) {
    phone.setOnline(true);
  }
  await endOnScreen(stage);
}

/** Runs one seeded sequence of actions and faults. Rejects if an invariant does not hold. */
export async function runSchedule(server: SharedServer, world: World) {
  const stage = await createStage(server, world);
  const { phone, scenario } = stage;
  const memory: Memory = { acts: [], agreed: [] };
  try {
    await play(world, stage, memory);
  } finally {
    stage.app().kill('for good');
    stage.sockets.closeAll();
  }
  assert.deepEqual(stage.wrongAnswers, []);
  return checkInvariants(world, scenario, {
    ...memory,
    phone,
    state: stage.state(),
  });
}
