import {
  hoursBetween,
  newHoursQuerySchema,
  queriedEndFault,
  rulesForShift,
  type Shift,
  toHundredths,
} from '@callmark/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { type SchemaForm, useSchemaForm } from '../../../hooks/useSchemaForm';
import { useServices } from '../../../hooks/useServices';
import { selectPayPolicy } from '../../../redux/selectors/estimates';
import type { Work } from '../../../redux/selectors/work';
import {
  type Attempt,
  paidTimesOf,
  readMinutes,
  suggestedTimes,
  type Times,
} from './query-times';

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
  suggested: Times;
  /** The times as they stand, if they make sense. */
  times: Times | null;
}

export function useQueryForm(
  work: Work,
  attempts: readonly Attempt[],
  onSent: () => void,
): QueryForm {
  const { t } = useTranslation();
  const { bookings } = useServices();
  const policy = useAppSelector(selectPayPolicy);
  const [{ paid, suggested }] = useState(() => ({
    paid: paidTimesOf(work),
    suggested: suggestedTimes(
      work,
      attempts,
      rulesForShift(work.shift, policy),
    ),
  }));

  /** Times that were left alone get back their seconds, so that a query with only a note changes no pay. */
  function exactly<Given extends Times>(given: Given): Given {
    const isUntouched =
      given.startAt === suggested.startAt &&
      given.endAt === suggested.endAt &&
      given.breakMin === suggested.breakMin;
    return isUntouched ? { ...given, ...paid } : given;
  }

  const schemaForm = useSchemaForm(
    schemaFor(work.shift, t('pay.query.notMinutes')),
    { ...suggested, breakMin: String(suggested.breakMin || ''), note: '' },
    query => bookings.queryHours(exactly(query)),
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
  const makesSense =
    minutes !== null && toHundredths(hoursBetween(startAt, endAt, minutes)) > 0;
  return {
    ...schemaForm,
    suggested,
    times: makesSense ? exactly({ startAt, endAt, breakMin: minutes }) : null,
  };
}
