import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { api } from '../../api';
import { prefetchList } from '../../lib/list';
import { frameRoute, onIntent } from '../../lib/routes';
import { auditQuery } from './audit/query';
import { auditFilters, listFilters } from './filters';

const settingsRoute = createRoute({
  getParentRoute: () => frameRoute,
  path: 'settings',
  component: lazyRouteComponent(
    () => import('./SettingsLayout'),
    'SettingsLayout',
  ),
});
const getParentRoute = (): typeof settingsRoute => settingsRoute;

const payRulesRoute = createRoute({
  getParentRoute,
  path: 'pay-rules',
  staticData: { permission: api.listPayRules.permission },
  component: lazyRouteComponent(
    () => import('./pay-rules/PayRulesPage'),
    'PayRulesPage',
  ),
});

const venuesRoute = createRoute({
  getParentRoute,
  path: 'venues',
  validateSearch: listFilters,
  staticData: { permission: api.editVenue.permission },
  component: lazyRouteComponent(
    () => import('./venues/VenuesPage'),
    'VenuesPage',
  ),
});

const qualificationsRoute = createRoute({
  getParentRoute,
  path: 'qualifications',
  staticData: { permission: api.editQualification.permission },
  component: lazyRouteComponent(
    () => import('./qualifications/QualificationsPage'),
    'QualificationsPage',
  ),
});

const formsRoute = createRoute({
  getParentRoute,
  path: 'forms',
  staticData: { permission: api.editForm.permission },
  component: lazyRouteComponent(() => import('./forms/FormsPage'), 'FormsPage'),
});

const staffRoute = createRoute({
  getParentRoute,
  path: 'staff',
  staticData: { permission: api.listStaff.permission },
  component: lazyRouteComponent(() => import('./staff/StaffPage'), 'StaffPage'),
});

const auditRoute = createRoute({
  getParentRoute,
  path: 'audit',
  validateSearch: auditFilters,
  loader: onIntent(auditFilters, filters =>
    prefetchList(...auditQuery(filters)),
  ),
  staticData: { permission: api.listAudit.permission },
  component: lazyRouteComponent(() => import('./audit/AuditPage'), 'AuditPage'),
});

/** A drawer's `id` is a record's, or `new`. */
export const settingsRoutes = [
  settingsRoute.addChildren([
    createRoute({
      getParentRoute,
      path: '/',
      component: lazyRouteComponent(
        () => import('./FirstSection'),
        'FirstSection',
      ),
    }),
    createRoute({
      getParentRoute,
      path: 'agency',
      staticData: { permission: api.editAgency.permission },
      component: lazyRouteComponent(
        () => import('./agency/AgencyPage'),
        'AgencyPage',
      ),
    }),
    payRulesRoute.addChildren([
      createRoute({
        getParentRoute: () => payRulesRoute,
        path: '$id',
        staticData: { permission: api.setPayRules.permission },
        component: lazyRouteComponent(
          () => import('./pay-rules/PayRulesDrawer'),
          'PayRulesDrawer',
        ),
      }),
    ]),
    venuesRoute.addChildren([
      createRoute({
        getParentRoute: () => venuesRoute,
        path: '$id',
        component: lazyRouteComponent(
          () => import('./venues/VenueDrawer'),
          'VenueDrawer',
        ),
      }),
    ]),
    qualificationsRoute.addChildren([
      createRoute({
        getParentRoute: () => qualificationsRoute,
        path: '$id',
        component: lazyRouteComponent(
          () => import('./qualifications/QualificationDrawer'),
          'QualificationDrawer',
        ),
      }),
    ]),
    formsRoute.addChildren([
      createRoute({
        getParentRoute: () => formsRoute,
        path: '$id',
        component: lazyRouteComponent(
          () => import('./forms/FormDrawer'),
          'FormDrawer',
        ),
      }),
    ]),
    staffRoute.addChildren([
      createRoute({
        getParentRoute: () => staffRoute,
        path: '$id',
        component: lazyRouteComponent(
          () => import('./staff/StaffDrawer'),
          'StaffDrawer',
        ),
      }),
    ]),
    createRoute({
      getParentRoute,
      path: 'api-key',
      staticData: { permission: api.getApiKey.permission },
      component: lazyRouteComponent(
        () => import('./api-key/ApiKeyPage'),
        'ApiKeyPage',
      ),
    }),
    auditRoute.addChildren([
      createRoute({
        getParentRoute: () => auditRoute,
        path: '$recordId',
        component: lazyRouteComponent(
          () => import('./audit/HistoryDrawer'),
          'HistoryDrawer',
        ),
      }),
    ]),
    createRoute({
      getParentRoute,
      path: 'account',
      component: lazyRouteComponent(
        () => import('./account/AccountPage'),
        'AccountPage',
      ),
    }),
  ]),
] as const;
