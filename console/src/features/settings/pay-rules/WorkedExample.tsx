import { mileageAmount, type RuleSet } from '@callmark/contract';
import {
  Divider,
  Group,
  NumberInput,
  Select,
  SimpleGrid,
  Text,
} from '@mantine/core';
import { useForm } from '@mantine/form';
import { DecimalInput } from '../../../components/inputs/DecimalInput';
import { TimeInput } from '../../../components/inputs/TimeInput';
import { unitSection } from '../../../components/inputs/unit';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { PayLines } from '../../../components/pay/PayLines';
import { useFormat } from '../../../lib/format';
import { useSession } from '../../../lib/session';
import { EARLY_MIN, type Example, workExample } from './example';
import { useT } from './locale';

const DAY_COUNTS = [...'1234567'];
const TRIP = '20';

/** `rules` is undefined while those in the form are not valid. */
export function WorkedExample({
  rules,
}: {
  rules: RuleSet | undefined;
}): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const { agency } = useSession();
  const { values, getInputProps } = useForm<Example>({
    initialValues: {
      rate: '15',
      from: '13:00',
      to: '23:00',
      breakMin: 30,
      days: '5',
    },
  });
  const worked = rules && workExample(values, rules, agency);

  function aside(label: string, amount: string): React.JSX.Element {
    return (
      <Group justify="space-between" fz="sm" c="dimmed" mt={-8}>
        <span>{label}</span>
        <span>{format.money(amount)}</span>
      </Group>
    );
  }

  return (
    <Card>
      <Section
        title={t('example.title')}
        description={t('example.hint', { minutes: EARLY_MIN })}
      >
        <SimpleGrid cols={2} spacing="xs">
          <DecimalInput
            label={t('example.rate')}
            unit={agency.currency}
            {...getInputProps('rate')}
          />
          <Select
            label={t('example.days')}
            data={DAY_COUNTS}
            {...getInputProps('days')}
          />
        </SimpleGrid>
        <SimpleGrid cols={3} spacing="xs">
          <TimeInput label={t('example.from')} {...getInputProps('from')} />
          <TimeInput label={t('example.to')} {...getInputProps('to')} />
          <NumberInput
            label={t('example.breakMin')}
            {...unitSection('min')}
            {...getInputProps('breakMin')}
          />
        </SimpleGrid>
        <Divider />
        {worked ? (
          <>
            <PayLines
              lines={worked.lines}
              totalLabel={t('example.total', {
                days: format.days(worked.first, worked.last),
              })}
            />
            {rules.cancellation &&
              aside(t('example.cancelled'), worked.cancelled)}
            {rules.mileage &&
              aside(
                t('example.trip', {
                  distance: `${TRIP} ${rules.mileage.unit}`,
                }),
                mileageAmount(TRIP, rules.mileage.rate, agency.currency),
              )}
          </>
        ) : (
          <Text size="sm" c="dimmed">
            {t('example.incomplete')}
          </Text>
        )}
      </Section>
    </Card>
  );
}
