import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { frameRoute } from '../../lib/routes';
import { timesheetFilters } from './filters';

const timesheetsRoute = createRoute({
  getParentRoute: () => frameRoute,
  path: 'timesheets',
  validateSearch: timesheetFilters,
  staticData: { permission: 'timesheets' },
  component: lazyRouteComponent(
    () => import('./TimesheetsPage'),
    'TimesheetsPage',
  ),
});

export const timesheetsRoutes = [
  timesheetsRoute.addChildren([
    createRoute({
      getParentRoute: () => timesheetsRoute,
      path: '$shiftId/$talentId',
      component: lazyRouteComponent(
        () => import('../../components/timesheets/TimesheetDrawer'),
        'TimesheetDrawer',
      ),
    }),
  ]),
] as const;
