import { passwordChangeSchema } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { Notice } from '../../components/feedback/Notice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { PasswordField } from '../../components/inputs/PasswordField';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { Text } from '../../components/text/Text';
import { useReturnKeys } from '../../hooks/useReturnKeys';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useUnanswered } from '../../hooks/useUnanswered';
import type { ScreenProps } from '../../types/routes';

export function NewPasswordScreen({
  navigation,
}: ScreenProps<'NewPassword'>): React.JSX.Element {
  const { t } = useTranslation();
  const { account } = useServices();
  const toast = useToast();
  const [changePassword, maybeSet] = useUnanswered(account.changePassword);
  const { bind, submit, unsaved } = useSchemaForm(
    passwordChangeSchema,
    { current: '', password: '' },
    changePassword,
    () => {
      toast(t('profile.password.changed'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  );
  const returnKey = useReturnKeys(['current', 'password'], submit.run);

  return (
    <Screen header={<ScreenHeader title={t('profile.password.title')} />}>
      <Scroll>
        <Text color="muted">{t('profile.password.message')}</Text>
        <PasswordField
          label={t('profile.password.current')}
          {...bind('current')}
          {...returnKey('current')}
        />
        <PasswordField
          isNew
          label={t('auth.newPassword')}
          {...bind('password')}
          {...returnKey('password')}
        />
        {maybeSet && <Notice tone="warning" message={t('auth.maybeSet')} />}
        <OnlineButton label={t('profile.password.submit')} action={submit} />
        <Text variant="detail" color="muted" centered>
          {t('profile.password.forgotten')}
        </Text>
      </Scroll>
      <DiscardGuard unsaved={unsaved} />
    </Screen>
  );
}
