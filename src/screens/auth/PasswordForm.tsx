import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { PasswordField } from '../../components/inputs/PasswordField';
import { Stack } from '../../components/layout/Stack';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';
import { useReturnKeys } from '../../hooks/useReturnKeys';
import { EmailField } from './EmailField';
import type { SignIn } from './useSignIn';

export function PasswordForm({
  bind,
  submit,
  agencies,
  chooseAgency,
  closeChoice,
}: SignIn): React.JSX.Element {
  const { t } = useTranslation();
  const returnKey = useReturnKeys(['email', 'password'], submit.run);
  return (
    <Stack gap="xl">
      <Stack gap="lg">
        <EmailField {...bind('email')} {...returnKey('email')} />
        <PasswordField
          label={t('auth.password')}
          {...bind('password')}
          {...returnKey('password')}
        />
      </Stack>
      <OnlineButton label={t('auth.signIn.submit')} action={submit} />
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
    </Stack>
  );
}
