import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { frameRoute } from '../../lib/routes';

const liveRoute = createRoute({
  getParentRoute: () => frameRoute,
  path: 'live',
  staticData: { permission: 'roster.read' },
  component: lazyRouteComponent(() => import('./LivePage'), 'LivePage'),
});

export const liveRoutes = [liveRoute] as const;
