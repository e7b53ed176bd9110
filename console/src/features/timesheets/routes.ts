import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { frameRoute } from '../../lib/routes';

const timesheetsRoute = createRoute({
  getParentRoute: () => frameRoute,
  path: 'timesheets',
  staticData: { permission: 'timesheets' },
  component: lazyRouteComponent(
    () => import('./TimesheetsPage'),
    'TimesheetsPage',
  ),
});

export const timesheetsRoutes = [timesheetsRoute] as const;
