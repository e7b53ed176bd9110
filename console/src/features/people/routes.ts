import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { api } from '../../api';
import { prefetchList } from '../../lib/list';
import { frameRoute, onIntent } from '../../lib/routes';
import { expiryFilters, peopleFilters, recordFilters } from './filters';
import { peopleQuery } from './list/query';

const peopleRoute = createRoute({
  getParentRoute: () => frameRoute,
  path: 'people',
  validateSearch: peopleFilters,
  loader: onIntent(peopleFilters, filters =>
    prefetchList(...peopleQuery(filters)),
  ),
  staticData: { permission: api.browsePeople.permission },
  component: lazyRouteComponent(
    () => import('./list/PeoplePage'),
    'PeoplePage',
  ),
});

const personRoute = createRoute({
  getParentRoute: () => frameRoute,
  path: 'people/$id',
  validateSearch: recordFilters,
  staticData: { permission: api.browsePeople.permission },
  component: lazyRouteComponent(
    () => import('./record/PersonPage'),
    'PersonPage',
  ),
});
const getParentRoute = (): typeof personRoute => personRoute;

export const peopleRoutes = [
  peopleRoute.addChildren([
    createRoute({
      getParentRoute: () => peopleRoute,
      path: 'new',
      staticData: { permission: api.addTalent.permission },
      component: lazyRouteComponent(
        () => import('./form/drawers'),
        'NewPersonDrawer',
      ),
    }),
  ]),
  createRoute({
    getParentRoute: () => frameRoute,
    path: 'people/qualifications',
    validateSearch: expiryFilters,
    staticData: { permission: api.browseExpiries.permission },
    component: lazyRouteComponent(
      () => import('./list/ExpiriesPage'),
      'ExpiriesPage',
    ),
  }),
  personRoute.addChildren([
    createRoute({
      getParentRoute,
      path: 'edit',
      staticData: { permission: api.editTalent.permission },
      component: lazyRouteComponent(
        () => import('./form/drawers'),
        'EditPersonDrawer',
      ),
    }),
    createRoute({
      getParentRoute,
      path: 'documents/$recordId',
      staticData: { permission: api.reviewDocument.permission },
      component: lazyRouteComponent(
        () => import('./record/drawers'),
        'DocumentDrawer',
      ),
    }),
    createRoute({
      getParentRoute,
      path: 'time-off/$recordId',
      staticData: { permission: api.reviewTimeOff.permission },
      component: lazyRouteComponent(
        () => import('./record/drawers'),
        'TimeOffDrawer',
      ),
    }),
    createRoute({
      getParentRoute,
      path: 'timesheets/$shiftId/$talentId',
      component: lazyRouteComponent(
        () => import('../../components/timesheets/TimesheetDrawer'),
        'TimesheetDrawer',
      ),
    }),
  ]),
] as const;
