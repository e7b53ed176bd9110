import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOnline } from '../../redux/selectors/connection';
import { Notice } from '../feedback/Notice';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Button } from './Button';

interface OnlineButtonProps {
  label: string;
  action: Action;
  variant?: ComponentProps<typeof Button>['variant'];
}

/** Runs an action that needs the server, and says above itself why it cannot or did not. */
export function OnlineButton({
  label,
  action,
  variant,
}: OnlineButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const online = useAppSelector(selectIsOnline);
  return (
    <Stack gap="md">
      {online ? (
        <Notice message={action.error} />
      ) : (
        // Kept small: in a footer, with the keyboard up, it must leave room for the form.
        <Row role="status" style={styles.reason}>
          <Icon glyph={CloudOff} size={16} color="warning" />
          <Text variant="label" color="warning" maxFontSizeMultiplier={1.3}>
            {t('common.needsConnection')}
          </Text>
        </Row>
      )}
      <Button
        variant={variant}
        label={label}
        busy={action.busy}
        disabled={!online}
        onPress={action.run}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  reason: { justifyContent: 'center' },
});
