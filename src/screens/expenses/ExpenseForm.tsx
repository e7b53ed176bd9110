import { EXPENSE_CATEGORIES } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/buttons/ActionButton';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { DraftNotice } from '../../components/feedback/DraftNotice';
import { ReviewerNote } from '../../components/feedback/ReviewerNote';
import { ChipsField } from '../../components/inputs/ChipsField';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { PhotoField } from '../../components/inputs/PhotoField';
import { TextField } from '../../components/inputs/TextField';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { Scroll } from '../../components/layout/Scroll';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../types/routes';
import { RefusalNotice } from '../outbox/RefusalNotice';
import { AmountFields } from './AmountFields';
import { CATEGORY_ICONS } from './category-icons';
import { RelatedExpense } from './RelatedExpense';
import { ShiftField } from './ShiftField';
import {
  type ExpenseOrigin,
  receiptOf,
  useExpenseForm,
} from './useExpenseForm';

export function ExpenseForm(origin: ExpenseOrigin): React.JSX.Element {
  const { source, editing } = origin;
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ExpenseForm'>['navigation']>();
  const toast = useToast();
  const format = useFormat();
  const today = useToday();
  const { bind, submit, unsaved, draft, doubt } = useExpenseForm(origin, () => {
    toast(t('expenses.saved'));
    if (!navigation.isFocused()) {
      return;
    }
    if (editing) {
      navigation.goBack();
    } else {
      navigation.popTo('ExpenseList');
    }
  });
  const SaveButton = editing && !source?.entry ? OnlineButton : ActionButton;
  const proof = bind('basis').value === 'distance' ? 'route' : 'receipt';

  return (
    <ScreenBody
      footer={<SaveButton label={t('common.save')} action={submit} />}
    >
      <Scroll>
        <DraftNotice {...draft} />
        <RefusalNotice entry={source?.entry} />
        {source && <RelatedExpense expense={source} />}
        <ReviewerNote note={source?.reviewerNote ?? null} />
        <ChipsField
          {...bind('category')}
          paired
          label={t('expenses.fields.category')}
          choices={EXPENSE_CATEGORIES.map(value => ({
            value,
            label: t(`expenses.categories.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
          onChange={category => {
            if (category !== 'travel') {
              bind('basis').onChange('amount');
            }
            bind('category').onChange(category);
          }}
        />
        <AmountFields bind={bind} />
        <PhotoField
          {...bind('receipt')}
          value={receiptOf(bind('receipt').value, source)}
          label={t(`expenses.fields.${proof}`)}
          hint={t(`expenses.photoHints.${proof}`)}
        />
        <DateTimeField
          {...bind('date')}
          mode="date"
          label={t('expenses.fields.date')}
          max={today}
        />
        <ShiftField {...bind('shiftId')} near={bind('date').value} />
        <TextField
          {...bind('note')}
          optional
          multiline
          label={t('expenses.fields.note')}
          placeholder={t('expenses.notePlaceholder')}
        />
      </Scroll>
      {doubt && (
        <ConfirmSheet
          title={t('expenses.lookalike.title')}
          message={t('expenses.lookalike.message', {
            amount: format.money(
              doubt.lookalike.amount,
              doubt.lookalike.currency,
            ),
            date: format.day(doubt.lookalike.date),
            category: t(`expenses.categories.${doubt.lookalike.category}`),
          })}
          confirmLabel={t('expenses.lookalike.confirm')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={doubt.saveAnyway}
          onClose={doubt.close}
        />
      )}
      <DiscardGuard unsaved={unsaved} discardDraft={draft.discard} />
    </ScreenBody>
  );
}
