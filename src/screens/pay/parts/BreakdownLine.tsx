import { StyleSheet } from 'react-native';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { useFontScale } from '../../../themes/text-scaling';

const NARROWEST_LABEL = 104;

interface BreakdownLineProps {
  label: string;
  /** How the value comes about. */
  detail?: string;
  value: string;
  variant?: 'detail' | 'body' | 'strong';
}

/** One step of a sum. Without room beside its label, the value drops below it. */
export function BreakdownLine({
  label,
  detail,
  value,
  variant = 'body',
}: BreakdownLineProps): React.JSX.Element {
  const flexBasis = NARROWEST_LABEL * useFontScale();
  const color = variant === 'detail' ? 'muted' : 'text';
  return (
    <Row accessible wrap top style={styles.line}>
      <Stack style={[styles.label, { flexBasis }]}>
        <Text variant={variant} color={color}>
          {label}
        </Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <Text variant={variant} color={color}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0, justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexShrink: 1 },
});
