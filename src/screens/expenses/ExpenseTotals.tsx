import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useSignedIn } from '../../hooks/useSignedIn';
import { selectUnpaidExpenseTotals } from '../../redux/selectors/expenses';
import { space } from '../../themes/metrics';

const UNPAID = ['submitted', 'approved'] as const;

export function ExpenseTotals(): React.JSX.Element {
  const { t } = useTranslation();
  const { agency } = useSignedIn();
  const format = useFormat();
  const totals = useAppSelector(selectUnpaidExpenseTotals);
  const nothing = new Map([[agency.currency, '0.00']]);
  return (
    <Row wrap top gap="lg" style={styles.totals}>
      {UNPAID.map(status => (
        <Stack key={status} accessible style={styles.total}>
          <Text variant="detail" color="muted">
            {t(`expenses.totals.${status}`)}
          </Text>
          {[...(totals[status].size > 0 ? totals[status] : nothing)].map(
            ([currency, amount]) => (
              <Text
                key={currency}
                variant="title"
                color={status === 'approved' ? 'accent' : 'text'}
              >
                {format.money(amount, currency)}
              </Text>
            ),
          )}
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  totals: { paddingBottom: space.xs },
  total: { flexGrow: 1, maxWidth: '100%' },
});
