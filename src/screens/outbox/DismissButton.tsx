import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useServices } from '../../hooks/useServices';
import {
  filesOf,
  isClocking,
  isCorrection,
  type OutboxEntry,
} from '../../redux/types/outbox';

interface DismissButtonProps {
  entry: OutboxEntry;
}

function lossOf(entry: OutboxEntry): 'clocking' | 'unanswered' | 'other' {
  if (isClocking(entry)) {
    return 'clocking';
  }
  // A record is asked for once its files are up, and the reply may have been lost.
  const asked = filesOf(entry).every(({ name }) => entry.mediaKeys[name]);
  return isCorrection(entry) || (asked && !entry.refusal)
    ? 'unanswered'
    : 'other';
}

export function DismissButton({
  entry,
}: DismissButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        small
        grow
        variant="secondary"
        label={t(entry.refusal ? 'outbox.dismiss' : 'common.discard.confirm')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          danger
          title={t('outbox.remove.title')}
          message={t(`outbox.remove.${lossOf(entry)}`)}
          confirmLabel={t('common.delete')}
          onConfirm={() => outbox.dismiss(entry.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
