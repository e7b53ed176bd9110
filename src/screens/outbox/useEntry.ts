import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { selectCanMend } from '../../redux/selectors/mending';
import {
  selectFormsById,
  selectShiftsById,
} from '../../redux/selectors/records';
import type { OutboxEntry } from '../../redux/types/outbox';

interface EntryView {
  /** What tells it from others of its kind. */
  subject: string | undefined;
  /** Goes to where it is shown, or to where it is fixed if it can be. */
  open: () => void;
}

export function useEntry(entry: OutboxEntry): EntryView {
  const { navigate } = useNavigation();
  const format = useFormat();
  const shifts = useAppSelector(selectShiftsById);
  const forms = useAppSelector(selectFormsById);
  const canMend = useAppSelector(state => selectCanMend(state, entry));
  const { id } = entry;
  switch (entry.kind) {
    case 'check_in':
    case 'check_out':
      return {
        subject: shifts[entry.shiftId]?.title,
        open: () => navigate('Shift', { id: entry.shiftId }),
      };
    case 'form':
      return {
        subject: forms[entry.formId]?.name,
        open: () =>
          navigate('Form', { shiftId: entry.shiftId, formId: entry.formId }),
      };
    case 'expense':
      return {
        subject: format.money(entry.amount, entry.currency),
        open: () =>
          canMend
            ? navigate('ExpenseForm', { id })
            : navigate('Expense', { id }),
      };
    case 'document':
      return {
        subject: entry.label,
        open: () =>
          canMend
            ? navigate('DocumentForm', { id })
            : navigate('Document', { id }),
      };
  }
}
