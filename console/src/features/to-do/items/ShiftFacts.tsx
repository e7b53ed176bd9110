import type { ShiftOutline } from '@callmark/contract';
import type { ComponentProps } from 'react';
import { Facts } from '../../../components/display/Facts';
import { TextLink } from '../../../components/display/links';
import { Section } from '../../../components/layout/Section';
import { useFormat } from '../../../lib/format';
import { useT } from '../locale';

interface ShiftFactsProps {
  shift: ShiftOutline;
  more?: ComponentProps<typeof Facts>['facts'];
}

export function ShiftFacts({
  shift,
  more = [],
}: ShiftFactsProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const { id, callTime, endTime, filled, spots } = shift;
  return (
    <Section title={t('shift.title')}>
      <Facts
        facts={[
          [
            t('shift.what'),
            <TextLink key="shift" to="/shifts/$id" params={{ id }}>
              {shift.title} · {shift.role}
            </TextLink>,
          ],
          [
            t('shift.when'),
            `${format.date(callTime)}, ${format.times(callTime, endTime)} · ${format.relative(callTime)}`,
          ],
          [t('shift.where'), shift.venueName],
          [t('shift.crew'), t('shift.filled', { filled, spots })],
          ...more,
        ]}
      />
    </Section>
  );
}
