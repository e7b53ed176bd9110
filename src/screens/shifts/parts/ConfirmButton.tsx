import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { useAction } from '../../../hooks/useAction';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { selectIsOnline } from '../../../redux/selectors/connection';

interface ConfirmButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'small' | 'variant'
> {
  applicationId: string;
}

export function ConfirmButton({
  applicationId,
  ...look
}: ConfirmButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { bookings } = useServices();
  const toast = useToast();
  const online = useAppSelector(selectIsOnline);
  const confirm = useAction(async () => {
    await bookings.confirm(applicationId);
    toast(t('shifts.confirm.done'));
  });
  return (
    <Stack gap="sm">
      <Notice message={confirm.error} />
      <Button
        {...look}
        icon={ThumbsUp}
        label={t('shifts.confirm.action')}
        disabled={!online}
        busy={confirm.busy}
        onPress={confirm.run}
      />
      {!online && (
        <Text variant="detail" color="muted" centered>
          {t('shifts.confirm.offline')}
        </Text>
      )}
    </Stack>
  );
}
