import { type PayRules, rulesOn } from '@callmark/contract';
import { Group, Title } from '@mantine/core';
import { api } from '../../../api';
import { Facts } from '../../../components/display/Facts';
import { LinkButton } from '../../../components/display/links';
import { StatusPill } from '../../../components/display/StatusPill';
import { Card } from '../../../components/layout/Card';
import { inOneLine, useFormat } from '../../../lib/format';
import { useCan } from '../../../lib/session';
import { weekdayOptions } from '../../../lib/weekdays';
import { useT } from './locale';
import { OVERTIME_LIMITS } from './values';

const TONES = { coming: 'info', current: 'accent', past: 'muted' } as const;

interface RuleSetCardProps {
  set: PayRules;
  all: PayRules[];
}

/** One dated set, in words. */
export function RuleSetCard({ set, all }: RuleSetCardProps): React.JSX.Element {
  const t = useT();
  const can = useCan();
  const format = useFormat();
  const {
    id,
    effectiveFrom,
    minimumHours,
    premiums,
    overtime,
    cancellation,
    holidayPayPercent,
    mileage,
  } = set;
  const day = format.day(effectiveFrom, 'dated');
  const otherStage = effectiveFrom > format.today() ? 'coming' : 'past';
  const stage = rulesOn(all, format.today()) === set ? 'current' : otherStage;

  const hours = (value: string): string => `${format.number(value)}\u00a0h`;
  const percent = (value: string): string => `${format.number(value)}%`;

  const premiumLines = premiums.map(
    ({ name, percent: extra, from, to, weekdays, dates }) =>
      inOneLine(
        `${name} +${percent(extra)}`,
        (from || to) && `${from ?? '00:00'}–${to ?? '24:00'}`,
        [
          ...weekdayOptions(format, 'weekdayShort').flatMap(
            ({ value, label }) =>
              weekdays.includes(Number(value)) ? label : [],
          ),
          ...dates.map(date => format.day(date, 'dated')),
        ].join(', '),
      ),
  );
  const overtimeLines = [
    ...OVERTIME_LIMITS.map(
      limit =>
        overtime?.[limit] &&
        `${t(`overtime.${limit}`)} ${hours(overtime[limit])}`,
    ),
    overtime?.seventhDay && t('overtime.seventhDay'),
  ].filter(Boolean);

  return (
    <Card>
      <Group gap="sm" mih={28}>
        <Title order={2}>{t('from', { day })}</Title>
        <StatusPill tone={TONES[stage]}>{t(`stages.${stage}`)}</StatusPill>
        {can(api.setPayRules) && (
          <LinkButton
            to="/settings/pay-rules/$id"
            params={{ id }}
            variant="default"
            size="xs"
            ml="auto"
            aria-label={t('editSet', { day })}
          >
            {t('common.edit')}
          </LinkButton>
        )}
      </Group>
      <Facts
        facts={[
          [t('paidFrom'), t(set.paidFrom)],
          [t('minimumHours'), minimumHours && hours(minimumHours)],
          [
            t('holidayPayPercent'),
            holidayPayPercent && percent(holidayPayPercent),
          ],
          [t('premiums.title'), premiumLines.join('\n')],
          [t('overtime.title'), overtimeLines.join('\n')],
          [
            t('cancellation.title'),
            cancellation &&
              t('cancellation.summary', {
                hours: hours(cancellation.hours),
                notice: hours(cancellation.withinHours),
              }),
          ],
          [
            t('mileage.title'),
            mileage &&
              t('mileage.summary', {
                rate: format.rate(mileage.rate),
                unit: t(`mileage.${mileage.unit}`),
              }),
          ],
        ]}
      />
    </Card>
  );
}
