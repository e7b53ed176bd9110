import type { InboxNotification } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../hooks/useServices';
import { selectShiftIdOfNotification } from '../../redux/selectors/inbox';
import { selectAdjustments } from '../../redux/selectors/records';

/** Marks a notification read, and goes to what it is about. */
export function useOpenNotification(
  notification: InboxNotification,
): () => void {
  const { id, kind, recordId, read } = notification;
  const { navigate } = useNavigation();
  const { inbox, store, clock } = useServices();

  function openAdjustment(): void {
    const paymentId = selectAdjustments(store.getState()).find(
      each => each.id === recordId,
    )?.paymentId;
    if (paymentId) {
      navigate('Payment', { id: paymentId });
    } else {
      navigate('Unpaid');
    }
  }

  return () => {
    if (!read) {
      inbox.markRead([id]);
    }
    const shiftId = selectShiftIdOfNotification(
      store.getState(),
      notification,
      clock.now(),
    );
    if (kind === 'time_off_reviewed') {
      navigate('TimeOffList');
    } else if (kind === 'new_shifts') {
      navigate('Home', { screen: 'Open' }, { pop: true });
    } else if (kind === 'pay_adjusted') {
      openAdjustment();
    } else if (kind === 'expense_reviewed' && recordId) {
      navigate('Expense', { id: recordId });
    } else if (kind === 'document_reviewed' && recordId) {
      navigate('Document', { id: recordId });
    } else if (kind === 'payment_paid' && recordId) {
      navigate('Payment', { id: recordId });
    } else if (shiftId) {
      navigate('Shift', { id: shiftId });
    } else {
      // A banner cuts a long text short, and the inbox shows all of it.
      navigate('Inbox');
    }
  };
}
