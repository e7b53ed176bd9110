import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOnline } from '../../redux/selectors/connection';
import { ButtonWarning } from '../feedback/ButtonWarning';
import { Stack } from '../layout/Stack';
import { ActionButton, type ActionButtonProps } from './ActionButton';

/** For an action that needs the server: offline, it is disabled and says why. */
export function OnlineButton(
  props: Omit<ActionButtonProps, 'disabled'>,
): React.JSX.Element {
  const { t } = useTranslation();
  const online = useAppSelector(selectIsOnline);
  return (
    <Stack gap="sm">
      {!online && <ButtonWarning>{t('common.needsConnection')}</ButtonWarning>}
      <ActionButton {...props} disabled={!online} />
    </Stack>
  );
}
