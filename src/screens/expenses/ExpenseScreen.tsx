import { whyNotChangeExpense } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Calendar from 'lucide-react-native/icons/calendar';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { RecordHeading } from '../../components/headers/RecordHeading';
import { RecordScreen } from '../../components/layout/RecordScreen';
import { ListRow } from '../../components/list-items/ListRow';
import { RowGroup } from '../../components/list-items/RowGroup';
import { Attachment } from '../../components/media/Attachment';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useLeaveWhenGone } from '../../hooks/useLeaveWhenGone';
import {
  selectExpense,
  selectRelatedExpense,
} from '../../redux/selectors/expenses';
import type { ShownExpense } from '../../redux/selectors/pending';
import { selectShift } from '../../redux/selectors/shifts';
import type { ScreenProps } from '../../types/routes';
import { EntryActions } from '../outbox/EntryActions';
import { ReviewStatus } from '../outbox/ReviewStatus';
import { CATEGORY_ICONS } from './category-icons';
import { ChangeButtons } from './ChangeButtons';
import { ExpensePill } from './ExpensePill';
import { MissingExpense } from './MissingExpense';
import { RelatedExpense } from './RelatedExpense';
import { useDistanceWords } from './useDistanceWords';

function useFooter(
  expense: ShownExpense | undefined,
  isCopied: boolean,
): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (expense?.entry) {
    return <EntryActions entry={expense.entry} />;
  }
  if (expense?.status === 'rejected' && !isCopied) {
    return (
      <Button
        icon={Copy}
        label={t('expenses.copy')}
        onPress={() => navigate('ExpenseForm', { copyOf: expense.id })}
      />
    );
  }
  return null;
}

export function ExpenseScreen({
  route,
  navigation,
}: ScreenProps<'Expense'>): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const expense = useLeaveWhenGone(
    useAppSelector(state => selectExpense(state, route.params.id)),
  );
  const shift = useAppSelector(state =>
    selectShift(state, expense?.shiftId ?? ''),
  );
  const distanceOf = useDistanceWords();
  const isCopied = useAppSelector(
    state =>
      expense?.status === 'rejected' &&
      selectRelatedExpense(state, expense) !== undefined,
  );
  const footer = useFooter(expense, isCopied);
  if (!expense) {
    return <MissingExpense />;
  }
  const { entry, status, category } = expense;
  const distance = distanceOf(expense);
  return (
    <RecordScreen title={t('expenses.expense')} footer={footer}>
      <RecordHeading
        icon={CATEGORY_ICONS[category]}
        kind={t(`expenses.categories.${category}`)}
        title={format.money(expense.amount, expense.currency)}
      />
      <ReviewStatus
        record={expense}
        next={t(`expenses.next.${isCopied ? 'copied' : status}`)}
      >
        <ExpensePill status={status} />
      </ReviewStatus>
      <RelatedExpense expense={expense} />
      <Attachment
        source={entry?.receipt ?? expense.receiptKey}
        label={t(`expenses.fields.${distance ? 'route' : 'receipt'}`)}
      />
      <RowGroup>
        <ListRow icon={Calendar} title={format.day(expense.date, 'dated')} />
        {distance ? <ListRow icon={Route} title={distance} /> : null}
        {shift && (
          <ListRow
            icon={BriefcaseBusiness}
            title={shift.title}
            detail={`${format.date(shift.callTime)} · ${shift.venueName}`}
            onPress={() =>
              navigation.navigate('Shift', { id: shift.id }, { pop: true })
            }
          />
        )}
        {expense.note ? (
          <ListRow icon={PencilLine} title={expense.note} />
        ) : null}
      </RowGroup>
      {!entry && !whyNotChangeExpense(expense) && (
        <ChangeButtons id={expense.id} />
      )}
    </RecordScreen>
  );
}
