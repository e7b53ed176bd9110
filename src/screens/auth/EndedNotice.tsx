import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectHasOtherAgency } from '../../redux/selectors/agencies';
import { selectEndedSession } from '../../redux/selectors/session';

/** Says which agency's session ended, and why. */
export function EndedNotice(): React.JSX.Element | null {
  const { t } = useTranslation();
  const { session } = useServices();
  const ended = useAppSelector(selectEndedSession);
  const hasOther = useAppSelector(selectHasOtherAgency);
  return (
    ended && (
      <Notice
        tone={ended.cause === 'closed' ? 'warning' : 'info'}
        message={t(`auth.signIn.${ended.cause}`, { agency: ended.agencyName })}
      >
        {hasOther && (
          <Button
            small
            variant="secondary"
            label={t('auth.signIn.remove')}
            onPress={session.signOut}
          />
        )}
      </Notice>
    )
  );
}
