import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/list-items/ListRow';
import { RowGroup } from '../../components/list-items/RowGroup';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  isClaimable,
  selectClaimsOfShift,
} from '../../redux/selectors/expenses';
import { selectApplicationByShift } from '../../redux/selectors/shifts';
import { ClaimCard } from './ClaimCard';

interface ShiftClaimsProps {
  shiftId: string;
}

/** A shift's claims and the way to make another, for its detail screen. */
export function ShiftClaims({
  shiftId,
}: ShiftClaimsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const claims = useAppSelector(state => selectClaimsOfShift(state, shiftId));
  const claimable = useAppSelector(state =>
    isClaimable(selectApplicationByShift(state)[shiftId]),
  );
  if (!claimable && claims.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      <SectionHeader title={t('expenses.title')} />
      {claims.map(claim => (
        <ClaimCard key={claim.id} claim={claim} />
      ))}
      <RowGroup>
        <ListRow
          icon={ReceiptText}
          title={t('expenses.claimForShift')}
          onPress={() => navigate('ExpenseForm', { shiftId })}
        />
      </RowGroup>
    </Stack>
  );
}
