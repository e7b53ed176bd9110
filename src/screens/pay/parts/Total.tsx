import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import type { Totals } from '../../../redux/selectors/pay-check';

interface TotalProps {
  label: string;
  totals: Totals;
  /** How it is calculated. */
  note?: string;
}

/** The amount that a screen is about. */
export function Total({
  label,
  totals: [first, ...others],
  note,
}: TotalProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack accessible gap="xs">
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Row wrap style={styles.amounts}>
        <Text
          variant="display"
          maxFontSizeMultiplier={1.1}
          style={styles.large}
        >
          {format.money(first.amount, first.currency)}
        </Text>
        {others.map(({ amount, currency }) => (
          <Text key={currency} variant="heading">
            + {format.money(amount, currency)}
          </Text>
        ))}
        <Text variant="detail" color="muted">
          {t('pay.beforeTax')}
        </Text>
      </Row>
      {note ? (
        <Text variant="detail" color="muted">
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'baseline', rowGap: 0 },
  large: { fontSize: 38, lineHeight: 46 },
});
