import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { frameRoute } from '../../lib/routes';

const page = {
  getParentRoute: () => frameRoute,
  staticData: { permission: 'roster.read' },
  component: lazyRouteComponent(() => import('./SchedulePage'), 'SchedulePage'),
} as const;

export const scheduleRoutes = [
  createRoute({ ...page, path: 'schedule' }),
  createRoute({ ...page, path: 'events/new' }),
  createRoute({ ...page, path: 'events/$id' }),
  createRoute({ ...page, path: 'shifts/$id' }),
] as const;
