import { Group } from '@mantine/core';
import { Link, Outlet } from '@tanstack/react-router';
import type { ComponentProps, ReactNode } from 'react';
import { Page } from '../../components/layout/Page';
import { useT } from './locale';
import classes from './Payroll.module.css';

const TABS = [
  ['run', '/payroll'],
  ['payments', '/payroll/payments'],
  ['adjustments', '/payroll/adjustments'],
  ['expenses', '/payroll/expenses'],
  ['costs', '/payroll/costs'],
] as const;

interface PayrollPageProps extends Pick<
  ComponentProps<typeof Page>,
  'actions' | 'layout' | 'children'
> {
  tab: (typeof TABS)[number][0];
  filters?: ReactNode;
}

/** What each of Payroll's tabs is shown in. */
export function PayrollPage({
  tab,
  filters,
  children,
  ...page
}: PayrollPageProps): React.JSX.Element {
  const t = useT();
  return (
    <Page title={t('common.pages.payroll')} {...page}>
      <nav
        className={classes.tabs}
        aria-label={t('common.pages.payroll')}
        data-screen-only
      >
        {TABS.map(([name, to]) => (
          <Link
            key={name}
            to={to}
            activeOptions={{ exact: true, includeSearch: false }}
            data-current={name === tab || undefined}
          >
            {t(`tabs.${name}`)}
          </Link>
        ))}
      </nav>
      {filters && (
        <Group gap="xs" data-screen-only>
          {filters}
        </Group>
      )}
      {children}
      <Outlet />
    </Page>
  );
}
