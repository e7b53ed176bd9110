import {
  type Day,
  newTimeOffSchema,
  type TimeOff,
  whyNotRequestTimeOff,
} from '@callmark/contract';
import { useState } from 'react';
import type * as z from 'zod';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  type Binding,
  type SchemaForm,
  useSchemaForm,
} from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { selectTimeOffByStart } from '../../redux/selectors/availability';

type Schema = typeof newTimeOffSchema;

interface TimeOffForm extends SchemaForm<z.input<Schema>, z.output<Schema>> {
  start: Binding<Day>;
  end: Binding<Day>;
  /** Time off that already has some of these days. */
  overlapped: TimeOff[];
}

export function useTimeOffForm(
  suggested: string | undefined,
  onSaved: () => void,
): TimeOffForm {
  const { availability } = useServices();
  const all = useAppSelector(selectTimeOffByStart);
  const [endChosen, setEndChosen] = useState(false);
  // It may come from a link, and so be no date at all.
  const first =
    newTimeOffSchema.safeParse({ startDate: suggested, endDate: suggested })
      .data?.startDate ?? '';
  const form = useSchemaForm(
    newTimeOffSchema,
    { startDate: first, endDate: first, reason: '' },
    availability.requestTimeOff,
    onSaved,
  );
  const start = form.bind('startDate');
  const end = form.bind('endDate');
  const days = { startDate: start.value, endDate: end.value };
  // Once it is being saved, the request would overlap itself.
  const editing =
    form.unsaved &&
    !form.submit.busy &&
    start.value &&
    start.value <= end.value;

  return {
    ...form,
    start: {
      ...start,
      // An end that was only filled in follows the start.
      onChange(day) {
        start.onChange(day);
        if (!endChosen || end.value < day) {
          setEndChosen(false);
          end.onChange(day);
        }
      },
    },
    end: {
      ...end,
      onChange(day) {
        setEndChosen(true);
        end.onChange(day);
      },
    },
    overlapped: editing
      ? all.filter(other => whyNotRequestTimeOff(days, [other]))
      : [],
  };
}
