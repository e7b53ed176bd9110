import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { frameRoute, onIntent } from '../../lib/routes';
import { prefetchCosts } from './costs/query';
import {
  costFilters,
  expenseFilters,
  paymentFilters,
  personFilters,
  runFilters,
} from './filters';
import { prefetchPreview } from './run/query';

const getParentRoute = (): typeof frameRoute => frameRoute;
const staticData = { permission: 'payments' } as const;

const runRoute = createRoute({
  getParentRoute,
  staticData,
  path: 'payroll',
  validateSearch: runFilters,
  loader: onIntent(runFilters, prefetchPreview),
  component: lazyRouteComponent(() => import('./run/RunPage'), 'RunPage'),
});

const paymentsRoute = createRoute({
  getParentRoute,
  staticData,
  path: 'payroll/payments',
  validateSearch: paymentFilters,
  component: lazyRouteComponent(
    () => import('./payments/PaymentsPage'),
    'PaymentsPage',
  ),
});

const adjustmentsRoute = createRoute({
  getParentRoute,
  staticData,
  path: 'payroll/adjustments',
  validateSearch: personFilters,
  component: lazyRouteComponent(
    () => import('./adjustments/AdjustmentsPage'),
    'AdjustmentsPage',
  ),
});

const expensesRoute = createRoute({
  getParentRoute,
  staticData,
  path: 'payroll/expenses',
  validateSearch: expenseFilters,
  component: lazyRouteComponent(
    () => import('./expenses/ExpensesPage'),
    'ExpensesPage',
  ),
});

const newPayment = lazyRouteComponent(
  () => import('./payments/NewPaymentDrawer'),
  'NewPaymentDrawer',
);

export const payrollRoutes = [
  runRoute.addChildren([
    createRoute({
      getParentRoute: () => runRoute,
      path: 'held/$shiftId/$talentId',
      component: lazyRouteComponent(
        () => import('../../components/timesheets/TimesheetDrawer'),
        'TimesheetDrawer',
      ),
    }),
    createRoute({
      getParentRoute: () => runRoute,
      path: 'repay/$expenseId',
      component: newPayment,
    }),
    createRoute({
      getParentRoute: () => runRoute,
      path: 'owed/$id',
      component: lazyRouteComponent(
        () => import('./run/OwedDrawer'),
        'OwedDrawer',
      ),
    }),
  ]),
  paymentsRoute.addChildren([
    createRoute({
      getParentRoute: () => paymentsRoute,
      path: 'new',
      component: newPayment,
    }),
    createRoute({
      getParentRoute: () => paymentsRoute,
      path: '$id',
      component: lazyRouteComponent(
        () => import('./payments/PaymentDrawer'),
        'PaymentDrawer',
      ),
    }),
  ]),
  adjustmentsRoute.addChildren([
    createRoute({
      getParentRoute: () => adjustmentsRoute,
      path: 'new',
      component: lazyRouteComponent(
        () => import('./adjustments/AdjustmentDrawer'),
        'AdjustmentDrawer',
      ),
    }),
  ]),
  expensesRoute.addChildren([
    createRoute({
      getParentRoute: () => expensesRoute,
      path: '$id',
      component: lazyRouteComponent(
        () => import('./expenses/ExpenseDrawer'),
        'ExpenseDrawer',
      ),
    }),
  ]),
  createRoute({
    getParentRoute,
    staticData,
    path: 'payroll/costs',
    validateSearch: costFilters,
    loader: onIntent(costFilters, prefetchCosts),
    component: lazyRouteComponent(
      () => import('./costs/CostsPage'),
      'CostsPage',
    ),
  }),
] as const;
