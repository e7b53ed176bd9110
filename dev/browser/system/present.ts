import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Shows something of the system's over the app, until it closes with an answer. */
export function present<Answer>(
  render: (close: (answer: Answer) => void) => ReactNode,
): Promise<Answer> {
  const root = createRoot(document.createElement('div'));
  return new Promise<Answer>(close => root.render(render(close))).finally(() =>
    root.unmount(),
  );
}
