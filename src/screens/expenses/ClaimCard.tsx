import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordCard } from '../../components/list-items/RecordCard';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import type { ShownExpense } from '../../redux/selectors/pending';
import { selectShift } from '../../redux/selectors/shifts';
import { ClaimPill } from './ClaimPill';
import { CATEGORY_ICONS } from './category-icons';

interface ClaimCardProps {
  claim: ShownExpense;
}

export const ClaimCard = memo(function ClaimCardView({
  claim,
}: ClaimCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const shiftTitle = useAppSelector(
    state => selectShift(state, claim.shiftId ?? '')?.title,
  );
  return (
    <RecordCard
      record={claim}
      icon={CATEGORY_ICONS[claim.category]}
      title={t(`expenses.categories.${claim.category}`)}
      amount={format.money(claim.amount, claim.currency)}
      detail={[format.day(claim.date), claim.note || shiftTitle]
        .filter(Boolean)
        .join(' · ')}
      status={<ClaimPill status={claim.status} />}
      onPress={() => navigate('Expense', { id: claim.id })}
    />
  );
});
