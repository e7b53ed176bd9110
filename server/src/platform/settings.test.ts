import { expect, it } from 'vitest';
import { readSettings } from './settings';

const LEAST = {
  DATABASE_URL: 'postgres://localhost/callmark',
  PUBLIC_URL: 'https://shifts.example.test/',
  MEDIA_DIR: 'media',
};

it('listens on loopback by default, and takes an empty variable as unset', () => {
  expect(readSettings({ ...LEAST, HOST: '', SMTP_URL: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://shifts.example.test',
  });
});

it.for([
  { TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' },
  { TRUST_PROXY: 'true' },
  { TRUST_PROXY: 'loopback, 10.0.0.0/8' },
])('listens beyond loopback with %o', given => {
  expect(readSettings({ ...LEAST, ...given, HOST: '0.0.0.0' }).HOST).toBe(
    '0.0.0.0',
  );
});

it.for([
  [{ HOST: '0.0.0.0' }, 'HOST: beyond loopback'],
  [{ HOST: '::', TRUST_PROXY: 'false' }, 'HOST: beyond loopback'],
  [{ PUBLIC_URL: 'http://shifts.example.test' }, 'PUBLIC_URL: must be https'],
  [{ TLS_CERT: 'cert.pem' }, 'set both or neither'],
  [{ TRUST_PROXY: 'nginx' }, 'TRUST_PROXY: must be true'],
  [{ SMTP_URL: 'smtp://localhost' }, 'MAIL_FROM: is required'],
  [{ SMTP_URL: 'localhost:25' }, 'SMTP_URL: must be an smtp://'],
  [{ DATABASE_URL: '' }, 'DATABASE_URL: is required'],
])('refuses %o', ([given, sentence]) => {
  expect(() => readSettings({ ...LEAST, ...given })).toThrow(sentence);
});
