import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../components/badges/IconDisc';
import { Tappable } from '../../components/buttons/Tappable';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { type Glyph, Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { selectOutboxStatus } from '../../redux/selectors/outbox';
import type { OutboxEntry, OutboxKind } from '../../redux/types/outbox';
import { EntryActions } from './EntryActions';
import { EntryStatus } from './EntryStatus';
import { useEntry } from './useEntry';

const ICONS: Record<OutboxKind, Glyph> = {
  check_in: LogIn,
  check_out: LogOut,
  form: ClipboardList,
  expense: ReceiptText,
  document: FileText,
};

interface EntryCardProps {
  entry: OutboxEntry;
}

export const EntryCard = memo(function EntryCardView({
  entry,
}: EntryCardProps): React.JSX.Element {
  const { id, kind, createdAt, refusal } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const { subject, open } = useEntry(entry);
  const status = useAppSelector(state => selectOutboxStatus(state, id));

  return (
    <Card>
      <Tappable onPress={open}>
        <Row gap="md">
          <IconDisc icon={ICONS[kind]} tone="muted" />
          <Stack grow>
            <Text variant="strong" numberOfLines={3}>
              {[t(`outbox.kinds.${kind}`), subject].filter(Boolean).join(' · ')}
            </Text>
            <Text variant="detail" color="muted">
              {t('outbox.savedAt', {
                time: format.time(createdAt),
                date: format.date(createdAt),
              })}
            </Text>
          </Stack>
          <Icon glyph={ChevronRight} size={18} />
        </Row>
      </Tappable>
      <EntryStatus entry={entry} />
      {(refusal || status === 'failed') && <EntryActions entry={entry} />}
    </Card>
  );
});
