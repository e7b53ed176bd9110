import type { BrowserContext } from '@playwright/test';

/** Chromium's own line for each refusal, which the app is meant to meet. */
const REFUSAL =
  /^Failed to load resource: the server responded with a status of 4\d\d/;

/** A list that gathers every error and warning of these pages. */
export function collectConsoleProblems(context: BrowserContext) {
  const consoleProblems: string[] = [];
  context.on('weberror', thrown =>
    consoleProblems.push(thrown.error().stack ?? String(thrown.error())),
  );
  context.on('console', message => {
    const text = message.text();
    if (['error', 'warning'].includes(message.type()) && !REFUSAL.test(text)) {
      consoleProblems.push(text);
    }
  });
  return consoleProblems;
}
