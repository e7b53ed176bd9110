import { expect, it } from 'vitest';
import {
  directionsLinks,
  secureServerAddress,
  serverAddress,
} from './addresses';

it.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' HTTPS://api.example.com:8443/\r', 'https://api.example.com:8443'],
  ['https://example.com/Callmark//', 'https://example.com/Callmark'],
])('reads the setting %j as %s', (setting, address) => {
  expect(secureServerAddress(setting)).toBe(address);
});

it.each([
  '',
  'api.example.com',
  'https://',
  'https://a@example.com',
  'https://example.com/?v=1',
  'ftp://example.com',
])('refuses %j as an address', setting => {
  expect(() => serverAddress(setting)).toThrow("not a server's address");
});

it('takes plain HTTP for a debug build but not for a release', () => {
  expect(serverAddress('http://localhost:4000')).toBe('http://localhost:4000');
  expect(() => secureServerAddress('http://localhost:4000')).toThrow(
    'https://',
  );
});

it('writes directions in plain decimals, even beside the meridian', () => {
  const place = { lat: 51.4779, lng: 1e-7 };
  expect(directionsLinks(place, 'ios')).toEqual([
    'https://maps.apple.com/?daddr=51.477900,0.000000',
  ]);
  expect(directionsLinks(place, 'android')).toEqual([
    'geo:0,0?q=51.477900,0.000000',
    'https://www.google.com/maps/dir/?api=1&destination=51.477900,0.000000',
  ]);
});
