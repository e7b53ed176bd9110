import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createAdmission, dividePool } from './admission';

const newAdmission = () => createAdmission(dividePool(16));
const callerAt = id => ({ agency: { id } });
const never = () => new Promise(() => {});

function stopTheClock() {
  vi.useFakeTimers({ toFake: ['performance', 'setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
}

async function passTurns(onEach = () => {}) {
  for (let turn = 0; turn < 5; turn++) {
    onEach();
    await setImmediate();
  }
}

it('accepts every waiting connection before it serves the crowd that made them', async () => {
  stopTheClock();
  const admission = newAdmission();
  const servedAfter = [];
  const server = createServer(socket => {
    admission.noteConnection();
    servedAfter.push(admission.giveWay().then(() => servedAfter.length));
    socket.end();
  });
  onTestFinished(() => {
    server.close();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  await Promise.all(
    Array.from({ length: 50 }, () =>
      once(connect(server.address().port, '127.0.0.1').resume(), 'close'),
    ),
  );

  expect(await Promise.all(servedAfter)).toEqual(Array(50).fill(50));
});

it('serves a crowd even if connections never stop coming', async () => {
  stopTheClock();
  const admission = newAdmission();
  const served = vi.fn();
  const connecting = passTurns(admission.noteConnection);
  admission.giveWay().then(served);
  await connecting;
  expect(served).not.toHaveBeenCalled();

  vi.advanceTimersByTime(50);
  await passTurns(admission.noteConnection);
  expect(served).toHaveBeenCalled();
});

it.each(['the check-in ends', 'a moment has passed'])(
  'holds back a page of a full sync until %s',
  async until => {
    stopTheClock();
    const admission = newAdmission();
    let refuse;
    admission
      .aheadOfFullSyncs(() => new Promise((_, reject) => (refuse = reject)))
      .catch(() => {});
    const readPage = vi.fn();
    admission.syncPage(callerAt('a'), readPage);
    await passTurns();
    expect(readPage).not.toHaveBeenCalled();

    if (until === 'the check-in ends') {
      refuse();
    } else {
      vi.advanceTimersByTime(50);
    }
    await passTurns();
    expect(readPage).toHaveBeenCalled();
  },
);

it("reads one agency's changes two at a time, and holds up no other's", async () => {
  stopTheClock();
  const admission = newAdmission();
  const read = vi.fn(never);
  for (let phone = 0; phone < 20; phone++) {
    admission.changes(callerAt('a'), read);
  }

  expect(await admission.changes(callerAt('b'), async () => 'read')).toBe(
    'read',
  );
  expect(read).toHaveBeenCalledTimes(2);
  expect(admission.crowdSize()).toBe(20);
});
