import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { Fragment, useState } from 'react';
import { useColorScheme } from 'react-native';
import { changeWorld, useWorld } from '../world';
import { useAgencyState } from './agency-state';
import { LoginsPage } from './pages/LoginsPage';
import { MailPage } from './pages/MailPage';
import { PhonePage } from './pages/PhonePage';
import { RequestsPage } from './pages/RequestsPage';
import { TourPage } from './pages/TourPage';
import { Segments } from './parts/Segments';
import { openRequests } from './requests';

const PAGES = {
  Tour: { Icon: Flag, Page: TourPage },
  Logins: { Icon: KeyRound, Page: LoginsPage },
  Requests: { Icon: Inbox, Page: RequestsPage },
  Phone: { Icon: Smartphone, Page: PhonePage },
  Mail: { Icon: Mail, Page: MailPage },
};
type PageName = keyof typeof PAGES;

const GROUPS: Record<string, PageName[]> = {
  Start: ['Tour', 'Logins'],
  Agency: ['Requests'],
  World: ['Phone', 'Mail'],
};

export function Panel(): React.JSX.Element {
  const agencyState = useAgencyState();
  const { signal } = useWorld();
  const appearance = useColorScheme() === 'dark' ? 'light' : 'dark';
  const [current, setCurrent] = useState<PageName>('Tour');
  const { Page } = PAGES[current];
  const counts: Partial<Record<PageName, number>> = {
    Requests: openRequests(agencyState).flatMap(([, all]) => all).length,
    Mail: agencyState.mail.length,
  };

  return (
    <>
      <header>
        <h1>Callmark</h1>
        <Segments
          name="Signal"
          value={signal}
          labels={{
            online: 'Online',
            offline: 'Offline',
            dead_wifi: 'Dead Wi-Fi',
          }}
          tone={signal === 'online' ? undefined : 'warning'}
          onChange={next => changeWorld({ signal: next })}
        />
        <button
          className="icon"
          aria-label="Switch theme"
          title="Switch theme"
          onClick={() => changeWorld({ appearance })}
        >
          <SunMoon size={18} />
        </button>
      </header>
      <nav>
        {Object.entries(GROUPS).map(([group, names]) => (
          <Fragment key={group}>
            <small>{group}</small>
            {names.map(name => {
              const { Icon } = PAGES[name];
              return (
                <button
                  key={name}
                  aria-current={name === current}
                  onClick={() => setCurrent(name)}
                >
                  <Icon size={16} />
                  {name}
                  <span aria-hidden>{counts[name] || ''}</span>
                </button>
              );
            })}
          </Fragment>
        ))}
      </nav>
      <div className="page" key={current} tabIndex={0}>
        <Page />
      </div>
    </>
  );
}
