import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { frameRoute } from '../../lib/routes';

const page = {
  getParentRoute: () => frameRoute,
  staticData: { permission: 'people.read' },
  component: lazyRouteComponent(() => import('./PeoplePage'), 'PeoplePage'),
} as const;

export const peopleRoutes = [
  createRoute({ ...page, path: 'people' }),
  createRoute({ ...page, path: 'people/new' }),
  createRoute({ ...page, path: 'people/$id' }),
  createRoute({ ...page, path: 'people/$id/erase' }),
] as const;
