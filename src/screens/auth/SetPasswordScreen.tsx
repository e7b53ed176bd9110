import { passwordByCodeSchema } from '@callmark/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { Notice } from '../../components/feedback/Notice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { PasswordField } from '../../components/inputs/PasswordField';
import { TextField } from '../../components/inputs/TextField';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useReturnKeys } from '../../hooks/useReturnKeys';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useUnanswered } from '../../hooks/useUnanswered';
import type { SignedOutProps } from '../../types/signed-out-routes';
import { EmailField } from './EmailField';

/** An invitation and a reset differ only in their words. */
export function SetPasswordScreen({
  route,
}: SignedOutProps<'SetPassword'>): React.JSX.Element {
  const { email, code = '', purpose } = route.params;
  const { t } = useTranslation();
  const { session } = useServices();
  const toast = useToast();
  const [setPassword, maybeSet] = useUnanswered(session.setPassword);
  const { form, bind, submit } = useSchemaForm(
    passwordByCodeSchema,
    { email, code, password: '' },
    setPassword,
  );
  const returnKey = useReturnKeys(['email', 'code', 'password'], submit.run);
  const resend = useAction(async () => {
    Keyboard.dismiss();
    if (await form.trigger('email')) {
      await session.requestCode(form.getValues('email'));
      submit.reset();
      toast(t('auth.code.resent'));
    }
  });

  return (
    <Screen header={<ScreenHeader title={t(`auth.${purpose}.title`)} />}>
      <Scroll>
        <Text color="muted">
          {t(code ? 'auth.invitation.linked' : `auth.${purpose}.message`)}
        </Text>
        <EmailField {...bind('email')} {...returnKey('email')} />
        <TextField
          label={t('auth.code.label')}
          hint={t('auth.code.hint')}
          icon={KeyRound}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="one-time-code"
          {...bind('code')}
          {...returnKey('code')}
        />
        <PasswordField
          isNew
          label={t('auth.newPassword')}
          {...bind('password')}
          {...returnKey('password')}
        />
        {maybeSet && <Notice tone="warning" message={t('auth.maybeSet')} />}
        <OnlineButton label={t(`auth.${purpose}.submit`)} action={submit} />
        <Notice message={resend.error} />
        <Button
          small
          variant="quiet"
          label={t('auth.code.resend')}
          busy={resend.busy}
          onPress={resend.run}
        />
      </Scroll>
    </Screen>
  );
}
