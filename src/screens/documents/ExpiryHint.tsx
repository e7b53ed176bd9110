import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import type { DocumentView } from '../../redux/selectors/documents';
import { useDocumentWords } from './useDocumentWords';

interface ExpiryHintProps {
  view: DocumentView;
  /** In place of the document's own warning. */
  message?: string;
}

export function ExpiryHint({
  view,
  message,
}: ExpiryHintProps): React.JSX.Element {
  const { navigate } = useNavigation();
  const { name, expiry, warning } = useDocumentWords(view);
  return (
    <Card onPress={() => navigate('Document', { id: view.id })}>
      <Row gap="md">
        <Icon glyph={CalendarClock} color="warning" />
        <Stack grow>
          <Text numberOfLines={2}>{name}</Text>
          <Text variant="detail" color="warning">
            {message ?? warning ?? expiry}
          </Text>
        </Stack>
        <Icon glyph={ChevronRight} size={18} />
      </Row>
    </Card>
  );
}
