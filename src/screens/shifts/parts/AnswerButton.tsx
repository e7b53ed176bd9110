import type { Shift } from '@callmark/contract';
import Check from 'lucide-react-native/icons/check';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ComponentProps, use } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../../components/buttons/OnlineButton';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { ClashCheckContext } from '../../agencies/ClashCheck';
import { useOnTermsSeen } from '../terms/useOnTermsSeen';
import { useShiftAction } from './useShiftAction';

const ICONS = { confirm: ThumbsUp, accept: Check, takeBackRelease: Undo2 };

interface AnswerButtonProps extends Pick<
  ComponentProps<typeof OnlineButton>,
  'small' | 'variant'
> {
  answer: keyof typeof ICONS;
  applicationId: string;
  shift: Shift;
}

/** Tells the agency that the person is coming, on the terms that are on screen. */
export function AnswerButton({
  answer,
  applicationId,
  shift,
  ...look
}: AnswerButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { bookings } = useServices();
  const toast = useToast();
  const onTermsSeen = useOnTermsSeen();
  const goesAhead = use(ClashCheckContext);

  async function send(seen: Shift): Promise<void> {
    await bookings[answer](applicationId, seen);
    toast(t(`shifts.answers.${answer}.done`));
  }

  const action = useShiftAction(shift.id, async () => {
    if (answer !== 'accept' || (await goesAhead(shift, 'accept'))) {
      await onTermsSeen({ kind: 'accept', seen: shift, send });
    }
  });
  return (
    <OnlineButton
      {...look}
      icon={ICONS[answer]}
      label={t(`shifts.answers.${answer}.action`)}
      action={action}
    />
  );
}
