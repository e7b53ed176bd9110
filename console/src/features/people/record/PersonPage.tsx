import type { Endpoint } from '@callmark/contract';
import { Tabs } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Outlet, useParams } from '@tanstack/react-router';
import type { ComponentType } from 'react';
import { api, queryOptions } from '../../../api';
import { Loaded } from '../../../components/feedback/Loaded';
import { Page } from '../../../components/layout/Page';
import { useT as usePeopleT } from '../../../components/people/locale';
import { PersonStatus } from '../../../components/people/PersonStatus';
import { useFilters } from '../../../lib/filters';
import { fullName } from '../../../lib/format';
import { useCan } from '../../../lib/session';
import { BackToPeople } from '../BackToPeople';
import { RECORD_TABS, recordFilters } from '../filters';
import { PersonContext } from '../person';
import { Availability, Details } from './Details';
import { useT } from './locale';
import { Overview } from './Overview';
import { Pay } from './Pay';
import { PersonActions, PersonNotices } from './PersonActions';
import classes from './record.module.css';
import { History, PastShifts, Timesheets } from './tables';

const TABS: Record<
  (typeof RECORD_TABS)[number],
  { Panel: ComponentType; needs: Endpoint }
> = {
  overview: { Panel: Overview, needs: api.browsePersonShifts },
  shifts: { Panel: PastShifts, needs: api.browsePersonShifts },
  timesheets: { Panel: Timesheets, needs: api.browseTimesheets },
  pay: { Panel: Pay, needs: api.browsePayments },
  history: { Panel: History, needs: api.listAudit },
};

function RecordTabs(): React.JSX.Element {
  const t = useT();
  const can = useCan();
  const [{ tab: asked }, setFilters] = useFilters(recordFilters);
  const allowed = RECORD_TABS.filter(name => can(TABS[name].needs));
  const tab = allowed.find(name => name === asked) ?? 'overview';
  const { Panel } = TABS[tab];
  return (
    <Tabs
      className={classes.tabs}
      value={tab}
      onChange={chosen => setFilters({ tab: chosen as typeof tab })}
    >
      <Tabs.List>
        {allowed.map(name => (
          <Tabs.Tab key={name} value={name}>
            {t(`tabs.${name}`)}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value={tab} pt={20}>
        <Panel />
      </Tabs.Panel>
    </Tabs>
  );
}

export function PersonPage(): React.JSX.Element {
  const t = usePeopleT();
  const { id = '' } = useParams({ strict: false });
  const query = useQuery(
    queryOptions(api.getTalent, { params: { id } }, { dependsOn: ['talent'] }),
  );
  const { data: person = null } = query;

  return (
    <PersonContext key={id} value={person}>
      <Page
        title={
          person ? fullName(person) || t('nameless') : t('common.pages.people')
        }
        parent={<BackToPeople />}
        badge={person && <PersonStatus status={person.status} />}
        description={person?.roles.join(', ')}
        actions={person && <PersonActions />}
      >
        <Loaded query={query}>
          {({ status }) => (
            <>
              <PersonNotices />
              <div className={classes.columns}>
                <div className={classes.aside}>
                  <Details />
                  {status !== 'erased' && <Availability />}
                </div>
                <RecordTabs />
              </div>
              <Outlet />
            </>
          )}
        </Loaded>
      </Page>
    </PersonContext>
  );
}
