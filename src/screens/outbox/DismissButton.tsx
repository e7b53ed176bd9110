import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useServices } from '../../hooks/useServices';
import { isClocking, type OutboxEntry } from '../../redux/types/outbox';

interface DismissButtonProps {
  entry: OutboxEntry;
}

export function DismissButton({
  entry,
}: DismissButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const [asking, setAsking] = useState(false);
  const loss = isClocking(entry) ? 'clocking' : 'other';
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
          message={t(`outbox.remove.${loss}`)}
          confirmLabel={t('common.delete')}
          onConfirm={() => outbox.dismiss(entry.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
