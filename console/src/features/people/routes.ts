import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { frameRoute } from '../../lib/routes';

const peopleRoute = createRoute({
  getParentRoute: () => frameRoute,
  path: 'people',
  staticData: { permission: 'people.read' },
  component: lazyRouteComponent(() => import('./PeoplePage'), 'PeoplePage'),
});

export const peopleRoutes = [peopleRoute] as const;
