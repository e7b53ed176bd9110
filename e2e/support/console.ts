import type { BrowserContext } from '@playwright/test';

const NOT_THE_APPS = [
  // Chromium's own line for each refusal, which the app is meant to meet.
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  // react-native-web's line for what is right on a phone.
  /^Animated: `useNativeDriver` is not supported/,
];

/** A list that gathers every error and warning of these pages. */
export function gatherComplaints(context: BrowserContext) {
  const complaints: string[] = [];
  context.on('weberror', thrown =>
    complaints.push(thrown.error().stack ?? String(thrown.error())),
  );
  context.on('console', message => {
    const text = message.text();
    if (
      ['error', 'warning'].includes(message.type()) &&
      !NOT_THE_APPS.some(line => line.test(text))
    ) {
      complaints.push(text);
    }
  });
  return complaints;
}
