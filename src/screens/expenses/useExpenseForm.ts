import {
  dayOf,
  type Fault,
  hasBegun,
  newExpenseSchema,
  type Shift,
} from '@callmark/contract';
import { useState } from 'react';
import * as z from 'zod';
import type { MediaSource } from '../../hooks/useMediaUri';
import { usePastDay } from '../../hooks/usePastDay';
import { type SchemaForm, useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useSignedIn } from '../../hooks/useSignedIn';
import type { ShownExpense } from '../../redux/selectors/pending';
import { isKeptFile } from '../../redux/types/outbox';

export interface ExpenseOrigin {
  /** The expense that is edited or copied. */
  source: ShownExpense | undefined;
  editing: boolean;
  /** The shift that a new expense was started from. */
  shift: Shift | undefined;
}

const expenseSchema = newExpenseSchema
  .omit({ id: true, receiptKey: true })
  .extend({
    receipt: z
      .custom<MediaSource | null>()
      .pipe(z.custom<MediaSource>(Boolean, 'receipt_required' satisfies Fault)),
  });

type TypedExpense = z.input<typeof expenseSchema>;
type ValidExpense = z.output<typeof expenseSchema>;

/** Stands for the source's receipt, which can move from the phone to the server while the form is open. */
const UNCHANGED = 'unchanged';

export function receiptOf<Value>(
  value: Value,
  source: ShownExpense | undefined,
): Value | MediaSource {
  return source && value === UNCHANGED
    ? (source.entry?.receipt ?? source.receiptKey)
    : value;
}

export function useExpenseForm(
  { source, editing, shift }: ExpenseOrigin,
  onSaved: () => void,
): SchemaForm<TypedExpense, ValidExpense> {
  const { outbox, expenses, clock } = useServices();
  const { currency, timezone } = useSignedIn().agency;

  const schema = expenseSchema.extend({
    date: expenseSchema.shape.date.superRefine(usePastDay()),
  });

  const [initial] = useState((): TypedExpense => {
    if (source) {
      const { shiftId, category, amount, date, note } = source;
      return {
        shiftId,
        category,
        amount,
        currency: source.currency,
        date,
        note,
        receipt: UNCHANGED,
      };
    }
    const now = clock.now();
    return {
      shiftId: shift?.id ?? null,
      category: 'travel',
      amount: '',
      currency,
      date: dayOf(
        shift && hasBegun(shift, now) ? shift.callTime : now,
        timezone,
      ),
      note: '',
      receipt: null,
    };
  });

  return useSchemaForm(
    schema,
    initial,
    async ({ receipt: value, ...expense }) => {
      const receipt = receiptOf(value, source);
      if (editing && source && !source.entry && !isKeptFile(receipt)) {
        await expenses.edit(source.id, expense);
      } else {
        await outbox.addExpense(
          { ...expense, receipt },
          editing ? source?.id : undefined,
        );
      }
    },
    onSaved,
  );
}
