import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const ENTRY = fileURLToPath(new URL('measured-server.ts', import.meta.url));
const HEAP_MB = 160;

/** `fileBlocks` is the size, in `ulimit`'s blocks, past which the system refuses to write to a file. */
export async function startProcess(env: object, fileBlocks = 'unlimited') {
  const child = spawn(
    'sh',
    [
      '-c',
      `ulimit -f ${fileBlocks}; exec "$0" --max-old-space-size=${HEAP_MB} --import tsx "$1"`,
      process.execPath,
      ENTRY,
    ],
    {
      env: { ...process.env, MALLOC_ARENA_MAX: '2', LOG_LEVEL: 'info', ...env },
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    },
  );
  const exited = once(child, 'close').then(([status]) => status);
  const log: string[] = [];
  await new Promise((resolve, reject) => {
    for (const input of [child.stdout!, child.stderr!]) {
      createInterface({ input }).on('line', line => {
        log.push(line);
        if (line.includes('"listening"')) {
          resolve(line);
        }
      });
    }
    exited.then(() => reject(new Error(log.join('\n'))));
  });

  return {
    logged: (text: string) => log.filter(line => line.includes(text)).length,
    /** Returns the exit status. */
    end(signal: 'SIGTERM' | 'SIGKILL') {
      child.kill(signal);
      return exited;
    },
    async peakMemoryMb() {
      child.send('peak');
      const [kilobytes] = await once(child, 'message');
      return Math.round(kilobytes / 1024);
    },
  };
}
