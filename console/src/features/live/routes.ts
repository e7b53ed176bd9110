import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { api } from '../../api';
import { frameRoute } from '../../lib/routes';
import { liveFilters } from './filters';

const liveRoute = createRoute({
  getParentRoute: () => frameRoute,
  path: 'live',
  validateSearch: liveFilters,
  staticData: { permission: api.getDayRoster.permission },
  component: lazyRouteComponent(() => import('./LivePage'), 'LivePage'),
});

export const liveRoutes = [
  liveRoute.addChildren([
    createRoute({
      getParentRoute: () => liveRoute,
      path: '$shiftId/$talentId',
      component: lazyRouteComponent(
        () => import('../../components/timesheets/TimesheetDrawer'),
        'TimesheetDrawer',
      ),
    }),
  ]),
] as const;
