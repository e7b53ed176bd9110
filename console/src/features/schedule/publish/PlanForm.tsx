import {
  type Day,
  DAY_MS,
  faultSentence,
  hasEnded,
  MINUTE_MS,
  minutesOf,
  toMs,
} from '@callmark/contract';
import { Text } from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import { useMemo, useState } from 'react';
import { api } from '../../../api';
import { Notice } from '../../../components/feedback/Notice';
import { type ApiForm, useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { DayInput } from '../../../components/inputs/DayInput';
import { Section } from '../../../components/layout/Section';
import { useFormat } from '../../../lib/format';
import { useTimeFault } from '../../../lib/problems';
import { BriefingFields } from '../fields/BriefingFields';
import { EventFields } from '../fields/EventFields';
import { useLabels } from '../fields/values';
import { VenueField } from '../fields/VenueField';
import { useT } from './locale';
import { bodyOf, cellsOf, fieldOf, type Plan } from './plan';
import classes from './publish.module.css';
import { RolesGrid } from './RolesGrid';

interface PlanFormProps {
  /** The event to add to. Without one, the form makes it. */
  eventId?: string;
  /** The event's last day, near which more are likely to be added. */
  lastDay?: Day;
  start: () => Plan;
}

export function PlanForm({
  eventId,
  lastDay,
  start,
}: PlanFormProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const { zone } = format;
  const today = format.today();
  const navigate = useNavigate();
  const timeFault = useTimeFault();
  const [values] = useState(start);

  function check({
    venueId,
    days,
    roles,
  }: Plan): Record<string, string | false | null> {
    const required = faultSentence('required', format.language);
    const faults: ReturnType<typeof check> = { venueId: !venueId && required };
    roles.forEach((_, index) => {
      const isUnused =
        days.length > 0 && !cells.some(cell => cell.index === index);
      faults[`roles.${index}.spots.${days[0]}`] = isUnused && t('noSpots');
    });
    for (const { index, row, callTime, endTime } of cells) {
      faults[`roles.${index}.from`] ||= timeFault(row.from, callTime);
      faults[`roles.${index}.to`] ||= timeFault(row.to, endTime);
    }
    return faults;
  }

  const form: ApiForm<Plan> = useApiForm({
    endpoint: api.publishShifts,
    values,
    labels: useLabels(),
    check,
    request: plan => ({ body: bodyOf(plan, zone, eventId) }),
    fieldOf: path => fieldOf(path, cells),
    done: ({ items }) => t('done', { count: items.length }),
    onSaved: ({ items: [first] }, { days: [from] }) =>
      navigate({
        to: '/events/$id',
        params: { id: first?.eventId ?? '' },
        search: { from },
        replace: true,
      }),
  });
  const { days, roles } = form.values;
  const cells: ReturnType<typeof cellsOf> = useMemo(
    () => cellsOf({ days, roles }, zone),
    [days, roles, zone],
  );
  const spots = cells.reduce((sum, cell) => sum + cell.spots, 0);
  const isPartlyOver = cells.some(cell =>
    cell.endTime ? hasEnded(cell, Date.now()) : cell.day < today,
  );
  const clockChanges = cells.flatMap(({ row, day, callTime, endTime }) => {
    const lengthMs = toMs(endTime) - toMs(callTime);
    const typedMs = (minutesOf(row.to) - minutesOf(row.from)) * MINUTE_MS;
    return (lengthMs - typedMs) % DAY_MS
      ? t('clockChange', {
          role: row.role,
          day: format.day(day),
          length: format.length(lengthMs),
        })
      : [];
  });

  return (
    <Form
      form={form}
      submitLabel={
        cells.length > 0 ? t('submit', { count: cells.length }) : t('publish')
      }
      otherActions={
        <Text size="sm" c="dimmed">
          {spots > 0 && t('summary', { spots: t('spots', { count: spots }) })}
        </Text>
      }
    >
      <div className={classes.halves}>
        {!eventId && (
          <div>
            <Section title={t('event')}>
              <EventFields inputs={form.getInputProps} />
            </Section>
          </div>
        )}
        <div>
          <Section title={t('place')}>
            <VenueField inputs={form.getInputProps} />
            <DayInput
              type="multiple"
              placeholder={t('pickDays')}
              defaultDate={
                days[0] ?? (lastDay && lastDay > today ? lastDay : today)
              }
              description={isPartlyOver && t('past')}
              valueFormatter={() => days.map(day => format.day(day)).join(', ')}
              {...form.getInputProps('days')}
              onChange={picked =>
                form.setFieldValue('days', [...picked].sort())
              }
            />
          </Section>
        </div>
      </div>
      <Section title={t('roles')} description={t('rolesHint')}>
        <RolesGrid form={form} />
        {[...new Set(clockChanges)].map(sentence => (
          <Notice key={sentence} tone="info" role="status">
            {sentence}
          </Notice>
        ))}
      </Section>
      <Section title={t('briefing')}>
        <div className={classes.column}>
          <BriefingFields inputs={form.getInputProps} />
        </div>
      </Section>
    </Form>
  );
}
