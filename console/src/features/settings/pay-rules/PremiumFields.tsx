import { LIMITS } from '@callmark/contract';
import {
  ActionIcon,
  Button,
  Chip,
  Group,
  Text,
  TextInput,
} from '@mantine/core';
import { Plus, Trash2 } from 'lucide-react';
import type { ApiForm } from '../../../components/forms/api-form';
import { DayInput } from '../../../components/inputs/DayInput';
import { DecimalInput } from '../../../components/inputs/DecimalInput';
import { TimeInput } from '../../../components/inputs/TimeInput';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { useFormat } from '../../../lib/format';
import { weekdayOptions } from '../../../lib/weekdays';
import { useT } from './locale';
import type { PremiumValues, RuleValues } from './values';

const BLANK: PremiumValues = {
  name: '',
  percent: '',
  from: '',
  to: '',
  weekdays: [],
  dates: [],
};

export function PremiumFields({
  form,
}: {
  form: ApiForm<RuleValues>;
}): React.JSX.Element {
  const t = useT();
  const weekdays = weekdayOptions(useFormat(), 'weekdayShort');
  const { premiums } = form.values;

  return (
    <Section title={t('premiums.title')} description={t('premiums.hint')}>
      {premiums.map((_, index) => {
        const field = (
          name: keyof PremiumValues,
        ): ReturnType<typeof form.getInputProps> =>
          form.getInputProps(`premiums.${index}.${name}`);
        return (
          <Card key={index}>
            <Group gap="sm" align="flex-start">
              <TextInput
                flex="3 1 170px"
                label={t('common.name')}
                {...field('name')}
              />
              <DecimalInput
                flex="1 1 80px"
                label={t('premiums.percent')}
                unit="%"
                {...field('percent')}
              />
              <TimeInput
                flex="1 1 70px"
                label={t('premiums.from')}
                {...field('from')}
              />
              <TimeInput
                flex="1 1 70px"
                label={t('premiums.to')}
                {...field('to')}
              />
            </Group>
            <Chip.Group multiple {...field('weekdays')}>
              <Group gap={6} role="group" aria-label={t('premiums.weekdays')}>
                {weekdays.map(({ value, label }) => (
                  <Chip key={value} value={value} variant="light">
                    {label}
                  </Chip>
                ))}
              </Group>
            </Chip.Group>
            <DayInput
              type="multiple"
              clearable
              label={t('premiums.dates')}
              {...field('dates')}
            />
            <Group gap="sm" wrap="nowrap">
              <Text size="xs" c="dimmed" flex={1}>
                {t('premiums.daysHint')}
              </Text>
              <ActionIcon
                aria-label={t('premiums.remove', { number: index + 1 })}
                onClick={() => form.removeListItem('premiums', index)}
              >
                <Trash2 />
              </ActionIcon>
            </Group>
          </Card>
        );
      })}
      <Group>
        <Button
          variant="default"
          leftSection={<Plus />}
          disabled={premiums.length >= LIMITS.premiums}
          onClick={() => form.insertListItem('premiums', BLANK)}
        >
          {t('premiums.add')}
        </Button>
      </Group>
    </Section>
  );
}
