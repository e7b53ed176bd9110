import type { LinkingOptions } from '@react-navigation/native';
import type { Routes, TabRoutes } from '../types/routes';

const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Shifts: 'shifts',
  Open: 'open',
  Pay: 'pay',
  Profile: 'profile',
};

const STACK_PATHS: Record<Exclude<keyof Routes, 'Home'>, string> = {
  Shift: 'shifts/:id',
  Applications: 'applications',
  Calendar: 'calendar',
  Clock: 'shifts/:shiftId/check/:direction',
  Inbox: 'inbox',
  Outbox: 'outbox',
  Form: 'shifts/:shiftId/forms/:formId',
  ExpenseList: 'expenses',
  ExpenseForm: 'expenses/claim',
  Expense: 'expenses/:id',
  DocumentList: 'documents',
  DocumentForm: 'documents/upload',
  Document: 'documents/:id',
  BookedAhead: 'booked',
  Unpaid: 'unpaid',
  PaymentList: 'payments',
  Payment: 'payments/:id',
  WorkedShifts: 'worked',
  HoursQuery: 'shifts/:shiftId/hours',
  Availability: 'availability',
  TimeOffList: 'time-off',
  TimeOffForm: 'time-off/request',
  PersonalDetails: 'profile/details',
  NewPassword: 'profile/password',
  Privacy: 'privacy',
};

export const linking: LinkingOptions<Routes> = {
  prefixes: ['callmark://'],
  config: {
    initialRouteName: 'Home',
    screens: { Home: { screens: TAB_PATHS }, ...STACK_PATHS },
  },
};
