import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Toasts } from '../components/feedback/Toasts';
import { ForgottenPasswordScreen } from '../screens/auth/ForgottenPasswordScreen';
import { SetPasswordScreen } from '../screens/auth/SetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SingleSignOnScreen } from '../screens/auth/SingleSignOnScreen';
import type { SignedOutRoutes } from '../types/signed-out-routes';
import { useNavigationLook } from './useNavigationLook';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutStack(): React.JSX.Element {
  const { theme, screenOptions } = useNavigationLook();
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Toasts>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SingleSignOn" component={SingleSignOnScreen} />
          <Stack.Screen
            name="ForgottenPassword"
            component={ForgottenPasswordScreen}
          />
          <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
        </Stack.Navigator>
      </Toasts>
    </NavigationContainer>
  );
}
