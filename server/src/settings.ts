import { resolve } from 'node:path';
import * as z from 'zod';

function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/.test(host);
}

function isSecure(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || isLoopback(hostname);
}

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      abort: true,
      error: 'must be the address at which phones reach this server',
    })
    .refine(isSecure, 'must be https unless it is loopback')
    .transform(address => address.replace(/\/+$/, '')),
  MEDIA_DIR: z.string('is required').transform(path => resolve(path)),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65_535)
    .default(4000),
  LOG_LEVEL: z
    .enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'])
    .default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

export class SettingsError extends Error {}

/** An empty variable counts as unset. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.error) {
    throw new SettingsError(
      result.error.issues
        .map(issue => `${issue.path.join()}: ${issue.message}`)
        .join('\n'),
    );
  }
  return result.data;
}
