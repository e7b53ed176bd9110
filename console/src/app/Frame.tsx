import { spotlight } from '@mantine/spotlight';
import { useOs } from '@mantine/hooks';
import { Link, Outlet, useMatches } from '@tanstack/react-router';
import { Lock, Search as SearchIcon, WifiOff } from 'lucide-react';
import { useRef } from 'react';
import { Mark } from '../components/display/Mark';
import { EmptyState } from '../components/feedback/EmptyState';
import { Page } from '../components/layout/Page';
import { Search } from '../features/search/Search';
import { useSections } from '../features/settings/sections';
import { useToDoCount } from '../features/to-do/count';
import { usePages } from '../lib/pages';
import { useCan, useSession } from '../lib/session';
import { AccountMenu } from './AccountMenu';
import { AgencyClock } from './AgencyClock';
import classes from './Frame.module.css';
import { useT } from './locale';

const MAX_COUNT = 99;

interface FrameProps {
  isConnected: boolean;
  isInert: boolean | undefined;
}

/** A sidebar at a desk, a rail on a tablet and a tab bar on a phone, round the page. */
export function Frame({ isConnected, isInert }: FrameProps): React.JSX.Element {
  const t = useT();
  const settings = useSections();
  const { agency } = useSession();
  const can = useCan();
  const toDoCount = useToDoCount();
  const main = useRef<HTMLElement>(null);
  const matches = useMatches();
  const section = matches.at(-1)?.staticData.section;
  const isAllowed = matches.every(
    ({ staticData: { permission } }) => !permission || can(permission),
  );

  return (
    <div className={classes.frame} inert={isInert}>
      <header className={classes.sidebar} data-screen-only>
        <button
          type="button"
          className={classes.skip}
          onClick={() => main.current?.focus()}
        >
          {t('skip')}
        </button>
        <div className={classes.agency} title={agency.name}>
          <Mark size={26} />
          <span>{agency.name}</span>
        </div>
        <button
          type="button"
          className={classes.search}
          aria-label={t('common.search')}
          aria-keyshortcuts="Control+K Meta+K"
          onClick={spotlight.open}
        >
          <SearchIcon />
          <span>{t('common.search')}</span>
          <kbd aria-hidden>{useOs() === 'macos' ? '⌘K' : 'Ctrl K'}</kbd>
        </button>
        <nav className={classes.pages} aria-label={t('navigation')}>
          {usePages().map(({ name, to, label, icon: Icon }) => (
            <Link
              key={name}
              to={to}
              className={classes.page}
              aria-current={to === section || undefined}
            >
              <Icon />
              {label}
              {name === 'toDo' && toDoCount > 0 && (
                <span className={classes.count}>
                  {toDoCount > MAX_COUNT ? `${MAX_COUNT}+` : toDoCount}
                </span>
              )}
            </Link>
          ))}
        </nav>
        <AgencyClock />
        <AccountMenu />
      </header>
      <main ref={main} className={classes.main} tabIndex={-1}>
        {!isConnected && (
          <div className={classes.offline} role="status">
            <WifiOff size={14} />
            {t('offline')}
          </div>
        )}
        {isAllowed ? (
          <Outlet />
        ) : (
          <Page title={t('forbidden.page')}>
            <EmptyState icon={Lock} tone="muted" title={t('forbidden.title')}>
              {t('forbidden.detail')}
            </EmptyState>
          </Page>
        )}
      </main>
      {!isInert && <Search otherPages={settings} />}
    </div>
  );
}
