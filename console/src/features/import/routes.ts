import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { frameRoute } from '../../lib/routes';

export const importRoutes = [
  createRoute({
    getParentRoute: () => frameRoute,
    path: 'import/people',
    staticData: { permission: 'people.write', section: '/people' },
    component: lazyRouteComponent(() => import('./pages'), 'ImportPeoplePage'),
  }),
  createRoute({
    getParentRoute: () => frameRoute,
    path: 'import/shifts',
    staticData: { permission: 'shifts.write', section: '/schedule' },
    component: lazyRouteComponent(() => import('./pages'), 'ImportShiftsPage'),
  }),
] as const;
