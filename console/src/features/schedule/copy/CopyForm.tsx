import {
  addDays,
  type Day,
  dayOf,
  daysBetween,
  faultSentence,
  LIMITS,
  mondayOf,
  type Shift,
} from '@callmark/contract';
import { Checkbox, NumberInput, Text, TextInput } from '@mantine/core';
import { CalendarDays } from 'lucide-react';
import { api } from '../../../api';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { DayInput } from '../../../components/inputs/DayInput';
import { FieldRow } from '../../../components/layout/FieldRow';
import { useBulkReport } from '../../../components/table/bulk';
import { inOneLine, useFormat } from '../../../lib/format';
import { useT } from './locale';

interface CopyFormProps {
  shifts: Shift[];
  /** For a week, which moves by whole weeks. */
  monday?: Day;
  /** For an event, which may become a new one. */
  eventName?: string;
  onCopied: (first: Shift) => void;
}

/** The same weekday, once the original is over and no earlier than `earliest`. */
function nextStart(first: Day, last: Day, earliest: Day): Day {
  const days = Math.max(
    daysBetween(first, last) + 1,
    daysBetween(first, earliest),
  );
  return addDays(first, Math.ceil(days / 7) * 7);
}

export function CopyForm({
  shifts,
  monday,
  eventName,
  onCopied,
}: CopyFormProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const report = useBulkReport(count => t('done', { count }));
  const today = format.today();
  const days = shifts
    .map(({ callTime }) => dayOf(callTime, format.zone))
    .sort();
  const start = monday ?? days[0] ?? today;
  const daysTo = (day: Day | null): number => daysBetween(start, day ?? start);

  const form = useApiForm({
    endpoint: api.copyShifts,
    values: {
      firstDay: nextStart(
        start,
        days.at(-1) ?? start,
        monday ? mondayOf(today) : today,
      ) as Day | null,
      times: 1 as number | string,
      withCrew: false,
      asNewEvent: eventName !== undefined,
      eventName: eventName ?? '',
    },
    labels: {
      firstDay: t('firstDay'),
      times: t('times'),
      withCrew: t('withCrew'),
      asNewEvent: t('asNewEvent'),
      eventName: t('eventName'),
    },
    check: ({ firstDay, times }) => ({
      firstDay: !firstDay && faultSentence('required', format.language),
      times: Number(times) > 1 && firstDay === start && t('sameDay'),
    }),
    fieldOf: path => (path === 'daysLater' ? 'firstDay' : path),
    request: values => ({
      body: {
        ids: shifts.map(({ id }) => id),
        daysLater: daysTo(values.firstDay),
        times: Number(values.times),
        withCrew: values.withCrew,
        eventName: values.asNewEvent ? values.eventName : undefined,
      },
    }),
    onSaved(result) {
      report(result, (_, { name, shiftId }) => {
        const copy = result.items.find(({ id }) => id === shiftId);
        return inOneLine(name, copy?.role, copy && format.date(copy.callTime));
      });
      result.items.slice(0, 1).forEach(onCopied);
    },
  });
  const gap = daysTo(form.values.firstDay);
  const times = Math.min(Number(form.values.times) || 1, LIMITS.shiftsAtOnce);

  if (shifts.length === 0) {
    return (
      <EmptyState icon={CalendarDays} tone="muted" title={t('nothing')}>
        {monday && t('nothingDetail')}
      </EmptyState>
    );
  }
  if (shifts.length > LIMITS.shiftsAtOnce) {
    return (
      <Notice tone="warning">
        {t('tooMany', { limit: LIMITS.shiftsAtOnce })}
      </Notice>
    );
  }
  return (
    <Form
      form={form}
      submitLabel={t('submit', { count: shifts.length * times })}
    >
      <FieldRow>
        <DayInput
          minDate={start}
          {...form.getInputProps('firstDay')}
          onChange={day =>
            form.setFieldValue('firstDay', day && monday ? mondayOf(day) : day)
          }
          description={
            form.values.firstDay && format.day(form.values.firstDay, 'weekday')
          }
        />
        <NumberInput
          description={
            times > 1 && gap > 0
              ? t('repeats', {
                  count: gap,
                  day: format.day(addDays(start, gap * times), 'dated'),
                })
              : t('once')
          }
          {...form.getInputProps('times')}
        />
      </FieldRow>
      <Checkbox
        description={t('crewHint')}
        {...form.getInputProps('withCrew', { type: 'checkbox' })}
      />
      {eventName !== undefined && (
        <Checkbox {...form.getInputProps('asNewEvent', { type: 'checkbox' })} />
      )}
      {form.values.asNewEvent ? (
        <TextInput {...form.getInputProps('eventName')} />
      ) : (
        shifts.some(({ eventId }) => eventId) && (
          <Text size="sm" c="dimmed">
            {t('stays')}
          </Text>
        )
      )}
    </Form>
  );
}
