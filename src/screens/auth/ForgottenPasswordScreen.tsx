import { codeRequestSchema } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { Text } from '../../components/text/Text';
import { useReturnKeys } from '../../hooks/useReturnKeys';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import type { SignedOutProps } from '../../types/signed-out-routes';
import { EmailField } from './EmailField';

export function ForgottenPasswordScreen({
  navigation,
  route,
}: SignedOutProps<'ForgottenPassword'>): React.JSX.Element {
  const { t } = useTranslation();
  const { session } = useServices();
  const { bind, submit } = useSchemaForm(
    codeRequestSchema,
    route.params,
    async ({ email }) => {
      await session.requestCode(email);
      navigation.navigate('SetPassword', { email, purpose: 'reset' });
    },
  );
  const returnKey = useReturnKeys(['email'], submit.run);

  return (
    <Screen header={<ScreenHeader title={t('auth.forgotten.title')} />}>
      <Scroll>
        <Text color="muted">{t('auth.forgotten.message')}</Text>
        <EmailField {...bind('email')} {...returnKey('email')} />
        <OnlineButton label={t('auth.forgotten.submit')} action={submit} />
        <Button
          small
          variant="quiet"
          label={t('auth.forgotten.haveCode')}
          onPress={() =>
            navigation.navigate('SetPassword', {
              email: bind('email').value,
              purpose: 'codeInHand',
            })
          }
        />
      </Scroll>
    </Screen>
  );
}
