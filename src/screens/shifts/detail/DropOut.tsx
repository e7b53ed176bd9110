import { LIMITS, type Shift } from '@callmark/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { OnlineButton } from '../../../components/buttons/OnlineButton';
import { TextField } from '../../../components/inputs/TextField';
import { Stack } from '../../../components/layout/Stack';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/text/Text';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { useSignedIn } from '../../../hooks/useSignedIn';
import { useToast } from '../../../hooks/useToast';
import { useBookingToRelease, useNewTerms } from '../parts/useBooking';

interface DropOutProps {
  shift: Shift;
}

/** "Can't make it", which says first whether it cancels the booking or only asks to. */
export function DropOut({ shift }: DropOutProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { bookings } = useServices();
  const { agency } = useSignedIn();
  const toast = useToast();
  const toRelease = useBookingToRelease(shift);
  const newTerms = useNewTerms(shift);
  const [opened, setOpened] = useState<{ atOnce: boolean }>();
  const [reason, setReason] = useState('');
  // A sheet that opened as a request stays one, whatever the agency changes meanwhile.
  const effect = opened?.atOnce && toRelease?.atOnce ? 'cancel' : 'request';

  const release = useAction(async (applicationId: string) => {
    const requestOnly = effect === 'request';
    const { status } = await bookings.release(applicationId, {
      reason,
      requestOnly,
    });
    setOpened(undefined);
    toast(
      t(`shifts.release.${status === 'booked' ? 'request' : 'cancel'}.done`),
    );
  });

  function close(): void {
    setOpened(undefined);
    release.reset();
  }

  if (opened && !toRelease) {
    close();
  }
  if (!toRelease) {
    return null;
  }
  return (
    <>
      <Button
        small
        variant="danger"
        label={t('shifts.release.action')}
        onPress={() => setOpened(toRelease)}
      />
      {opened && (
        <Sheet title={t(`shifts.release.${effect}.title`)} onClose={close}>
          <Stack gap="lg">
            <Text color="muted">
              {newTerms && effect === 'cancel'
                ? t('shifts.release.onNewTerms')
                : t(`shifts.release.${effect}.message`, {
                    hours: agency.releaseNoticeHours,
                  })}
            </Text>
            <TextField
              optional
              multiline
              label={t('shifts.release.reason')}
              maxLength={LIMITS.textLength}
              value={reason}
              onChange={setReason}
            />
            <Stack gap="sm">
              <OnlineButton
                variant="danger"
                label={t(`shifts.release.${effect}.confirm`)}
                action={{ ...release, run: () => release.run(toRelease.id) }}
              />
              <Button
                variant="secondary"
                label={t('shifts.release.keep')}
                onPress={close}
              />
            </Stack>
          </Stack>
        </Sheet>
      )}
    </>
  );
}
