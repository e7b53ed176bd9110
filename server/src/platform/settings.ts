import { BlockList, isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import * as z from 'zod';

export function isLoopback(host: string): boolean {
  return /^(localhost|(::ffff:)?127(\.\d{1,3}){3}|\[?::1\]?)$/.test(host);
}

function isSecure(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || isLoopback(hostname);
}

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error:
    "must be true, or the proxies' addresses or subnets separated by commas",
});

function proxiesNamedBy(setting: string): string[] {
  if (/^(true|1)$/i.test(setting)) {
    return ['0.0.0.0/0', '::/0'];
  }
  return /^(false|0)$/i.test(setting)
    ? []
    : setting
        .replace('loopback', '127.0.0.1')
        .trim()
        .split(/\s*,\s*/);
}

function addressList(proxies: string[]): BlockList | undefined {
  const list = new BlockList();
  for (const proxy of proxies) {
    const [address = '', bits] = proxy.split('/');
    const family = isIPv6(address) ? 'ipv6' : 'ipv4';
    if (bits) {
      list.addSubnet(address, Number(bits), family);
    } else {
      list.addAddress(address, family);
    }
  }
  return proxies.length > 0 ? list : undefined;
}

const POOL_SIZE_ADVICE = 'must be a whole number from 8 to 500';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  DATABASE_POOL_SIZE: z.coerce
    .number(POOL_SIZE_ADVICE)
    .int(POOL_SIZE_ADVICE)
    .min(8, POOL_SIZE_ADVICE)
    .max(500, POOL_SIZE_ADVICE)
    .default(16),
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
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'must be an smtp:// or smtps:// address',
    })
    .optional(),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must be an email address').optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform(proxiesNamedBy)
    .pipe(z.array(proxySchema))
    .transform(addressList)
    .optional(),
  LOG_LEVEL: z
    .enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'])
    .default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

export class SettingsError extends Error {}

function conflictIn(settings: Settings): string | null {
  const { HOST, SMTP_URL, MAIL_FROM, TLS_CERT, TLS_KEY, TRUST_PROXY } =
    settings;
  if (SMTP_URL && !MAIL_FROM) {
    return 'MAIL_FROM: is required with SMTP_URL';
  }
  if (!TLS_CERT !== !TLS_KEY) {
    return 'TLS_CERT, TLS_KEY: set both or neither';
  }
  return isLoopback(HOST) || TLS_CERT || TRUST_PROXY
    ? null
    : 'HOST: beyond loopback, set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a proxy that speaks TLS';
}

/** An empty variable counts as unset. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.error) {
    throw new SettingsError(
      result.error.issues
        .map(issue => `${String(issue.path[0])}: ${issue.message}`)
        .join('\n'),
    );
  }
  const conflict = conflictIn(result.data);
  if (conflict) {
    throw new SettingsError(conflict);
  }
  return result.data;
}
