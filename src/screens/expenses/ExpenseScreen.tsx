import { whyNotChangeClaim } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Calendar from 'lucide-react-native/icons/calendar';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { RecordHeading } from '../../components/headers/RecordHeading';
import { RecordScreen } from '../../components/layout/RecordScreen';
import { ListRow } from '../../components/list-items/ListRow';
import { RowGroup } from '../../components/list-items/RowGroup';
import { Attachment } from '../../components/media/Attachment';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useLeaveWhenGone } from '../../hooks/useLeaveWhenGone';
import { selectClaim } from '../../redux/selectors/expenses';
import type { ShownExpense } from '../../redux/selectors/pending';
import { selectShift } from '../../redux/selectors/shifts';
import type { ScreenProps } from '../../types/routes';
import { EntryActions } from '../outbox/EntryActions';
import { ReviewStatus } from '../outbox/ReviewStatus';
import { ChangeButtons } from './ChangeButtons';
import { ClaimPill } from './ClaimPill';
import { MissingClaim } from './MissingClaim';
import { CATEGORY_ICONS } from './category-icons';

function useFooter(claim: ShownExpense | undefined): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (claim?.entry) {
    return <EntryActions entry={claim.entry} />;
  }
  if (claim?.status === 'rejected') {
    return (
      <Button
        icon={Copy}
        label={t('expenses.copy')}
        onPress={() => navigate('ExpenseForm', { copyOf: claim.id })}
      />
    );
  }
  return null;
}

export function ExpenseScreen({
  route,
  navigation,
}: ScreenProps<'Expense'>): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const claim = useLeaveWhenGone(
    useAppSelector(state => selectClaim(state, route.params.id)),
  );
  const shift = useAppSelector(state =>
    selectShift(state, claim?.shiftId ?? ''),
  );
  const footer = useFooter(claim);
  if (!claim) {
    return <MissingClaim />;
  }
  const { entry, status, category } = claim;
  return (
    <RecordScreen title={t('expenses.claim')} footer={footer}>
      <RecordHeading
        icon={CATEGORY_ICONS[category]}
        kind={t(`expenses.categories.${category}`)}
        title={format.money(claim.amount, claim.currency)}
      />
      <ReviewStatus record={claim} next={t(`expenses.next.${status}`)}>
        <ClaimPill status={status} />
      </ReviewStatus>
      <Attachment
        source={entry?.receipt ?? claim.receiptKey}
        label={t('expenses.fields.receipt')}
      />
      <RowGroup>
        <ListRow icon={Calendar} title={format.day(claim.date, 'dated')} />
        {shift && (
          <ListRow
            icon={BriefcaseBusiness}
            title={shift.title}
            detail={`${format.date(shift.callTime)} · ${shift.venueName}`}
            onPress={() =>
              navigation.navigate('Shift', { id: shift.id }, { pop: true })
            }
          />
        )}
        {claim.note ? <ListRow icon={PencilLine} title={claim.note} /> : null}
      </RowGroup>
      {!entry && !whyNotChangeClaim(claim) && <ChangeButtons id={claim.id} />}
    </RecordScreen>
  );
}
