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
import { space, type TextVariant } from '../../../themes/metrics';

interface PairProps {
  variant: TextVariant;
  left: string;
  right: string;
}

function Pair({ variant, left, right }: PairProps): React.JSX.Element {
  return (
    <Row>
      <Text variant={variant} color="muted" maxFontSizeMultiplier={1.5}>
        {left}
      </Text>
      <Text
        grow
        variant={variant}
        color="muted"
        maxFontSizeMultiplier={1.5}
        style={styles.right}
      >
        {right}
      </Text>
    </Row>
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
  const { zone, time, date } = useFormat();
  const { length } = useMeasures();
  const now = useNow();
  const start = toMs(shift.callTime);
  const end = toMs(shift.endTime);
  const count = daysBetween(dayOf(start, zone), dayOf(end, zone));
  const call = t('shifts.callTime');
  const ends = count > 0 ? t('shifts.endsLater', { count }) : t('shifts.ends');
  const spoken = (label: string, at: number): string =>
    `${label}: ${date(at)}, ${time(at)}.`;
  return (
    <Stack
      accessible
      role="group"
      aria-label={`${spoken(call, start)} ${spoken(ends, end)}`}
    >
      <Pair variant="caption" left={call} right={ends} />
      <Row spread wrap gap="md">
        <Text variant="display" maxFontSizeMultiplier={1.2}>
          {time(start)}
        </Text>
        <Stack gap="xs" style={styles.line}>
          <Text
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1.2}
            centered
          >
            {length(end - start)}
          </Text>
          <ProgressBar share={underWay ? (now - start) / (end - start) : 0} />
        </Stack>
        <Text
          variant="display"
          maxFontSizeMultiplier={1.2}
          style={styles.right}
        >
          {time(end)}
        </Text>
      </Row>
      <Pair
        variant="detail"
        left={date(start)}
        right={count > 0 ? date(end) : ''}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  right: { marginLeft: 'auto', textAlign: 'right' },
  line: { flexGrow: 1, flexBasis: space.xl, paddingBottom: space.md },
});
