import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Toasts } from '../components/feedback/Toasts';
import { ClashCheck } from '../screens/agencies/ClashCheck';
import { Greeting } from '../screens/agencies/Greeting';
import { ClockScreen } from '../screens/attendance/ClockScreen';
import { AvailabilityScreen } from '../screens/availability/AvailabilityScreen';
import { TimeOffFormScreen } from '../screens/availability/TimeOffFormScreen';
import { TimeOffListScreen } from '../screens/availability/TimeOffListScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { DocumentFormScreen } from '../screens/documents/DocumentFormScreen';
import { DocumentListScreen } from '../screens/documents/DocumentListScreen';
import { DocumentScreen } from '../screens/documents/DocumentScreen';
import { ExpenseFormScreen } from '../screens/expenses/ExpenseFormScreen';
import { ExpenseListScreen } from '../screens/expenses/ExpenseListScreen';
import { ExpenseScreen } from '../screens/expenses/ExpenseScreen';
import { FormScreen } from '../screens/forms/FormScreen';
import { InboxBanner } from '../screens/inbox/InboxBanner';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { BookedAheadScreen } from '../screens/pay/BookedAheadScreen';
import { HoursQueryScreen } from '../screens/pay/HoursQueryScreen';
import { PaymentListScreen } from '../screens/pay/PaymentListScreen';
import { PaymentScreen } from '../screens/pay/PaymentScreen';
import { UnpaidScreen } from '../screens/pay/UnpaidScreen';
import { WorkedShiftsScreen } from '../screens/pay/WorkedShiftsScreen';
import { NewPasswordScreen } from '../screens/profile/NewPasswordScreen';
import { PersonalDetailsScreen } from '../screens/profile/PersonalDetailsScreen';
import { PrivacyScreen } from '../screens/profile/PrivacyScreen';
import { ApplicationsScreen } from '../screens/shifts/ApplicationsScreen';
import { ShiftScreen } from '../screens/shifts/ShiftScreen';
import { StaleTerms } from '../screens/shifts/terms/StaleTerms';
import type { Routes } from '../types/routes';
import { HomeTabs } from './HomeTabs';
import { linking } from './links';
import { useNavigationLook } from './useNavigationLook';

const Stack = createNativeStackNavigator<Routes>();

const AT_HOME = { routes: [{ name: 'Home' }] };

interface SignedInStackProps {
  /** Ignores the link that launched the app. */
  startsAtHome: boolean;
  onReady: () => void;
}

export function SignedInStack({
  startsAtHome,
  onReady,
}: SignedInStackProps): React.JSX.Element {
  const { theme, screenOptions } = useNavigationLook();
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={startsAtHome ? AT_HOME : undefined}
      onReady={onReady}
      documentTitle={{ enabled: false }}
    >
      <Toasts>
        <StaleTerms>
          <ClashCheck>
            <Stack.Navigator screenOptions={screenOptions}>
              <Stack.Screen name="Home" component={HomeTabs} />
              <Stack.Screen name="Shift" component={ShiftScreen} />
              <Stack.Screen
                name="Applications"
                component={ApplicationsScreen}
              />
              <Stack.Screen name="Calendar" component={CalendarScreen} />
              <Stack.Screen name="Clock" component={ClockScreen} />
              <Stack.Screen name="Inbox" component={InboxScreen} />
              <Stack.Screen name="Outbox" component={OutboxScreen} />
              <Stack.Screen name="Form" component={FormScreen} />
              <Stack.Screen name="ExpenseList" component={ExpenseListScreen} />
              <Stack.Screen name="Expense" component={ExpenseScreen} />
              <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
              <Stack.Screen
                name="DocumentList"
                component={DocumentListScreen}
              />
              <Stack.Screen name="Document" component={DocumentScreen} />
              <Stack.Screen
                name="DocumentForm"
                component={DocumentFormScreen}
              />
              <Stack.Screen
                name="PersonalDetails"
                component={PersonalDetailsScreen}
              />
              <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
              <Stack.Screen name="BookedAhead" component={BookedAheadScreen} />
              <Stack.Screen name="HoursQuery" component={HoursQueryScreen} />
              <Stack.Screen name="PaymentList" component={PaymentListScreen} />
              <Stack.Screen name="Payment" component={PaymentScreen} />
              <Stack.Screen name="Unpaid" component={UnpaidScreen} />
              <Stack.Screen
                name="WorkedShifts"
                component={WorkedShiftsScreen}
              />
              <Stack.Screen
                name="Availability"
                component={AvailabilityScreen}
              />
              <Stack.Screen name="TimeOffForm" component={TimeOffFormScreen} />
              <Stack.Screen name="TimeOffList" component={TimeOffListScreen} />
            </Stack.Navigator>
          </ClashCheck>
        </StaleTerms>
        <Greeting />
        <InboxBanner />
      </Toasts>
    </NavigationContainer>
  );
}
