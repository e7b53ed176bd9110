import type { Point } from '@callmark/contract';

const SERVER = /^(https?):\/\/([^\s/?#@]+(?:\/[^\s?#]*)?)$/i;

/** The `API_URL` setting, without a trailing slash. */
export function serverAddress(setting: string): string {
  const [, scheme, rest] = SERVER.exec(setting.trim()) ?? [];
  if (!scheme || !rest) {
    throw new Error(`API_URL is not a server's address: "${setting}".`);
  }
  return `${scheme.toLowerCase()}://${rest.replace(/\/+$/, '')}`;
}

export function secureServerAddress(setting: string): string {
  const address = serverAddress(setting);
  if (!address.startsWith('https://')) {
    throw new Error('A release build needs an API_URL that starts https://.');
  }
  return address;
}

/** The links to try, best first. */
export function directionsLinks(place: Point, os: string): string[] {
  const at = `${place.lat.toFixed(6)},${place.lng.toFixed(6)}`;
  return os === 'ios'
    ? [`https://maps.apple.com/?daddr=${at}`]
    : [
        `geo:0,0?q=${at}`,
        `https://www.google.com/maps/dir/?api=1&destination=${at}`,
      ];
}
