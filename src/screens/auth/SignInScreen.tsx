import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectWayIn } from '../../redux/selectors/session';
import type { SignedOutProps } from '../../types/signed-out-routes';
import { CenteredScreen } from './CenteredScreen';
import { EndedNotice } from './EndedNotice';
import { Headline } from './Headline';
import { PasswordForm } from './PasswordForm';
import { SignInBar } from './SignInBar';
import { UnlockButton } from './UnlockButton';
import { useOccasion } from './useOccasion';
import { useSignIn } from './useSignIn';

/** Also the screen that adds an agency, and the one that the lock falls back to. */
export function SignInScreen({
  navigation,
}: SignedOutProps<'SignIn'>): React.JSX.Element {
  const { t } = useTranslation();
  const occasion = useOccasion();
  const usualWay = useAppSelector(selectWayIn);
  const [anotherWay, setAnotherWay] = useState(false);
  const way = anotherWay ? 'password' : usualWay;
  const isNew = occasion === 'first' || occasion === 'adding';
  const signIn = useSignIn();
  const email = signIn.bind('email').value;

  const [title, message] = (
    {
      first: ['auth.signIn.welcome', 'auth.signIn.message'],
      adding: ['agencies.add', 'agencies.addMessage'],
      ended: ['auth.signIn.welcomeBack', 'auth.signIn.message'],
      locked: ['auth.signIn.welcomeBack', `auth.signIn.locked.${way}`],
    } as const
  )[occasion];
  const sso = {
    label: t('auth.signIn.sso'),
    onPress: () => navigation.navigate('SingleSignOn'),
  };
  const otherWay = {
    label: t('auth.signIn.anotherWay'),
    onPress: () => setAnotherWay(true),
  };
  const invitation = {
    label: t('auth.signIn.invitation'),
    onPress: () =>
      navigation.navigate('SetPassword', { email, purpose: 'invitation' }),
  };

  return (
    <CenteredScreen
      bar={<SignInBar />}
      actions={
        <Stack>
          <Button small variant="quiet" {...(way === 'sso' ? otherWay : sso)} />
          {!isNew && <Button small variant="quiet" {...invitation} />}
        </Stack>
      }
    >
      <Headline small title={t(title)} message={t(message)} />
      <EndedNotice />
      <Stack gap="sm">
        {isNew && (
          <Stack gap="lg">
            <Button variant="tinted" icon={MailOpen} {...invitation} />
            <Text variant="detail" color="muted" centered>
              {t('auth.signIn.or')}
            </Text>
          </Stack>
        )}
        {way === 'sso' ? <Button {...sso} /> : <PasswordForm {...signIn} />}
        {occasion === 'locked' && <UnlockButton variant="secondary" />}
        {way === 'password' && (
          <Button
            small
            variant="quiet"
            label={t('auth.signIn.forgotten')}
            onPress={() => navigation.navigate('ForgottenPassword', { email })}
          />
        )}
      </Stack>
    </CenteredScreen>
  );
}
