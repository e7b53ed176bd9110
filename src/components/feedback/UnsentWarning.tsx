import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectUnsentCount } from '../../redux/selectors/outbox';
import { Notice } from './Notice';

/** Goes beside every way to sign out, and draws nothing once all has been sent. */
export function UnsentWarning(): React.JSX.Element | null {
  const { t } = useTranslation();
  const unsent = useAppSelector(selectUnsentCount);
  return unsent > 0 ? (
    <Notice
      tone="warning"
      title={t('profile.signOut.unsentTitle', { count: unsent })}
      message={t('profile.signOut.unsentMessage')}
    />
  ) : null;
}
