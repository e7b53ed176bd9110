import {
  clockOf,
  type Day,
  dayOf,
  instantsAt,
  toIso,
} from '@callmark/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { ChipsField } from '../../../components/inputs/ChipsField';
import { DateTimeField } from '../../../components/inputs/DateTimeField';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { useFormat } from '../../../hooks/useFormat';
import type { Binding } from '../../../hooks/useSchemaForm';
import { likeliestMoment, type TimeContext } from './query-times';

interface MomentFieldProps extends Binding<string>, TimeContext {
  edge: 'start' | 'end';
}

/** A moment on the agency's clocks. Its day follows the time picked, until a day is picked too. */
export function MomentField({
  edge,
  value,
  onChange,
  near,
  after,
  ...fault
}: MomentFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const { zone } = useFormat();
  const [picked, setPicked] = useState<{ clock: string; day?: Day }>();
  const day = dayOf(value, zone);
  const clock = clockOf(value, zone);
  const readings = instantsAt(day, clock, zone);

  function pick(change: { clock: string } | { day: Day }): void {
    const wanted = { ...picked, clock, ...change };
    setPicked(wanted);
    onChange(likeliestMoment(wanted, { near, after }, zone));
  }

  return (
    <Stack gap="md">
      <Row wrap top gap="md">
        <View style={styles.time}>
          <DateTimeField
            {...fault}
            mode="time"
            label={t(`pay.query.${edge}.time`)}
            value={clock}
            onChange={time => pick({ clock: time })}
          />
        </View>
        <View style={styles.day}>
          <DateTimeField
            mode="date"
            label={t(`pay.query.${edge}.day`)}
            value={day}
            onChange={date => pick({ day: date })}
          />
        </View>
      </Row>
      {picked && picked.clock !== clock && (
        <Notice
          tone="warning"
          message={t('pay.query.skipped', { picked: picked.clock, clock })}
        />
      )}
      {readings.length > 1 && (
        <ChipsField
          label={t('pay.query.repeated', { clock })}
          choices={readings.map((ms, index) => ({
            value: toIso(ms),
            label: t(index === 0 ? 'pay.query.first' : 'pay.query.second'),
          }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  time: { flexGrow: 1, maxWidth: '100%' },
  day: { flexGrow: 1, minWidth: 192, maxWidth: '100%' },
});
