import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectWayIn } from '../../redux/selectors/session';
import { CenteredScreen } from './CenteredScreen';
import { Headline } from './Headline';
import { UnlockButton } from './UnlockButton';

/** The lock screen shows nothing about the person who is signed in. */
export function LockScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { unlock } = useServices();
  const way = useAppSelector(selectWayIn);
  return (
    <CenteredScreen
      actions={
        <>
          <UnlockButton promptsAtOnce />
          <Button
            variant="quiet"
            label={t(`auth.lock.instead.${way}`)}
            onPress={unlock.fallBack}
          />
        </>
      }
    >
      <Headline title={t('auth.lock.title')} message={t('auth.lock.message')} />
    </CenteredScreen>
  );
}
