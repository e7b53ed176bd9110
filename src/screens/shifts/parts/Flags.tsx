import { hasBegun, hasEnded, type Shift } from '@callmark/contract';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components/badges/StatusPill';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useSelectorNow } from '../../../hooks/useNow';
import { selectMessagesOfShift } from '../../../redux/selectors/inbox';
import { selectMove } from '../../../redux/selectors/moves';
import type { Stage } from '../../../redux/selectors/stage';
import { StagePill } from './StagePill';
import { useNewTerms, useReleaseRequest } from './useBooking';

interface FlagsProps {
  shift: Shift;
  stage: Stage;
}

/** Pills for what the stage does not say. They go in a wrapping row. */
export function Flags({ shift, stage }: FlagsProps): React.JSX.Element {
  const { t } = useTranslation();
  const newTerms = useNewTerms(shift);
  const request = useReleaseRequest(shift);
  const begun = useSelectorNow(
    (state, now) =>
      hasBegun(shift, now) &&
      !hasEnded(shift, now) &&
      selectMove(state, shift, now) !== null,
  );
  const unread = useAppSelector(state =>
    selectMessagesOfShift(state, shift).some(({ read }) => !read),
  );
  return (
    <>
      {request && stage !== 'releasing' && <StagePill stage="releasing" />}
      {newTerms && (
        <StatusPill tone="warning" label={t('shifts.newTerms.pill')} />
      )}
      {begun && <StatusPill tone="warning" label={t('shifts.begun')} />}
      {unread && (
        <StatusPill
          tone="info"
          icon={MessageSquareText}
          label={t('shifts.messages.unread')}
        />
      )}
    </>
  );
}
