import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { PHONE_WINDOW } from '../addresses';
import { DeskContext, useDeskSource } from './desk';
import { Panel } from './Panel';

/** The phone, its bezel and a margin. */
const FRAME_HEIGHT = 900;

const openedAt = window.location.pathname + window.location.search;

export function Preview(): React.JSX.Element {
  const { height } = useWindowDimensions();
  const { desk, notice } = useDeskSource();
  const [drawerOpen, setDrawerOpen] = useState(false);

  return (
    <main className="preview" data-drawer-open={drawerOpen}>
      <div
        className="frame"
        style={{ zoom: Math.min(1, height / FRAME_HEIGHT) }}
      >
        <iframe name={PHONE_WINDOW} title="Phone" src={openedAt} />
      </div>
      <section className="panel" aria-label="Panel">
        {desk && (
          <DeskContext value={desk}>
            <Panel />
          </DeskContext>
        )}
        <p role="status" className="notice" data-tone={notice?.tone}>
          {notice?.text}
        </p>
      </section>
      <button
        className="drawer-handle"
        onClick={() => setDrawerOpen(!drawerOpen)}
      >
        {drawerOpen ? 'Back to the app' : 'Panel'}
      </button>
    </main>
  );
}
