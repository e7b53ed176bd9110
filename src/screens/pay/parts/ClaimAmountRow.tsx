import type { Expense } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { AmountRow } from './AmountRow';

interface ClaimAmountRowProps {
  claim: Expense;
  amount: string;
}

export function ClaimAmountRow({
  claim,
  amount,
}: ClaimAmountRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  return (
    <AmountRow
      title={t(`pay.claims.${claim.category}`)}
      detail={format.day(claim.date)}
      amount={format.money(amount, claim.currency)}
      onPress={() => navigate('Expense', { id: claim.id })}
    />
  );
}
