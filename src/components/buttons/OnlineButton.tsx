import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOnline } from '../../redux/selectors/connection';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import { ActionButton, type ActionButtonProps } from './ActionButton';

/** For an action that needs the server: offline, it is disabled and says why. */
export function OnlineButton(
  props: Omit<ActionButtonProps, 'disabled'>,
): React.JSX.Element {
  const { t } = useTranslation();
  const online = useAppSelector(selectIsOnline);
  return (
    <Stack gap="sm">
      {!online && (
        // Kept small: in a footer, with the keyboard up, it must leave room for the form.
        <Text
          role="status"
          variant="label"
          color="warning"
          maxFontSizeMultiplier={1.3}
          centered
        >
          {t('common.needsConnection')}
        </Text>
      )}
      <ActionButton {...props} disabled={!online} />
    </Stack>
  );
}
