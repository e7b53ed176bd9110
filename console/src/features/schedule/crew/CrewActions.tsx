import type { CrewGroup, CrewPlace } from '@callmark/contract';
import type { ReactNode } from 'react';
import { api } from '../../../api';
import { BookButton } from '../../../components/crew/BookButton';
import { CancelBookingDialog } from '../../../components/crew/CancelBookingDialog';
import { DeclineDialog } from '../../../components/crew/DeclineDialog';
import { RowButton } from '../../../components/crew/RowButton';
import { hasArrived } from '../../../components/crew/standing';
import { useOpenDialog } from '../../../components/overlays/dialogs';
import { useWrite } from '../../../lib/write';
import { useT } from './locale';

interface CrewActionsProps {
  place: CrewPlace;
  group: CrewGroup;
}

export function CrewActions({ place, group }: CrewActionsProps): ReactNode {
  const { id, name, standing, suitability } = place;
  const t = useT();
  const openDialog = useOpenDialog();
  const keep = useWrite(api.keepBooking, t('kept', { name }));
  const withdraw = useWrite(api.withdrawOffer, t('withdrawn'));

  if (group === 'applied') {
    return (
      <>
        <RowButton
          name={name}
          quiet
          onClick={() =>
            openDialog(close => (
              <DeclineDialog applicants={[place]} onClose={close} />
            ))
          }
        >
          {t('decline')}
        </RowButton>
        {suitability && (
          <BookButton
            name={name}
            suitability={suitability}
            target={{ applicationId: id }}
          />
        )}
      </>
    );
  }
  if (standing === 'offered') {
    return (
      <RowButton
        name={name}
        quiet
        loading={withdraw.isPending}
        onClick={() => withdraw.run({ params: { id } })}
      >
        {t('withdraw')}
      </RowButton>
    );
  }
  if (group !== 'booked' || hasArrived(place)) {
    return null;
  }
  const hasAsked = standing === 'asks_to_drop_out';
  return (
    <>
      {hasAsked && (
        <RowButton
          name={name}
          quiet
          loading={keep.isPending}
          onClick={() => keep.run({ params: { id } })}
        >
          {t('keep')}
        </RowButton>
      )}
      <RowButton
        name={name}
        quiet={!hasAsked}
        onClick={() =>
          openDialog(close => (
            <CancelBookingDialog booking={place} onClose={close} />
          ))
        }
      >
        {t(hasAsked ? 'release' : 'takeOff')}
      </RowButton>
    </>
  );
}
