import type { AvailabilitySlot } from '@callmark/contract';
import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../../api';
import { Facts } from '../../../components/display/Facts';
import { PhoneLink } from '../../../components/display/PhoneLink';
import { Loaded } from '../../../components/feedback/Loaded';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { useFormat } from '../../../lib/format';
import { LANGUAGE_OPTIONS } from '../../../lib/languages';
import { useAll } from '../../../lib/list';
import { weekdayOptions } from '../../../lib/weekdays';
import { useT as useFieldT } from '../form/locale';
import { usePerson } from '../person';
import { useT } from './locale';

export function Details(): React.JSX.Element {
  const t = useT();
  const field = useFieldT();
  const format = useFormat();
  const person = usePerson();
  const { email, phone, dateOfBirth, weeklyHoursLimit } = person;
  const language = LANGUAGE_OPTIONS.find(
    ({ value }) => person.languageChosen && value === person.language,
  );
  const mailLink = (
    <Anchor
      c="inherit"
      fw="inherit"
      href={`mailto:${email.split('@').map(encodeURIComponent).join('@')}`}
    >
      {email}
    </Anchor>
  );
  return (
    <Card>
      <Section
        title={t('details.title')}
        description={!email && !person.payrollRef && t('details.none')}
      >
        <Facts
          facts={[
            [t('common.email'), email && mailLink],
            [t('common.phone'), phone && <PhoneLink phone={phone} />],
            [
              field('addressLine'),
              `${person.addressLine}\n${person.postcode}`.trim(),
            ],
            [
              field('dateOfBirth'),
              dateOfBirth && format.day(dateOfBirth, 'dated'),
            ],
            [field('language'), email && language?.label],
            [field('payrollRef'), person.payrollRef],
            [field('bankLast4'), person.bankLast4],
            [
              field('weeklyHoursLimit'),
              weeklyHoursLimit && format.hours(weeklyHoursLimit),
            ],
          ]}
        />
      </Section>
    </Card>
  );
}

export function Availability(): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const query = useAll(
    api.listAvailability,
    { query: { talentId: usePerson().id } },
    { dependsOn: ['availability'] },
  );

  const timesOn = (day: string, slots: AvailabilitySlot[]): ReactNode =>
    slots
      .filter(({ weekday }) => weekday === Number(day))
      .map(({ start, end }) => `${start}–${end}`)
      .sort()
      .join(', ')
      .replace('00:00–24:00', t('availability.allDay')) || (
      <Text span inherit c="dimmed">
        {t('availability.notFree')}
      </Text>
    );

  return (
    <Card>
      <Section title={t('availability.title')}>
        <Loaded query={query}>
          {slots =>
            slots.length > 0 ? (
              <Facts
                facts={weekdayOptions(format, 'weekday').map(
                  ({ value, label }) => [label, timesOn(value, slots)],
                )}
              />
            ) : (
              <Text size="sm" c="dimmed">
                {t('availability.none')}
              </Text>
            )
          }
        </Loaded>
      </Section>
    </Card>
  );
}
