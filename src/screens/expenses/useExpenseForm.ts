import {
  dayOf,
  hasBegun,
  type Shift,
  similarExpense,
} from '@callmark/contract';
import { useState } from 'react';
import * as z from 'zod';
import { useAppSelector } from '../../hooks/useAppSelector';
import { type DraftedForm, useDraftedForm } from '../../hooks/useDraftedForm';
import { useFormat } from '../../hooks/useFormat';
import type { MediaSource } from '../../hooks/useMediaUri';
import { usePastDay } from '../../hooks/usePastDay';
import { useServices } from '../../hooks/useServices';
import { useSignedIn } from '../../hooks/useSignedIn';
import { selectLookalike } from '../../redux/selectors/expenses';
import type { ShownExpense } from '../../redux/selectors/pending';
import { selectPayRules } from '../../redux/selectors/records';
import { isKeptFile, type RecordDraftId } from '../../redux/types/outbox';
import {
  expenseSchemaFor,
  type TypedExpense,
  type ValidExpense,
} from './expense-schema';

export interface ExpenseOrigin {
  draftId: RecordDraftId;
  /** The expense that is edited or copied. */
  source: ShownExpense | undefined;
  editing: boolean;
  /** The shift that a new expense was started from. */
  shift: Shift | undefined;
}

/** Stands for the source's receipt, which can move from the phone to the server while the form is open. */
const UNCHANGED = 'unchanged';

export function receiptOf(
  value: MediaSource | null,
  source: ShownExpense | undefined,
): MediaSource | null {
  return value === UNCHANGED
    ? (source?.entry?.receipt ?? source?.receiptKey ?? null)
    : value;
}

interface ExpenseForm extends DraftedForm<TypedExpense, ValidExpense> {
  /** Saving has stopped to ask whether this other expense is the same one. */
  doubt?: {
    lookalike: ShownExpense;
    saveAnyway: () => void;
    close: () => void;
  };
}

export function useExpenseForm(
  { draftId, source, editing, shift }: ExpenseOrigin,
  onSaved: () => void,
): ExpenseForm {
  const { outbox, expenses, clock, store } = useServices();
  const { currency, timezone } = useSignedIn().agency;
  const [lookalike, setLookalike] = useState<ShownExpense>();
  const edited = editing ? source : undefined;
  const replacesId = edited ? edited.replacesId : source?.id;
  const schema = z
    .custom<TypedExpense>()
    .transform((typed): TypedExpense => ({
      ...typed,
      receipt: receiptOf(typed.receipt, source),
    }))
    .pipe(
      expenseSchemaFor({
        currency,
        payRules: useAppSelector(selectPayRules),
        checkDay: usePastDay(),
      }),
    );

  const [, decimalMark = '.'] = useFormat().decimal('0');
  const typeable = (stored: string): string => stored.replace('.', decimalMark);
  const [initial] = useState((): TypedExpense => {
    if (source) {
      const { shiftId, category, amount, date, note, distance } = source;
      return {
        shiftId,
        category,
        basis: distance ? 'distance' : 'amount',
        amount: typeable(amount),
        currency: source.currency,
        distance: distance ? typeable(String(Number(distance))) : '',
        date,
        note,
        receipt: UNCHANGED,
      };
    }
    const now = clock.now();
    return {
      shiftId: shift?.id ?? null,
      category: 'travel',
      basis: 'amount',
      amount: '',
      currency,
      distance: '',
      date: dayOf(
        shift && hasBegun(shift, now) ? shift.callTime : now,
        timezone,
      ),
      note: '',
      receipt: null,
    };
  });

  const schemaForm = useDraftedForm(
    draftId,
    schema,
    initial,
    async ({ receipt, ...expense }) => {
      if (edited && !edited.entry && !isKeptFile(receipt)) {
        await expenses.edit(edited.id, expense);
      } else {
        await outbox.addExpense(
          { ...expense, receipt, replacesId },
          edited?.id,
        );
      }
    },
    onSaved,
  );
  const { form, submit } = schemaForm;

  /** An edit that keeps its date and amount is not asked about again. */
  function findLookalike(): ShownExpense | undefined {
    const { data } = schema.safeParse(form.getValues());
    const draft = data && { currency, ...data };
    return !draft || (edited && similarExpense(draft, [edited]))
      ? undefined
      : selectLookalike(store.getState(), draft);
  }

  return {
    ...schemaForm,
    submit: {
      ...submit,
      async run() {
        const found = findLookalike();
        setLookalike(found);
        if (!found) {
          await submit.run();
        }
      },
    },
    doubt: lookalike && {
      lookalike,
      saveAnyway() {
        // Not awaited, so that the sheet has closed before the screen leaves.
        void submit.run();
      },
      close: () => setLookalike(undefined),
    },
  };
}
