import { sumDecimals, toHundredths } from '@callmark/contract';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OnceSynced } from '../../components/feedback/OnceSynced';
import { Scroll } from '../../components/layout/Scroll';
import { SyncedScreen } from '../../components/layout/SyncedScreen';
import { useSignedIn } from '../../hooks/useSignedIn';
import { totalsOf } from '../../redux/selectors/pay-check';
import type { TabProps } from '../../types/routes';
import { ExpensesLink } from './check/ExpensesLink';
import { Figures } from './check/Figures';
import { History } from './check/History';
import { PayChart } from './check/PayChart';
import { Total } from './parts/Total';
import { usePayCheck } from './usePayCheck';
import { usePayWords } from './usePayWords';

export function PayScreen({ navigation }: TabProps<'Pay'>): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useSignedIn().agency;
  const { money } = usePayWords();
  const check = usePayCheck();
  const { totals, ...lists } = check;
  const empty = Object.values(lists).every(list => list.length === 0);
  const held = sumDecimals(
    check.unpaidWork.flatMap(({ hold, owed }) => (hold && owed) ?? []),
  );

  return (
    <SyncedScreen
      tab
      title={t('common.tabs.Pay')}
      action={
        <IconButton
          icon={ReceiptText}
          label={t('pay.expenses.shortcut')}
          onPress={() => navigation.navigate('ExpenseList')}
        />
      }
    >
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
              note={
                toHundredths(held) > 0
                  ? t('pay.mayChange', { amount: money(held) })
                  : undefined
              }
            />
            <Figures check={check} />
            <PayChart check={check} />
          </>
        )}
        <ExpensesLink />
        <History worked={check.worked} />
      </Scroll>
    </SyncedScreen>
  );
}
