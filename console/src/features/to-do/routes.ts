import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { api } from '../../api';
import { frameRoute } from '../../lib/routes';
import { toDoFilters } from './filters';

const toDoRoute = createRoute({
  getParentRoute: () => frameRoute,
  path: 'to-do',
  validateSearch: toDoFilters,
  staticData: { permission: api.getToDo.permission },
  component: lazyRouteComponent(() => import('./ToDoPage'), 'ToDoPage'),
});

export const toDoRoutes = [
  toDoRoute.addChildren([
    createRoute({
      getParentRoute: () => toDoRoute,
      path: '$id',
      component: lazyRouteComponent(() => import('./OpenItem'), 'OpenItem'),
    }),
  ]),
] as const;
