import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Prompt } from '../../components/list-items/Prompt';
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
    <Prompt
      icon={CalendarClock}
      tone="warning"
      title={name}
      message={message ?? warning ?? expiry}
      onPress={() => navigate('Document', { id: view.id })}
    />
  );
}
