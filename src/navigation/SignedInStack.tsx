import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Toasts } from '../components/feedback/Toasts';
import { NewPasswordScreen } from '../screens/profile/NewPasswordScreen';
import { PersonalDetailsScreen } from '../screens/profile/PersonalDetailsScreen';
import { PrivacyScreen } from '../screens/profile/PrivacyScreen';
import type { Routes } from '../types/routes';
import { HomeTabs } from './HomeTabs';
import { linking } from './links';
import { useNavigationLook } from './useNavigationLook';

const Stack = createNativeStackNavigator<Routes>();

export function SignedInStack(): React.JSX.Element {
  const { theme, screenOptions } = useNavigationLook();
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Toasts>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen
            name="PersonalDetails"
            component={PersonalDetailsScreen}
          />
          <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Navigator>
      </Toasts>
    </NavigationContainer>
  );
}
