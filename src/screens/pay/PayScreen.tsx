import { sumDecimals, toHundredths } from '@callmark/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OnceSynced } from '../../components/feedback/OnceSynced';
import { Scroll } from '../../components/layout/Scroll';
import { SyncedScreen } from '../../components/layout/SyncedScreen';
import { RowGroup } from '../../components/list-items/RowGroup';
import { useSignedIn } from '../../hooks/useSignedIn';
import { type PayCheck, totalsOf } from '../../redux/selectors/pay-check';
import { payStatusOf } from '../../redux/selectors/work';
import type { TabProps } from '../../types/routes';
import { ExpensesLink } from './check/ExpensesLink';
import { FigureRow } from './check/FigureRow';
import { LatestMonths } from './check/LatestMonths';
import { LatestPayments } from './check/LatestPayments';
import { PayChart } from './check/PayChart';
import { Total } from './parts/Total';
import { usePayCheck } from './usePayCheck';
import { usePayWords } from './usePayWords';

const UNCERTAIN = ['held', 'unsent'] as const;

interface FiguresProps extends Pick<TabProps<'Pay'>, 'navigation'> {
  check: PayCheck;
}

const Figures = memo(function FiguresView({
  check,
  navigation,
}: FiguresProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useSignedIn().agency;
  const { money } = usePayWords();
  const { totals, ...lists } = check;
  const empty = Object.values(lists).every(list => list.length === 0);
  const caveats = UNCERTAIN.flatMap(status => {
    const sum = sumDecimals(
      check.unpaidWork.flatMap(
        work => (payStatusOf(work) === status && work.owed) || [],
      ),
    );
    return toHundredths(sum) > 0
      ? t(`pay.caveats.${status}`, { amount: money(sum) })
      : [];
  });

  return (
    <Scroll refreshable>
      {empty ? (
        <OnceSynced>
          <EmptyState
            icon={Wallet}
            title={t('pay.empty')}
            message={t('pay.emptyDetail')}
          >
            <Button
              small
              label={t('shifts.browse')}
              onPress={() => navigation.navigate('Open')}
            />
          </EmptyState>
        </OnceSynced>
      ) : (
        <>
          <Total
            label={t('pay.toCome')}
            totals={totalsOf([...totals.unpaid, ...totals.pending], currency)}
            note={caveats.join(' ')}
          />
          <RowGroup>
            <FigureRow check={check} figure="unpaid" />
            <FigureRow check={check} figure="pending" />
          </RowGroup>
        </>
      )}
      <LatestPayments check={check} />
      <RowGroup>
        <ExpensesLink />
      </RowGroup>
      {!empty && (
        <RowGroup>
          <FigureRow check={check} figure="booked" />
        </RowGroup>
      )}
      <PayChart check={check} />
      <LatestMonths worked={check.worked} />
    </Scroll>
  );
});

export function PayScreen({ navigation }: TabProps<'Pay'>): React.JSX.Element {
  const { t } = useTranslation();
  // A check-in or a sync changes the figures while another screen is in use.
  const check = useDeferredValue(usePayCheck());
  return (
    <SyncedScreen tab title={t('common.tabs.Pay')}>
      <Figures check={check} navigation={navigation} />
    </SyncedScreen>
  );
}
