import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

type State = 'up' | 'cut' | 'silent';

/**
 * The network between a server and its database. Once `cut`, both ends of each
 * connection hear of it. Once `silent`, neither ever does, as after a failover.
 */
export async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const ends = new Set<Socket>();
  const silenced = new Set<Socket>();
  let state: State = 'up';
  let trap: { text?: string; sprung: () => void } | undefined;

  function pass(from: Socket, to: Socket) {
    ends.add(from);
    from
      .on('data', data => {
        if (trap?.text && data.includes(trap.text)) {
          from.destroy();
          trap.sprung();
        } else if (!silenced.has(from)) {
          to.write(data);
        }
      })
      .on('error', () => {})
      .on('close', () => silenced.has(from) || to.end());
  }

  function become(next: State) {
    state = next;
    if (next !== 'up') {
      ends.forEach(end => (next === 'cut' ? end.destroy() : silenced.add(end)));
    }
  }

  const relay = createServer({ noDelay: true }, near => {
    const far = connect({ ...target, noDelay: true });
    pass(near, far);
    pass(far, near);
    become(state);
  }).listen(0, '127.0.0.1');
  await once(relay.unref(), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  return {
    url: url.href,
    become,
    /** Cuts each connection in place of carrying this text. Resolves at the first. */
    cutAt: (text?: string) =>
      new Promise<void>(sprung => (trap = { text, sprung })),
  };
}
