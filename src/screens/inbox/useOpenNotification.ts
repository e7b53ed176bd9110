import type { InboxNotification } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../hooks/useServices';

/** Marks a notification read, and goes to what it is about. */
export function useOpenNotification({
  id,
  kind,
  shiftId,
  recordId,
  read,
}: InboxNotification): () => void {
  const { navigate } = useNavigation();
  const { inbox } = useServices();
  return () => {
    if (!read) {
      inbox.markRead([id]);
    }
    if (kind === 'time_off_reviewed') {
      navigate('TimeOffList');
    } else if (kind === 'expense_reviewed' && recordId) {
      navigate('Expense', { id: recordId });
    } else if (kind === 'document_reviewed' && recordId) {
      navigate('Document', { id: recordId });
    } else if (kind === 'payment_paid' && recordId) {
      navigate('Payment', { id: recordId });
    } else if (shiftId) {
      navigate('Shift', { id: shiftId });
    }
  };
}
