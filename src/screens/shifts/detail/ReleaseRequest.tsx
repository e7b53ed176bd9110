import type { Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { ContactAgency } from '../../../components/buttons/ContactAgency';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { AnswerButton } from '../parts/AnswerButton';
import { useReleaseRequest } from '../parts/useBooking';
import { Pending } from './Pending';

interface ReleaseRequestProps {
  shift: Shift;
}

/** A request to drop out, for as long as the agency has not answered it. */
export function ReleaseRequest({
  shift,
}: ReleaseRequestProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const booking = useReleaseRequest(shift);
  return booking ? (
    <Pending
      title={t('shifts.release.asked')}
      message={t('shifts.release.stillBooked')}
    >
      {booking.releaseReason ? (
        <Text variant="detail">
          {t('shifts.release.given', { reason: booking.releaseReason })}
        </Text>
      ) : null}
      <Stack gap="xs">
        <AnswerButton
          small
          variant="secondary"
          answer="takeBackRelease"
          applicationId={booking.id}
          shift={shift}
        />
        <ContactAgency />
      </Stack>
    </Pending>
  ) : null;
}
