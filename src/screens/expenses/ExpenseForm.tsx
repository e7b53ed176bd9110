import { EXPENSE_CATEGORIES } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/buttons/ActionButton';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { ReviewerNote } from '../../components/feedback/ReviewerNote';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ChipsField } from '../../components/inputs/ChipsField';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { PhotoField } from '../../components/inputs/PhotoField';
import { TextField } from '../../components/inputs/TextField';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { DiscardGuard } from '../../components/sheets/DiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../types/routes';
import { RefusalNotice } from '../outbox/RefusalNotice';
import { CATEGORY_ICONS } from './category-icons';
import { CurrencyField } from './CurrencyField';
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
  const { bind, submit, unsaved } = useExpenseForm(origin, () => {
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

  return (
    <Screen
      header={
        <ScreenHeader title={t(editing ? 'expenses.edit' : 'expenses.add')} />
      }
      footer={<SaveButton label={t('common.save')} action={submit} />}
    >
      <Scroll>
        <RefusalNotice entry={source?.entry} />
        <ReviewerNote note={source?.reviewerNote ?? null} />
        <PhotoField
          {...bind('receipt')}
          value={receiptOf(bind('receipt').value, source)}
          label={t('expenses.fields.receipt')}
          hint={t('expenses.receiptHint')}
        />
        <Row top wrap>
          <View style={styles.amount}>
            <TextField
              {...bind('amount')}
              label={t('expenses.fields.amount')}
              inputMode="decimal"
              enterKeyHint="done"
              placeholder={format.decimal('0')}
            />
          </View>
          <View style={styles.currency}>
            <CurrencyField {...bind('currency')} />
          </View>
        </Row>
        <ChipsField
          {...bind('category')}
          paired
          label={t('expenses.fields.category')}
          choices={EXPENSE_CATEGORIES.map(value => ({
            value,
            label: t(`expenses.categories.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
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
      <DiscardGuard unsaved={unsaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 9, flexBasis: 180 },
  currency: { flexGrow: 1, flexBasis: 132 },
});
