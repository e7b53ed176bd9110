import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { frameRoute } from '../../lib/routes';

const scheduleRoute = createRoute({
  getParentRoute: () => frameRoute,
  path: 'schedule',
  staticData: { permission: 'shifts.read' },
  component: lazyRouteComponent(() => import('./SchedulePage'), 'SchedulePage'),
});

export const scheduleRoutes = [scheduleRoute] as const;
