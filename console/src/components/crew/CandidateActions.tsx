import type { Shift, ShiftCandidate } from '@callmark/contract';
import { api } from '../../api';
import { useBulk } from '../table/bulk';
import { BookButton } from './BookButton';
import { useT } from './locale';
import { RowButton } from './RowButton';
import { isBooked } from './standing';
import { StandingPill } from './StandingPill';

interface CandidateActionsProps {
  shift: Pick<Shift, 'id' | 'status'>;
  person: ShiftCandidate;
  onBooked: () => void;
}

export function CandidateActions({
  shift,
  person: { id, name, standing, suitability },
  onBooked,
}: CandidateActionsProps): React.JSX.Element {
  const t = useT();
  const offer = useBulk(api.makeOffers, count => t('offered', { count }));
  if (standing && isBooked({ standing })) {
    return <StandingPill standing={standing} />;
  }
  const mayOffer =
    shift.status === 'open' &&
    standing !== 'offered' &&
    (!suitability.cause || suitability.failed.length > 0);
  return (
    <>
      {mayOffer && (
        <RowButton
          name={name}
          quiet
          loading={offer.isPending}
          onClick={() =>
            offer.run(
              { body: { shiftId: shift.id, talentIds: [id] } },
              () => name,
            )
          }
        >
          {t('offer')}
        </RowButton>
      )}
      <BookButton
        name={name}
        suitability={suitability}
        target={{ talentId: id, shiftId: shift.id }}
        onBooked={onBooked}
      />
    </>
  );
}
