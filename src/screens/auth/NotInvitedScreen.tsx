import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useServices } from '../../hooks/useServices';
import { CenteredScreen } from './CenteredScreen';
import { Headline } from './Headline';

export function NotInvitedScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { session } = useServices();
  return (
    <CenteredScreen
      actions={
        <Button
          label={t('auth.notInvited.back')}
          onPress={session.backToSignIn}
        />
      }
    >
      <Headline
        icon={Mail}
        tone="info"
        title={t('auth.notInvited.title')}
        message={t('auth.notInvited.message')}
      />
    </CenteredScreen>
  );
}
