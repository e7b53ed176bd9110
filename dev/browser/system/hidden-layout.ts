/** Long enough for a tap that changed the screen to have been answered. */
const SETTLE_MS = 200;

/**
 * A phone lays a hidden screen out as it changes, and not in the tap that shows it.
 * Chromium skips what `content-visibility` hides until something in it is measured.
 */
export function keepHiddenScreensLaidOut(): void {
  const waiting = new Set<Element>();
  new MutationObserver(records => {
    for (const { target } of records) {
      const screen =
        target instanceof Element && target.closest("[style*='display: none']");
      if (screen && !waiting.has(screen)) {
        waiting.add(screen);
        setTimeout(() => {
          waiting.delete(screen);
          target.getBoundingClientRect();
        }, SETTLE_MS);
      }
    }
  }).observe(document.body, { subtree: true, childList: true });
}
