import {
  expenseAmountFault,
  type Fault,
  mileageAmount,
  mileageOn,
  newExpenseSchema,
  type PayRules,
  toHundredths,
} from '@callmark/contract';
import * as z from 'zod';
import type { MediaSource } from '../../hooks/useMediaUri';

export const BASES = ['amount', 'distance'] as const;

const UNIT = /\s*(km|kms|mi|miles?|millas?|kil[oó]met(?:re|er|ro)s?)\.?\s*$/i;

const commonSchema = newExpenseSchema
  .omit({ id: true, receiptKey: true, replacesId: true })
  .extend({
    receipt: z
      .custom<MediaSource | null>()
      .pipe(z.custom<MediaSource>(Boolean, 'receipt_required' satisfies Fault)),
  });

/** Both the amount and the distance are kept as typed, and `basis` says which counts. */
export type TypedExpense = Omit<z.input<typeof commonSchema>, 'distance'> & {
  basis: (typeof BASES)[number];
  distance: string;
};
export type ValidExpense = z.output<typeof commonSchema>;

type Priced =
  | { distance: string; amount: string; fault?: undefined }
  | { amount?: undefined; fault: string };

/** What a typed distance comes to. It may end with the agency's unit, but with no other. */
export function priceDistance(
  typed: string,
  mileage: PayRules['mileage'],
  currency: string,
): Priced {
  if (!mileage) {
    return { fault: 'no_mileage_rate' satisfies Fault };
  }
  const isOwnUnit =
    UNIT.exec(typed)?.[1]?.[0]?.toLowerCase() === mileage.unit[0];
  const { data: distance, error } = commonSchema.shape.distance.safeParse(
    isOwnUnit ? typed.replace(UNIT, '') : typed,
  );
  if (!distance) {
    return { fault: error?.issues[0]?.message ?? 'required' };
  }
  const amount = mileageAmount(distance, mileage.rate, currency);
  const fault = expenseAmountFault(toHundredths(amount));
  return fault ? { fault } : { distance, amount };
}

interface Setting {
  payRules: readonly PayRules[];
  currency: string;
  checkDay: (day: string, context: z.RefinementCtx) => void;
}

export function expenseSchemaFor({
  payRules,
  currency,
  checkDay,
}: Setting): z.ZodType<ValidExpense, TypedExpense> {
  const schema = commonSchema.extend({
    date: commonSchema.shape.date.superRefine(checkDay),
  });
  return z.custom<TypedExpense>().transform((typed, context) => {
    const { fault, ...claimed } =
      typed.basis === 'distance'
        ? {
            ...priceDistance(
              typed.distance,
              mileageOn(payRules, typed.date),
              currency,
            ),
            currency,
          }
        : { fault: undefined };
    if (fault) {
      context.addIssue({ code: 'custom', message: fault, path: ['distance'] });
    }
    // The rest is checked even so, to show every fault at once.
    const { data, error } = schema.safeParse({
      ...typed,
      distance: null,
      ...claimed,
    });
    for (const { message, path } of error?.issues ?? []) {
      // A distance has no receipt.
      const isRoute = typed.basis === 'distance' && path[0] === 'receipt';
      context.addIssue({
        code: 'custom',
        message: isRoute ? ('photo_required' satisfies Fault) : message,
        path,
      });
    }
    return data ?? z.NEVER;
  });
}
