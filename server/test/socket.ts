import { on, once } from 'node:events';
import { REALTIME, serverMessageSchema } from '@callmark/contract';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** An open socket that has said nothing yet. It ends with the test. */
export async function openSocket(url: string) {
  const socket = new WebSocket(`${url}${REALTIME.path}`);
  onTestFinished(() => socket.terminate());
  const frames = on(socket, 'message', { close: ['close'] });
  const closed = new Promise<number>(resolve => socket.on('close', resolve));
  const heard: string[] = [];
  socket.on('message', frame => heard.push(JSON.parse(String(frame)).type));
  await once(socket, 'open');

  async function nextFrame() {
    const { value } = await frames.next();
    return value && serverMessageSchema.parse(JSON.parse(value[0]));
  }

  /** The next `ready` or event, or undefined once closed. */
  async function next(): ReturnType<typeof nextFrame> {
    const message = await nextFrame();
    return ['ping', 'changed'].includes(message?.type) ? next() : message;
  }

  const send = (message: object) => socket.send(JSON.stringify(message));
  const changes = () => heard.filter(type => type === 'changed').length;
  return { socket, closed, send, next, nextFrame, changes };
}

export async function connectPhone({
  url,
  token,
}: {
  url: string;
  token?: string;
}) {
  const phone = await openSocket(url);
  phone.send({ type: 'auth', token });
  expect(await phone.next()).toEqual({ type: 'ready' });
  return phone;
}
