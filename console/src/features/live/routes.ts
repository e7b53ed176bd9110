import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { api, queryClient } from '../../api';
import { frameRoute, onIntent } from '../../lib/routes';
import { liveFilters } from './filters';
import { rosterQuery } from './query';

const liveRoute = createRoute({
  getParentRoute: () => frameRoute,
  path: 'live',
  validateSearch: liveFilters,
  loader: onIntent(liveFilters, filters =>
    queryClient.prefetchQuery(rosterQuery(filters)),
  ),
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
