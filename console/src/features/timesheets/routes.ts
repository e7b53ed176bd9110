import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { prefetchList } from '../../lib/list';
import { frameRoute, onIntent } from '../../lib/routes';
import { timesheetFilters } from './filters';
import { timesheetsQuery } from './query';

const timesheetsRoute = createRoute({
  getParentRoute: () => frameRoute,
  path: 'timesheets',
  validateSearch: timesheetFilters,
  loader: onIntent(timesheetFilters, filters =>
    prefetchList(...timesheetsQuery(filters)),
  ),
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
