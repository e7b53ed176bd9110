import {
  hoursBetween,
  newHoursQuerySchema,
  queriedEndFault,
  type Shift,
  toHundredths,
} from '@callmark/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { type SchemaForm, useSchemaForm } from '../../../hooks/useSchemaForm';
import { useServices } from '../../../hooks/useServices';
import type { Work } from '../../../redux/selectors/work';
import { useUnsentClockings } from '../../attendance/useUnsentClockings';
import { readMinutes, suggestedTimes } from './query-times';

type Typed = Record<'startAt' | 'endAt' | 'breakMin' | 'note', string>;
type Query = z.output<typeof newHoursQuerySchema>;

function schemaFor(shift: Shift, notMinutes: string): z.ZodType<Query, Typed> {
  return z
    .object({
      startAt: z.string(),
      endAt: z.string().superRefine((endAt, context) => {
        const fault = queriedEndFault(endAt, shift, Date.now());
        if (fault) {
          context.addIssue(fault);
        }
      }),
      breakMin: z.string().transform(readMinutes).pipe(z.number(notMinutes)),
      note: z.string(),
    })
    .transform((typed): z.input<typeof newHoursQuerySchema> => ({
      ...typed,
      shiftId: shift.id,
    }))
    .pipe(newHoursQuerySchema);
}

interface QueryForm extends SchemaForm<Typed, Query> {
  /** What the form comes to as it stands, if it makes sense. */
  hours: string | null;
}

export function useQueryForm(work: Work, onSent: () => void): QueryForm {
  const { t } = useTranslation();
  const { bookings } = useServices();
  const suggested = suggestedTimes(work, useUnsentClockings(work.id));
  const schemaForm = useSchemaForm(
    schemaFor(work.shift, t('pay.query.notMinutes')),
    { ...suggested, breakMin: String(suggested.breakMin || ''), note: '' },
    bookings.queryHours,
    onSent,
  );
  const { watch, trigger, formState } = schemaForm.form;
  const { startAt, endAt, breakMin } = watch();

  // Any of the three can fix a fault that is shown at another.
  useEffect(() => {
    if (formState.isSubmitted) {
      void trigger(['endAt', 'breakMin']);
    }
  }, [startAt, endAt, breakMin, formState.isSubmitted, trigger]);

  const minutes = readMinutes(breakMin);
  const hours = minutes === null ? null : hoursBetween(startAt, endAt, minutes);
  return {
    ...schemaForm,
    hours: hours && toHundredths(hours) > 0 ? hours : null,
  };
}
