import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { api } from '../../api';
import { prefetchList } from '../../lib/list';
import { frameRoute, onIntent } from '../../lib/routes';
import { toDoFilters } from './filters';
import { toDoQuery } from './query';

const toDoRoute = createRoute({
  getParentRoute: () => frameRoute,
  path: 'to-do',
  validateSearch: toDoFilters,
  loader: onIntent(toDoFilters, filters => prefetchList(...toDoQuery(filters))),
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
