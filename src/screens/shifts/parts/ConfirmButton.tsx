import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../../components/buttons/OnlineButton';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

interface ConfirmButtonProps extends Pick<
  ComponentProps<typeof OnlineButton>,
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
  const confirm = useAction(async () => {
    await bookings.confirm(applicationId);
    toast(t('shifts.confirm.done'));
  });
  return (
    <OnlineButton
      {...look}
      icon={ThumbsUp}
      label={t('shifts.confirm.action')}
      action={confirm}
    />
  );
}
