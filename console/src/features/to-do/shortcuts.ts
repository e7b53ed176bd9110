import { useWindowEvent } from '@mantine/hooks';
import type { RefObject } from 'react';

const TAKES_KEYS =
  'input:not([type=checkbox]), textarea, select, [role=menu], [data-dates-dropdown]';

/** With rows selected, a key might be meant for them or for the open item. */
const TAKES_OVER = '[aria-modal], [role=toolbar]';

/** Held down, these run along the list. A key that decides must be pressed afresh each time. */
const REPEATING = ['J', 'K'];

/** While the focus is in this area or nowhere, a letter presses the button that has it as `aria-keyshortcuts`. A also submits a form. */
export function useShortcuts(area: RefObject<HTMLElement | null>): void {
  useWindowEvent('keydown', event => {
    const target = event.target as HTMLElement;
    const isForArea =
      (target === document.body || area.current?.contains(target)) &&
      !target.closest(TAKES_KEYS) &&
      !document.querySelector(TAKES_OVER);
    const isModified = event.ctrlKey || event.metaKey || event.altKey;
    if (!isForArea || isModified || event.defaultPrevented) {
      return;
    }
    const letter = event.key.toUpperCase();
    const named = `[aria-keyshortcuts="${CSS.escape(letter)}"]`;
    const button = area.current?.querySelector<HTMLElement>(
      letter === 'A' ? `${named}, [type=submit]` : named,
    );
    if (button && (!event.repeat || REPEATING.includes(letter))) {
      event.preventDefault();
      button.click();
    }
  });
}
