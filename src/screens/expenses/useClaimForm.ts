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

export interface ClaimOrigin {
  /** The claim that is edited or copied. */
  source: ShownExpense | undefined;
  editing: boolean;
  /** The shift that a new claim was started from. */
  shift: Shift | undefined;
}

const claimSchema = newExpenseSchema
  .omit({ id: true, receiptKey: true })
  .extend({
    receipt: z
      .custom<MediaSource | null>()
      .pipe(z.custom<MediaSource>(Boolean, 'receipt_required' satisfies Fault)),
  });

type TypedClaim = z.input<typeof claimSchema>;
type ValidClaim = z.output<typeof claimSchema>;

/** Stands for the source's receipt, which can move from the phone to the server while the form is open. */
const UNCHANGED = 'unchanged';

export function receiptOf<Held>(
  held: Held,
  source: ShownExpense | undefined,
): Held | MediaSource {
  return source && held === UNCHANGED
    ? (source.entry?.receipt ?? source.receiptKey)
    : held;
}

export function useClaimForm(
  { source, editing, shift }: ClaimOrigin,
  onSaved: () => void,
): SchemaForm<TypedClaim, ValidClaim> {
  const { outbox, claims, clock } = useServices();
  const { currency, timezone } = useSignedIn().agency;

  const schema = claimSchema.extend({
    date: claimSchema.shape.date.superRefine(usePastDay()),
  });

  const [initial] = useState((): TypedClaim => {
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
    async claim => {
      const receipt = receiptOf(claim.receipt, source);
      if (editing && source && !source.entry) {
        await claims.edit(source.id, {
          ...claim,
          receipt: isKeptFile(receipt) ? receipt : undefined,
        });
      } else {
        await outbox.claim(
          { ...claim, receipt },
          editing ? source?.id : undefined,
        );
      }
    },
    onSaved,
  );
}
