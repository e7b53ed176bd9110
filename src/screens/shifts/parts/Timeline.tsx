import { dayOf, daysBetween, type Shift, toMs } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useMeasures } from '../../../hooks/useMeasures';
import { useNow } from '../../../hooks/useNow';

interface EndProps {
  label: string;
  at: number;
  last?: boolean;
}

function End({ label, at, last }: EndProps): React.JSX.Element {
  const format = useFormat();
  const side = last && styles.right;
  return (
    <Stack style={styles.end}>
      <Text variant="caption" color="muted" style={side}>
        {label}
      </Text>
      <Text variant="display" maxFontSizeMultiplier={1.2} style={side}>
        {format.time(at)}
      </Text>
      <Text variant="detail" color="muted" style={side}>
        {format.date(at)}
      </Text>
    </Stack>
  );
}

interface TimelineProps {
  shift: Shift;
  /** Fills the line as the shift goes by. */
  underWay: boolean;
}

/** Call time and end, set out like a boarding pass. */
export function Timeline({
  shift,
  underWay,
}: TimelineProps): React.JSX.Element {
  const { t } = useTranslation();
  const { zone } = useFormat();
  const { duration } = useMeasures();
  const now = useNow();
  const start = toMs(shift.callTime);
  const end = toMs(shift.endTime);
  const count = daysBetween(dayOf(start, zone), dayOf(end, zone));
  return (
    <Row gap="md">
      <End label={t('shifts.callTime')} at={start} />
      <Stack grow gap="xs" style={styles.line}>
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.2}
          centered
        >
          {duration(end - start)}
        </Text>
        <ProgressBar share={underWay ? (now - start) / (end - start) : 0} />
      </Stack>
      <End
        last
        label={count > 0 ? t('shifts.endsLater', { count }) : t('shifts.ends')}
        at={end}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  end: { flexShrink: 1 },
  right: { textAlign: 'right' },
  line: { minWidth: 32, paddingBottom: 22 },
});
