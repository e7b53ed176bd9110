import type { Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/layout/Stack';
import { AnswerButton } from '../parts/AnswerButton';
import { useMove } from '../parts/useApplying';
import { useNewTerms } from '../parts/useBooking';
import { TermsChanges } from '../terms/TermsChanges';
import { DropOut } from './DropOut';
import { Pending } from './Pending';

interface NewTermsProps {
  shift: Shift;
}

/** What the agency has changed since the person applied or was booked, to accept or walk away from. */
export function NewTerms({ shift }: NewTermsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const application = useNewTerms(shift);
  const offered = useMove(shift) === 'accept';
  if (!application?.agreedTerms) {
    return null;
  }
  return (
    <Pending
      title={t('shifts.newTerms.title')}
      message={t(
        `shifts.newTerms.${application.status === 'booked' ? 'booked' : 'applied'}`,
      )}
    >
      <TermsChanges before={application.agreedTerms} after={shift} />
      {/* With an offer, accepting also books, so only the offer's own buttons do it. */}
      {!offered && (
        <Stack gap="sm">
          <AnswerButton
            small
            answer="accept"
            applicationId={application.id}
            shift={shift}
          />
          <DropOut shift={shift} />
        </Stack>
      )}
    </Pending>
  );
}
