import { once } from 'node:events';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocketServer } from 'ws';
import { openSocket } from '../../../test/socket';
import { SOCKET_LIMITS, wrapSocket } from './phone-socket';

const CUT_OFF = 1006;
const { authMs, heartbeatMs, frameBytes, framesPerHeartbeat } = SOCKET_LIMITS;

beforeEach(() => {
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
});
afterEach(() => {
  vi.useRealTimers();
});

async function connect() {
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    maxPayload: frameBytes,
  });
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const [[far], phone] = await Promise.all([
    once(server, 'connection'),
    openSocket(`http://127.0.0.1:${server.address().port}`),
  ]);
  const tokens: string[] = [];
  const phoneSocket = wrapSocket(far, token => tokens.push(token));
  async function say(message: object) {
    phone.send(message);
    await once(far, 'message');
  }
  return { phone, far, phoneSocket, tokens, say };
}

it('hangs up when no token comes in time, however much else does', async () => {
  const { phone, say } = await connect();
  vi.advanceTimersByTime(authMs - 1);
  await say({ type: 'ping' });
  vi.advanceTimersByTime(1);
  expect(await phone.closed).toBe(1008);
});

it('takes only the first token', async () => {
  const { tokens, say } = await connect();
  await say({ type: 'auth', token: 'first' });
  await say({ type: 'auth', token: 'second' });
  expect(tokens).toEqual(['first']);
});

it('beats while the phone does, and cuts off after two silent beats', async () => {
  const { phone, say } = await connect();
  await say({ type: 'auth', token: 'first' });
  for (let beat = 0; beat < 2 * framesPerHeartbeat; beat++) {
    vi.advanceTimersByTime(heartbeatMs);
    expect(await phone.nextFrame()).toEqual({ type: 'ping' });
    await say({ type: 'ping' });
  }
  vi.advanceTimersByTime(2 * heartbeatMs);
  expect(await phone.closed).toBe(CUT_OFF);
});

it.each([
  ['text that is not JSON', 'hello', 1008],
  ['an unknown message', '{"type":"subscribe"}', 1008],
  ['a frame past the limit', 'x'.repeat(frameBytes + 1), 1009],
])('closes on %s', async (_, frame, code) => {
  const { phone } = await connect();
  phone.socket.send(frame);
  expect(await phone.closed).toBe(code);
});

it('cuts off a flood', async () => {
  const { phone } = await connect();
  for (let frame = 0; frame <= framesPerHeartbeat; frame++) {
    phone.send({ type: 'ping' });
  }
  expect(await phone.closed).toBe(CUT_OFF);
});

it('cuts off a phone that has stopped reading', async () => {
  const { phone, far, phoneSocket } = await connect();
  phone.socket.pause();
  const bulky = { type: 'ping', padding: 'x'.repeat(100_000) } as const;
  for (let sent = 0; sent < 1000 && far.readyState === far.OPEN; sent++) {
    phoneSocket.send(bulky);
  }
  expect(far.readyState).not.toBe(far.OPEN);
});
