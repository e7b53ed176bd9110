import type { CrewStanding, Shift, ShiftCandidate } from '@callmark/contract';
import { api } from '../../api';
import { useBulk } from '../table/bulk';
import { BookButton } from './BookButton';
import { useT } from './locale';
import { RowButton } from './RowButton';
import { StandingPill } from './StandingPill';

const BOOKED: CrewStanding[] = [
  'booked',
  'confirmed',
  'new_terms',
  'asks_to_drop_out',
  'checked_in',
  'checked_out',
];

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
  if (standing && BOOKED.includes(standing)) {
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
