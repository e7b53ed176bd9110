import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const output = (program: string, ...args: string[]) =>
  execFileSync(program, args, { encoding: 'utf8' }).trim();

/** A folder in which to run PostgreSQL's and PgBouncer's programs. They refuse to run as root. */
export async function createProgramFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'callmark-postgres-'));
  const user = process.getuid?.() === 0 && {
    uid: Number(output('id', '-u', 'nobody')),
    gid: Number(output('id', '-g', 'nobody')),
  };
  if (user) {
    await chown(folder, user.uid, user.gid);
  }
  // Debian keeps both off an ordinary user's path.
  const path = [output('pg_config', '--bindir'), process.env.PATH, '/usr/sbin'];
  const options = {
    ...user,
    cwd: folder,
    env: { PATH: path.join(delimiter), LC_ALL: 'C' },
  };
  return {
    folder,
    options,
    shell: (command: string) =>
      promisify(execFile)('sh', ['-c', command], options),
  };
}
