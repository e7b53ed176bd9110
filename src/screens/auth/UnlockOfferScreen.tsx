import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { useAction } from '../../hooks/useAction';
import { useBiometry } from '../../hooks/useBiometry';
import { useServices } from '../../hooks/useServices';
import { CenteredScreen } from './CenteredScreen';
import { Headline } from './Headline';

export function UnlockOfferScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { unlock } = useServices();
  const { kind, icon } = useBiometry();
  const enable = useAction(() => unlock.setEnabled(true));
  return (
    <CenteredScreen
      actions={
        <>
          <Button
            label={t('auth.offer.accept')}
            busy={enable.busy}
            onPress={enable.run}
          />
          <Button
            variant="quiet"
            label={t('common.notNow')}
            onPress={unlock.declineOffer}
          />
        </>
      }
    >
      <Headline
        icon={icon}
        title={t(`auth.biometry.${kind}.unlock`)}
        message={t('auth.offer.message')}
      />
      <Notice message={enable.error} />
    </CenteredScreen>
  );
}
