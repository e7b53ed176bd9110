import type { Root } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../App';
import { createServices } from '../../src/services/services';
import { withSocketPush } from '../push/socket-push';
import { browserDevice } from './device/browser-device';
import { keepHiddenScreensLaidOut } from './system/hidden-layout';
import { LayoutObserver } from './system/layout-observer';
import { SystemLayer } from './system/SystemLayer';
import { TextSize } from './system/TextSize';
import { applyTheme } from './theme';
import { changeWorld, readWorld, watchWorld } from './world';
import './system/system.css';

export function start(root: Root): void {
  applyTheme();
  // As on a phone. Without it, a browser draws the hidden tabs behind the open one.
  enableScreens();
  window.ResizeObserver = LayoutObserver;
  keepHiddenScreensLaidOut();
  window.addEventListener(
    'keydown',
    ({ key }) => {
      if (key === 'Tab') {
        document.body.dataset.tabbing = 'true';
      }
    },
    true,
  );
  const closed = readWorld().backgroundRun === 'at_launch';
  changeWorld(
    closed
      ? { lifecycle: 'background', backgroundRun: 'running' }
      : { lifecycle: 'foreground', backgroundRun: 'idle' },
  );
  const services = createServices(
    readWorld().push ? withSocketPush(browserDevice) : browserDevice,
  );

  function draw(screens: boolean): void {
    root.render(
      <>
        {screens && (
          <TextSize>
            <App services={services} />
          </TextSize>
        )}
        <SystemLayer />
      </>,
    );
  }
  draw(!closed);
  if (closed) {
    const unwatch = watchWorld('lifecycle', () => {
      unwatch();
      draw(true);
    });
  }
}
