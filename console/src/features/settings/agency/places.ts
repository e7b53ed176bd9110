const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const NOT_COUNTRIES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];

interface Option {
  value: string;
  label: string;
}

/** Intl names any country but lists none, so this tries every code. */
export function countryOptions(language: string): Option[] {
  const names = new Intl.DisplayNames(language, {
    type: 'region',
    fallback: 'none',
  });
  return LETTERS.flatMap(first => LETTERS.map(second => first + second))
    .filter(
      code =>
        !NOT_COUNTRIES.includes(code) &&
        new Intl.Locale(`und-${code}`).region === code,
    )
    .map(code => ({ value: code, label: names.of(code) ?? '' }))
    .filter(({ label }) => label)
    .sort((a, b) => a.label.localeCompare(b.label, language));
}

/** The browser may know the agency's zone only by an earlier name. */
export function zoneOptions(current: string): Option[] {
  return [...new Set([current, ...Intl.supportedValuesOf('timeZone')])]
    .sort()
    .map(zone => ({ value: zone, label: zone.replaceAll('_', ' ') }));
}
