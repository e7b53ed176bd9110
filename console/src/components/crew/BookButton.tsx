import type { Suitability } from '@callmark/contract';
import { useWrite } from '../../lib/write';
import { useOpenDialog } from '../overlays/dialogs';
import { type BookingTarget, endpointFor, requestFor } from './booking-target';
import { useT } from './locale';
import { OverrideDialog } from './OverrideDialog';
import { RowButton } from './RowButton';
import { useCheckWording } from './wording';

interface BookButtonProps {
  name: string;
  suitability: Suitability;
  target: BookingTarget;
  onBooked?: () => void;
}

/** Books at once, or asks for a reason if a check fails. It is left out where no override would help. */
export function BookButton({
  suitability,
  ...booking
}: BookButtonProps): React.JSX.Element | null {
  const { name, target, onBooked } = booking;
  const t = useT();
  const word = useCheckWording();
  const openDialog = useOpenDialog();
  const book = useWrite(endpointFor(target), t('booked', { name }));

  if (suitability.failed.length > 0) {
    const reasons = [
      ...word.reasons(suitability),
      ...suitability.qualifications
        .filter(({ status }) => status !== 'valid')
        .map(word.qualification),
    ];
    return (
      <RowButton
        name={name}
        onClick={() =>
          openDialog(close => (
            <OverrideDialog {...booking} reasons={reasons} onClose={close} />
          ))
        }
      >
        {t('override.action')}
      </RowButton>
    );
  }
  return suitability.cause ? null : (
    <RowButton
      name={name}
      loading={book.isPending}
      onClick={async () => (await book.run(requestFor(target))) && onBooked?.()}
    >
      {t('book')}
    </RowButton>
  );
}
