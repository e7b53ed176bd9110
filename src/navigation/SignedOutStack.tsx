import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { Toasts } from '../components/feedback/Toasts';
import { ForgottenPasswordScreen } from '../screens/auth/ForgottenPasswordScreen';
import { SetPasswordScreen } from '../screens/auth/SetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SingleSignOnScreen } from '../screens/auth/SingleSignOnScreen';
import type { SignedOutRoutes } from '../types/signed-out-routes';
import type { Invitation } from './useInvitationLink';
import { useNavigationLook } from './useNavigationLook';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

interface SignedOutStackProps {
  invitation: Invitation | null;
  onInvitationOpened: () => void;
}

export function SignedOutStack({
  invitation,
  onInvitationOpened,
}: SignedOutStackProps): React.JSX.Element {
  const { theme, screenOptions } = useNavigationLook();
  const navigation = useNavigationContainerRef<SignedOutRoutes>();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready && invitation) {
      const params = { ...invitation, purpose: 'invitation' };
      navigation.resetRoot({
        routes: [{ name: 'SignIn' }, { name: 'SetPassword', params }],
      });
      onInvitationOpened();
    }
  }, [ready, invitation, navigation, onInvitationOpened]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      onReady={() => setReady(true)}
      documentTitle={{ enabled: false }}
    >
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
