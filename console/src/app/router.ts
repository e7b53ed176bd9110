import { createRoute, createRouter } from '@tanstack/react-router';
import { MissingState } from '../components/feedback/MissingState';
import { importRoutes } from '../features/import/routes';
import { liveRoutes } from '../features/live/routes';
import { payrollRoutes } from '../features/payroll/routes';
import { peopleRoutes } from '../features/people/routes';
import { scheduleRoutes } from '../features/schedule/routes';
import { settingsRoutes } from '../features/settings/routes';
import { signInRoutes } from '../features/sign-in/routes';
import { timesheetsRoutes } from '../features/timesheets/routes';
import { toDoRoutes } from '../features/to-do/routes';
import { frameRoute, rootRoute } from '../lib/routes';
import { CrashState } from './CrashState';
import { Home } from './Home';
import { MissingPage } from './MissingPage';
import { SessionGate } from './SessionGate';

frameRoute.update({ component: SessionGate });

export const router = createRouter({
  routeTree: rootRoute.addChildren([
    ...signInRoutes,
    frameRoute.addChildren([
      createRoute({
        getParentRoute: () => frameRoute,
        path: '/',
        component: Home,
      }),
      ...toDoRoutes,
      ...scheduleRoutes,
      ...liveRoutes,
      ...peopleRoutes,
      ...importRoutes,
      ...timesheetsRoutes,
      ...payrollRoutes,
      ...settingsRoutes,
      createRoute({
        getParentRoute: () => frameRoute,
        path: '$',
        component: MissingPage,
      }),
    ]),
  ]),
  basepath: new URL(document.baseURI).pathname,
  defaultPreload: 'intent',
  defaultPreloadStaleTime: 0,
  defaultErrorComponent: CrashState,
  defaultNotFoundComponent: MissingState,
  scrollRestoration: true,
});

declare module '@tanstack/react-router' {
  interface Register {
    router: typeof router;
  }
}
