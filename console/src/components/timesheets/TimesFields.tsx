import {
  hoursBetween,
  isEarlyCheckOut,
  msIn,
  type TimesheetEvidence,
  toMs,
} from '@callmark/contract';
import { Button, Checkbox, NumberInput, Text, Textarea } from '@mantine/core';
import { useFormat } from '../../lib/format';
import { useNow } from '../../lib/now';
import { useCan } from '../../lib/session';
import { Notice } from '../feedback/Notice';
import { DayInput } from '../inputs/DayInput';
import { TimeInput } from '../inputs/TimeInput';
import { unitSection } from '../inputs/unit';
import type { Decision } from './decision';
import { useT } from './locale';
import { isFarFromPlan, msOverPlan } from './plan';
import classes from './TimesheetDecision.module.css';
import type { ReadSpan } from './typed-span';

interface TimesFieldsProps {
  decision: Decision;
  evidence: TimesheetEvidence;
}

function hoursOf({ startAt, endAt, breakMin }: ReadSpan): string | null {
  const hours = startAt && endAt && hoursBetween(startAt, endAt, breakMin);
  return hours && msIn(hours) > 0 ? hours : null;
}

export function TimesFields({
  decision: { form, intent, span, saveNoteOnly },
  evidence: { person, shift, queries, minimumHours },
}: TimesFieldsProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const can = useCan();
  const isAhead = toMs(span.endAt ?? 0) > useNow();
  const hours = hoursOf(span);
  const overMs = hours ? msOverPlan(shift, hours) : 0;
  const query = queries.find(({ status }) => status === 'open');
  const leftEarly = span.endAt && isEarlyCheckOut(shift, toMs(span.endAt));
  const isShort = hours && minimumHours && msIn(hours) < msIn(minimumHours);

  return (
    <>
      <div className={classes.fields}>
        <TimeInput {...form.getInputProps('start')} />
        <DayInput {...form.getInputProps('startDay')} value={span.startDay} />
        <TimeInput {...form.getInputProps('end')} />
        <DayInput {...form.getInputProps('endDay')} value={span.endDay} />
        <NumberInput
          {...unitSection('min')}
          {...form.getInputProps('breakMin')}
        />
        <output className={classes.outcome}>
          {hours && (
            <>
              <strong>{format.hours(hours)}</strong>
              <Text
                span
                size="xs"
                c={isFarFromPlan(overMs) ? 'warning' : 'dimmed'}
              >
                {overMs === 0
                  ? t('form.asPlanned')
                  : t(overMs > 0 ? 'form.longer' : 'form.shorter', {
                      length: format.length(Math.abs(overMs)),
                    })}
              </Text>
            </>
          )}
        </output>
      </div>
      {query && hours && hours !== query.hours && (
        <Notice tone="warning">{t('form.rejectsQuery')}</Notice>
      )}
      {isAhead && intent === 'times' && <Notice>{t('form.endsLater')}</Notice>}
      {leftEarly && isShort && can('timesheets') && (
        <Checkbox
          {...form.getInputProps('minimum', { type: 'checkbox' })}
          label={t('form.minimum', { hours: format.hours(minimumHours) })}
          description={t('form.minimumHint')}
        />
      )}
      <Textarea
        description={t('form.noteHint', { name: person.firstName })}
        {...form.getInputProps('note')}
      />
      {saveNoteOnly && (
        <Button
          size="xs"
          variant="default"
          mr="auto"
          disabled={form.isSaving}
          onClick={saveNoteOnly}
        >
          {t('action.noteOnly')}
        </Button>
      )}
    </>
  );
}
