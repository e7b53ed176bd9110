import { once } from 'node:events';
import { createServer } from 'node:net';
import { CannotStart } from './cannot-start';

export async function requireFreePort(port: number): Promise<void> {
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch {
    throw new CannotStart(
      `Port ${port} is taken: stop what is using it, or set PORT to another.`,
    );
  }
  await once(probe.close(), 'close');
}
