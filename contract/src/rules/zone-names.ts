import { memoize } from './memoize';

/** Renamed zones. Intl answers with the earlier name, and some phones know no other. */
const EARLIER_NAMES: Record<string, string> = {
  'Africa/Asmara': 'Africa/Asmera',
  'America/Argentina/Buenos_Aires': 'America/Buenos_Aires',
  'America/Argentina/Catamarca': 'America/Catamarca',
  'America/Argentina/Cordoba': 'America/Cordoba',
  'America/Argentina/Jujuy': 'America/Jujuy',
  'America/Argentina/Mendoza': 'America/Mendoza',
  'America/Atikokan': 'America/Coral_Harbour',
  'America/Indiana/Indianapolis': 'America/Indianapolis',
  'America/Kentucky/Louisville': 'America/Louisville',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Atlantic/Faroe': 'Atlantic/Faeroe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Chuuk': 'Pacific/Truk',
  'Pacific/Kanton': 'Pacific/Enderbury',
  'Pacific/Pohnpei': 'Pacific/Ponape',
};

function intlName(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    return null;
  }
}

/**
 * The name to store for a zone as typed. Hermes on iOS throws on an alias such
 * as US/Eastern and on Etc/GMT+5, and Intl reads BST as Bangladesh.
 */
export function currentName(typed: string): string | null {
  const name = /\/|^UTC$/i.test(typed) ? intlName(typed) : null;
  if (!name || /^(Etc|SystemV)\//.test(name)) {
    return null;
  }
  return (
    Object.keys(EARLIER_NAMES).find(now => EARLIER_NAMES[now] === name) ?? name
  );
}

/** What this device calls the zone. */
export const knownName = memoize((zone: string) =>
  intlName(zone) ? zone : (EARLIER_NAMES[zone] ?? zone),
);

export const isReadable = memoize(
  (zone: string) => intlName(knownName(zone)) !== null,
);
