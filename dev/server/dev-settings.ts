import { fileURLToPath } from 'node:url';
import * as z from 'zod';
import {
  readSettings,
  type Settings,
} from '../../server/src/platform/settings';
import { CannotStart } from './cannot-start';

export interface DevSettings {
  server: Settings;
  ports: { api: number; preview: number; signIn: number; reloading: number };
  database: string;
  /** The address of PostgreSQL's own database, from which others are made. */
  adminUrl: string;
  /** Holds the uploaded files and the sample agency's key. */
  folder: string;
}

const NOT_A_PORT = 'must be a port number';
const port = z.coerce
  .number(NOT_A_PORT)
  .int(NOT_A_PORT)
  .min(1, NOT_A_PORT)
  .max(65_532, NOT_A_PORT);

const schema = z.object({
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: 'must be a postgres:// address',
    })
    .default('postgres://localhost'),
  DEV_DATABASE: z
    .string()
    .regex(
      /^[a-z_][a-z\d_]{0,62}$/,
      'must be lower-case letters, digits and underscores',
    )
    .default('callmark_dev'),
  PORT: port.default(4000),
});

export function readDevSettings(environment: NodeJS.ProcessEnv): DevSettings {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const { data, error } = schema.safeParse(given);
  if (error) {
    throw new CannotStart(
      error.issues
        .map(({ path, message }) => `${path.join()} ${message}.`)
        .join(' '),
    );
  }

  const urlOf = (pathname: string): string =>
    Object.assign(new URL(data.DATABASE_URL), { pathname }).href;
  const folder = fileURLToPath(
    new URL(`../.data/${data.DEV_DATABASE}`, import.meta.url),
  );
  return {
    ports: {
      api: data.PORT,
      preview: data.PORT + 1,
      signIn: data.PORT + 2,
      reloading: data.PORT + 3,
    },
    database: data.DEV_DATABASE,
    adminUrl: urlOf('postgres'),
    folder,
    server: readSettings({
      DATABASE_URL: urlOf(data.DEV_DATABASE),
      PORT: String(data.PORT),
      PUBLIC_URL: `http://localhost:${data.PORT}`,
      MEDIA_DIR: `${folder}/media`,
      LOG_LEVEL: given.LOG_LEVEL ?? 'warn',
    }),
  };
}
