import { useState } from 'react';
import { PHONE_WINDOW } from '../addresses';
import { AgencyStateContext, usePolledAgencyState } from './agency-state';
import { Panel } from './Panel';

const openedAt = window.location.pathname + window.location.search;

export function Preview(): React.JSX.Element {
  const { agencyState, notice } = usePolledAgencyState();
  const [drawerOpen, setDrawerOpen] = useState(false);

  return (
    <main
      aria-label="Preview"
      className="preview"
      data-drawer-open={drawerOpen}
    >
      <div className="frame">
        <iframe name={PHONE_WINDOW} title="Phone" src={openedAt} />
      </div>
      <section className="panel" aria-label="Panel">
        {agencyState && (
          <AgencyStateContext value={agencyState}>
            <Panel />
          </AgencyStateContext>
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
