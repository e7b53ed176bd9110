import { ssoAuthorizeSchema } from '@callmark/contract';
import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { TextField } from '../../components/inputs/TextField';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useReturnKeys } from '../../hooks/useReturnKeys';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { selectAgencySlug } from '../../redux/selectors/preferences';

const shortNameSchema = ssoAuthorizeSchema.pick({ agency: true });

export function SingleSignOnScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { session } = useServices();
  const remembered = useAppSelector(selectAgencySlug);
  const { bind, submit } = useSchemaForm(
    shortNameSchema,
    { agency: remembered },
    ({ agency }) => session.signInWithSso(agency),
  );
  const returnKey = useReturnKeys(['agency'], submit.run);

  return (
    <Screen header={<ScreenHeader title={t('auth.sso.title')} />}>
      <Scroll>
        <Text color="muted">{t('auth.sso.message')}</Text>
        <TextField
          label={t('auth.sso.shortName')}
          hint={t('auth.sso.hint')}
          icon={Building}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          {...bind('agency')}
          {...returnKey('agency')}
        />
        <OnlineButton label={t('common.continue')} action={submit} />
      </Scroll>
    </Screen>
  );
}
