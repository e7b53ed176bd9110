import { dayOf, mondayOf } from '@callmark/contract';
import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { api, queryClient, queryOptions } from '../../api';
import { frameRoute, onIntent } from '../../lib/routes';
import {
  additionFilters,
  crewFilters,
  scheduleFilters,
  sheetFilters,
} from './filters';
import { weekQuery } from './week/query';

const getParentRoute = (): typeof frameRoute => frameRoute;
const TO_READ = { permission: 'roster.read', section: '/schedule' } as const;
const TO_WRITE = { ...TO_READ, permission: 'shifts.write' } as const;

const scheduleRoute = createRoute({
  getParentRoute,
  path: 'schedule',
  validateSearch: scheduleFilters,
  loader: onIntent(
    scheduleFilters,
    async ({ view, from, search, role, status }, agency) => {
      if (!view) {
        const day = from ?? dayOf(Date.now(), agency.timezone);
        await queryClient.prefetchQuery(
          weekQuery({ from: mondayOf(day), search, role, status }),
        );
      }
    },
  ),
  staticData: TO_READ,
  component: lazyRouteComponent(() => import('./SchedulePage'), 'SchedulePage'),
});

const eventRoute = createRoute({
  getParentRoute,
  path: 'events/$id',
  loader({ params }) {
    void queryClient.prefetchQuery(
      queryOptions(api.getEventOverview, { params }),
    );
  },
  validateSearch: crewFilters,
  staticData: TO_READ,
  component: lazyRouteComponent(() => import('./event/EventPage'), 'EventPage'),
});

const shiftRoute = createRoute({
  getParentRoute,
  path: 'shifts/$id',
  loader({ params }) {
    void queryClient.prefetchQuery(
      queryOptions(api.getShiftOverview, { params }),
    );
  },
  validateSearch: crewFilters,
  staticData: TO_READ,
  component: lazyRouteComponent(() => import('./shift/ShiftPage'), 'ShiftPage'),
});

export const scheduleRoutes = [
  scheduleRoute.addChildren([
    createRoute({
      getParentRoute: () => scheduleRoute,
      path: 'new-shift',
      staticData: TO_WRITE,
      component: lazyRouteComponent(
        () => import('./shift/NewShiftDrawer'),
        'NewShiftDrawer',
      ),
    }),
  ]),
  createRoute({
    getParentRoute,
    path: 'events/new',
    staticData: TO_WRITE,
    component: lazyRouteComponent(
      () => import('./publish/NewEventPage'),
      'NewEventPage',
    ),
  }),
  eventRoute.addChildren([
    createRoute({
      getParentRoute: () => eventRoute,
      path: 'edit',
      staticData: TO_WRITE,
      component: lazyRouteComponent(
        () => import('./event/EditEventDrawer'),
        'EditEventDrawer',
      ),
    }),
    createRoute({
      getParentRoute: () => eventRoute,
      path: 'details',
      staticData: TO_WRITE,
      component: lazyRouteComponent(
        () => import('./event/DetailsDrawer'),
        'DetailsDrawer',
      ),
    }),
  ]),
  createRoute({
    getParentRoute,
    path: 'events/$id/add',
    validateSearch: additionFilters,
    staticData: TO_WRITE,
    component: lazyRouteComponent(
      () => import('./publish/AddShiftsPage'),
      'AddShiftsPage',
    ),
  }),
  createRoute({
    getParentRoute,
    path: 'events/$id/sheet',
    validateSearch: sheetFilters,
    staticData: TO_READ,
    component: lazyRouteComponent(
      () => import('./sheet/EventSheetPage'),
      'EventSheetPage',
    ),
  }),
  shiftRoute.addChildren([
    createRoute({
      getParentRoute: () => shiftRoute,
      path: 'edit',
      staticData: TO_WRITE,
      component: lazyRouteComponent(
        () => import('./shift/EditShiftDrawer'),
        'EditShiftDrawer',
      ),
    }),
    createRoute({
      getParentRoute: () => shiftRoute,
      path: 'people',
      staticData: TO_WRITE,
      component: lazyRouteComponent(
        () => import('./shift/PeopleDrawer'),
        'PeopleDrawer',
      ),
    }),
  ]),
  createRoute({
    getParentRoute,
    path: 'shifts/$id/sheet',
    validateSearch: sheetFilters,
    staticData: TO_READ,
    component: lazyRouteComponent(
      () => import('./sheet/ShiftSheetPage'),
      'ShiftSheetPage',
    ),
  }),
] as const;
