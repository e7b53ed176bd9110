import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Row } from '../../components/layout/Row';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCanMend } from '../../redux/selectors/mending';
import type { OutboxEntry } from '../../redux/types/outbox';
import { DismissButton } from './DismissButton';
import { useEntry } from './useEntry';

interface EntryActionsProps {
  entry: OutboxEntry;
}

export function EntryActions({ entry }: EntryActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { open } = useEntry(entry);
  const canMend = useAppSelector(state => selectCanMend(state, entry));
  return (
    <Row wrap>
      {canMend && <Button small grow label={t('outbox.mend')} onPress={open} />}
      {!entry.refusal && entry.kind === 'expense' && (
        <Button
          small
          grow
          variant="secondary"
          label={t('common.edit')}
          onPress={() => navigate('ExpenseForm', { id: entry.id })}
        />
      )}
      <DismissButton entry={entry} />
    </Row>
  );
}
