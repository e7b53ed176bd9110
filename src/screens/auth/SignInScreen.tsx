import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { Notice } from '../../components/feedback/Notice';
import { PasswordField } from '../../components/inputs/PasswordField';
import { Stack } from '../../components/layout/Stack';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useReturnKeys } from '../../hooks/useReturnKeys';
import {
  selectSessionExpired,
  selectUnlockNeedsPassword,
} from '../../redux/selectors/session';
import type { SignedOutProps } from '../../types/signed-out-routes';
import { CenteredScreen } from './CenteredScreen';
import { EmailField } from './EmailField';
import { Headline } from './Headline';
import { UnlockButton } from './UnlockButton';
import { useSignIn } from './useSignIn';

/** Also the password screen that the lock falls back to. */
export function SignInScreen({
  navigation,
}: SignedOutProps<'SignIn'>): React.JSX.Element {
  const { t } = useTranslation();
  const expired = useAppSelector(selectSessionExpired);
  const locked = useAppSelector(selectUnlockNeedsPassword);
  const { bind, submit, agencies, chooseAgency, closeChoice } = useSignIn();
  const returnKey = useReturnKeys(['email', 'password'], submit.run);
  const email = bind('email').value;

  return (
    <CenteredScreen
      actions={
        <Stack>
          <Button
            small
            variant="quiet"
            label={t('auth.signIn.sso')}
            onPress={() => navigation.navigate('SingleSignOn')}
          />
          <Button
            small
            variant="quiet"
            label={t('auth.signIn.invitation')}
            onPress={() =>
              navigation.navigate('SetPassword', {
                email,
                purpose: 'invitation',
              })
            }
          />
        </Stack>
      }
    >
      <Headline
        title={t(
          locked || expired ? 'auth.signIn.welcomeBack' : 'auth.signIn.welcome',
        )}
        message={t(locked ? 'auth.signIn.locked' : 'auth.signIn.message')}
      />
      <Stack gap="lg">
        {expired && <Notice tone="info" message={t('auth.signIn.expired')} />}
        <EmailField {...bind('email')} {...returnKey('email')} />
        <PasswordField
          label={t('auth.password')}
          {...bind('password')}
          {...returnKey('password')}
        />
      </Stack>
      <Stack gap="sm">
        <OnlineButton label={t('auth.signIn.submit')} action={submit} />
        {locked && <UnlockButton variant="secondary" />}
        <Button
          small
          variant="quiet"
          label={t('auth.signIn.forgotten')}
          onPress={() => navigation.navigate('ForgottenPassword', { email })}
        />
      </Stack>
      {agencies && (
        <ChoiceSheet
          title={t('auth.signIn.chooseAgency')}
          choices={agencies.map(({ slug, name }) => ({
            value: slug,
            label: name,
            detail: slug,
            icon: Building,
          }))}
          onChoose={chooseAgency}
          onClose={closeChoice}
        />
      )}
    </CenteredScreen>
  );
}
