import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { UnsentWarning } from '../../components/feedback/UnsentWarning';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectProfile } from '../../redux/selectors/session';
import { CenteredScreen } from './CenteredScreen';
import { Headline } from './Headline';

/** Stands in for the navigator after a crash in rendering. Signing out clears the cache, in case a record is the cause. */
export function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): React.JSX.Element {
  const { t } = useTranslation();
  const { session, device } = useServices();
  const hasSession = useAppSelector(state => selectProfile(state) !== null);
  const signOut = useAction(async () => {
    await session.signOut();
    resetErrorBoundary();
  });

  useEffect(() => {
    device.hideSplash();
  }, [device]);

  return (
    <CenteredScreen
      actions={
        <>
          <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
          {hasSession && (
            <Button
              variant="quiet"
              label={t('auth.recovery.signOut')}
              busy={signOut.busy}
              onPress={signOut.run}
            />
          )}
        </>
      }
    >
      <Headline
        icon={TriangleAlert}
        tone="warning"
        title={t('auth.recovery.title')}
        message={t('auth.recovery.message')}
      />
      <UnsentWarning />
    </CenteredScreen>
  );
}
