import { Link, Outlet } from '@tanstack/react-router';
import { Fragment } from 'react';
import { useT } from './locale';
import { useSections } from './sections';
import classes from './SettingsLayout.module.css';

function showCurrent(nav: HTMLElement | null): void {
  nav
    ?.querySelector('[aria-current]')
    ?.scrollIntoView({ block: 'nearest', inline: 'center' });
}

export function SettingsLayout(): React.JSX.Element {
  const t = useT();
  const sections = useSections();
  return (
    <div className={classes.layout}>
      {sections.length > 1 && (
        <nav
          ref={showCurrent}
          className={classes.sections}
          aria-label={t('common.pages.settings')}
          data-screen-only
        >
          {sections.map(({ name, label, group, to, icon: Icon }, index) => (
            <Fragment key={name}>
              {group !== sections[index - 1]?.group && (
                <p>{t(`groups.${group}`)}</p>
              )}
              <Link to={to}>
                <Icon />
                {label}
              </Link>
            </Fragment>
          ))}
        </nav>
      )}
      <Outlet />
    </div>
  );
}
