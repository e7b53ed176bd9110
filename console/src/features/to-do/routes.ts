import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { frameRoute } from '../../lib/routes';

const toDoRoute = createRoute({
  getParentRoute: () => frameRoute,
  path: 'to-do',
  staticData: { permission: 'people.read' },
  component: lazyRouteComponent(() => import('./ToDoPage'), 'ToDoPage'),
});

export const toDoRoutes = [toDoRoute] as const;
