import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { rootRoute } from '../../lib/routes';

export const signInRoutes = [
  createRoute({
    getParentRoute: () => rootRoute,
    path: 'invitation',
    component: lazyRouteComponent(
      () => import('./InvitationPage'),
      'InvitationPage',
    ),
  }),
  createRoute({
    getParentRoute: () => rootRoute,
    path: 'reset',
    component: lazyRouteComponent(() => import('./ResetPage'), 'ResetPage'),
  }),
] as const;
