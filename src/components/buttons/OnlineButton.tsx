import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOnline } from '../../redux/selectors/connection';
import { Notice } from '../feedback/Notice';
import { Stack } from '../layout/Stack';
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
        <Notice
          tone="warning"
          icon={CloudOff}
          message={t('common.needsConnection')}
        />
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
