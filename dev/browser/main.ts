import '@fontsource/noto-sans/400.css';
import '@fontsource/noto-sans/600.css';
import '@fontsource/noto-sans/700.css';
import { createRoot } from 'react-dom/client';
import { PHONE_WINDOW } from './addresses';

// The app owns every path, so the window's name says which of the two pages this is.
const { start } =
  window.name === PHONE_WINDOW
    ? await import('./start-app')
    : await import('./start-panel');

start(createRoot(document.getElementById('root') as HTMLElement));
