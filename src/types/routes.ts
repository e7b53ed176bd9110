import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Shifts: undefined;
  Open: undefined;
  Pay: undefined;
  Profile: undefined;
};

/** A record that is still in the outbox is opened by the id that it will have on the server. */
export type Routes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;

  Shift: { id: string };
  Applications: undefined;
  Calendar: undefined;
  Clock: { shiftId: string; direction: 'in' | 'out' };
  Inbox: undefined;
  Outbox: undefined;

  Form: { shiftId: string; formId: string };

  ExpenseList: undefined;
  Expense: { id: string };
  /** `id` edits or fixes an expense; `copyOf` and `shiftId` prefill a new one. */
  ExpenseForm: { id?: string; copyOf?: string; shiftId?: string } | undefined;

  DocumentList: undefined;
  Document: { id: string };
  /** `id` fixes a refused upload, and `qualificationId` starts one that proves it. */
  DocumentForm:
    { id?: string; replacesId?: string; qualificationId?: string } | undefined;

  BookedAhead: undefined;
  Unpaid: undefined;
  PaymentList: { status?: 'pending' | 'paid' } | undefined;
  Payment: { id: string };
  /** `month`, by its first day, leaves the others out. */
  WorkedShifts: { month?: string } | undefined;
  HoursQuery: { shiftId: string };

  Availability: undefined;
  TimeOffList: undefined;
  /** `day` fills in both dates. */
  TimeOffForm: { day?: string } | undefined;

  PersonalDetails: undefined;
  NewPassword: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Home'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
