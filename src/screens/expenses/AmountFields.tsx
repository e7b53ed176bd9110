import { mileageOn } from '@callmark/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipsField } from '../../components/inputs/ChipsField';
import { TextField } from '../../components/inputs/TextField';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useSignedIn } from '../../hooks/useSignedIn';
import { selectPayRules } from '../../redux/selectors/records';
import { space } from '../../themes/metrics';
import { CurrencyField } from './CurrencyField';
import {
  BASES,
  priceDistance,
  type TypedExpense,
  type ValidExpense,
} from './expense-schema';

const ICONS = { amount: Banknote, distance: Route };

/** How much is claimed: an amount or, for travel at an agency that pays mileage, a distance. */
export function AmountFields({
  bind,
}: Pick<SchemaForm<TypedExpense, ValidExpense>, 'bind'>): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const isCompact = useIsCompact();
  const { currency } = useSignedIn().agency;
  const mileage = mileageOn(useAppSelector(selectPayRules), bind('date').value);
  const distance = bind('distance');
  const byDistance = bind('basis').value === 'distance';
  const { amount } = priceDistance(distance.value, mileage, currency);
  const price = amount && format.money(amount, currency);
  const rate =
    mileage &&
    t(`expenses.mileageRate.${mileage.unit}`, {
      rate: format.rate(mileage.rate, currency),
    });

  return (
    <>
      {(byDistance || (mileage && bind('category').value === 'travel')) && (
        <ChipsField
          {...bind('basis')}
          paired
          label={t('expenses.fields.basis')}
          choices={BASES.map(value => ({
            value,
            label: t(`expenses.bases.${value}`),
            icon: ICONS[value],
          }))}
        />
      )}
      {byDistance ? (
        <TextField
          {...distance}
          label={t(`expenses.distanceIn.${mileage?.unit ?? 'unknown'}`)}
          inputMode="decimal"
          enterKeyHint="done"
          placeholder="0"
          hint={[isCompact && price, rate].filter(Boolean).join('. ')}
          trailing={
            !isCompact && price ? (
              <Text
                aria-live="polite"
                variant="strong"
                color="accent"
                style={styles.price}
              >
                {price}
              </Text>
            ) : null
          }
        />
      ) : (
        <Row top wrap>
          <View style={styles.amount}>
            <TextField
              {...bind('amount')}
              label={t('expenses.fields.amount')}
              inputMode="decimal"
              enterKeyHint="done"
              placeholder={format.decimal('0')}
            />
          </View>
          <View style={styles.currency}>
            <CurrencyField {...bind('currency')} />
          </View>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 9, flexBasis: 180 },
  currency: { flexGrow: 1, flexBasis: 132 },
  price: { paddingRight: space.md },
});
