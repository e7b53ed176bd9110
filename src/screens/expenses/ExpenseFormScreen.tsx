import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useHadDraft } from '../../hooks/useDraftedForm';
import { selectExpense } from '../../redux/selectors/expenses';
import { selectShift } from '../../redux/selectors/shifts';
import { draftKey } from '../../redux/types/outbox';
import type { ScreenProps } from '../../types/routes';
import { ExpenseForm } from './ExpenseForm';
import { MissingExpense } from './MissingExpense';

export function ExpenseFormScreen({
  route,
}: ScreenProps<'ExpenseForm'>): React.JSX.Element {
  const { t } = useTranslation();
  const { id, copyOf, shiftId } = route.params ?? {};
  const source = useAppSelector(state => selectExpense(state, id ?? copyOf));
  const shift = useAppSelector(state => selectShift(state, shiftId ?? ''));
  const draftId = { kind: 'expense', params: { id, copyOf, shiftId } } as const;
  // A draft outlives the expense that it began from, as a new one.
  const hadDraft = useHadDraft(draftId);
  if ((id ?? copyOf) && !source && !hadDraft) {
    return <MissingExpense />;
  }
  const editing = Boolean(id && source);
  return (
    <ScreenFrame
      header={
        <ScreenHeader title={t(editing ? 'expenses.edit' : 'expenses.add')} />
      }
    >
      <ExpenseForm
        key={`${draftKey(draftId)}/${source?.id ?? shift?.id}`}
        draftId={draftId}
        source={source}
        editing={editing}
        shift={shift}
      />
    </ScreenFrame>
  );
}
