import { createRoute, lazyRouteComponent } from '@tanstack/react-router';
import { frameRoute } from '../../lib/routes';

const payrollRoute = createRoute({
  getParentRoute: () => frameRoute,
  path: 'payroll',
  staticData: { permission: 'payments' },
  component: lazyRouteComponent(() => import('./PayrollPage'), 'PayrollPage'),
});

export const payrollRoutes = [payrollRoute] as const;
