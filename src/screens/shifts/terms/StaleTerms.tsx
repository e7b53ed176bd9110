import type { Shift } from '@callmark/contract';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { Stack } from '../../../components/layout/Stack';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormat } from '../../../hooks/useFormat';
import { selectShiftsById } from '../../../redux/selectors/records';
import { space } from '../../../themes/metrics';
import { ClashElsewhere } from '../../agencies/ClashElsewhere';
import { TermsChanges } from './TermsChanges';
import { type Agreement, AskAgainContext } from './useOnTermsSeen';

interface StaleTermsSheetProps {
  agreements: Agreement[];
  onSent: (agreement: Agreement) => void;
  onClose: () => void;
}

function StaleTermsSheet({
  agreements,
  onSent,
  onClose,
}: StaleTermsSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const shifts = useAppSelector(selectShiftsById);
  const current = (seen: Shift): Shift => shifts[seen.id] ?? seen;

  async function sendAll(): Promise<void> {
    for (const agreement of agreements) {
      await agreement.send(current(agreement.seen));
      onSent(agreement);
    }
  }

  const kind = agreements[0]?.kind ?? 'accept';
  return (
    <ConfirmSheet
      title={t('shifts.stale.title', { count: agreements.length })}
      message={t(`shifts.stale.${kind}.message`)}
      confirmLabel={t(`shifts.stale.${kind}.action`)}
      cancelLabel={t('common.notNow')}
      onConfirm={sendAll}
      onClose={onClose}
    >
      {agreements.map(({ seen }) => (
        <Card key={seen.id} style={styles.card}>
          <Stack>
            <Text variant="heading">{seen.title}</Text>
            <Text
              variant="detail"
              color="muted"
            >{`${seen.role} · ${format.date(seen.callTime)}`}</Text>
          </Stack>
          <TermsChanges before={seen} after={current(seen)} />
          <ClashElsewhere shift={current(seen)} />
        </Card>
      ))}
    </ConfirmSheet>
  );
}

interface StaleTermsProps {
  children: ReactNode;
}

/** Asks again about terms that changed. It lies above the screens, since new times can take away the card that was tapped. */
export function StaleTerms({ children }: StaleTermsProps): React.JSX.Element {
  const [stale, setStale] = useState<Agreement[]>([]);
  const askAgain = useCallback(
    (agreement: Agreement) =>
      setStale(earlier =>
        [...earlier, agreement].sort((a, b) =>
          a.seen.callTime < b.seen.callTime ? -1 : 1,
        ),
      ),
    [],
  );
  return (
    <AskAgainContext value={askAgain}>
      {children}
      {stale.length > 0 && (
        <StaleTermsSheet
          agreements={stale}
          onSent={sent => setStale(all => all.filter(each => each !== sent))}
          onClose={() => setStale([])}
        />
      )}
    </AskAgainContext>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
});
