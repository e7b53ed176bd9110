import { useQuery } from '@tanstack/react-query';
import { useParams } from '@tanstack/react-router';
import { api, queryOptions } from '../../../api';
import { TextLink } from '../../../components/display/links';
import { StatusPill } from '../../../components/display/StatusPill';
import { Loaded } from '../../../components/feedback/Loaded';
import { Notice } from '../../../components/feedback/Notice';
import { RouteDrawer } from '../../../components/overlays/RouteDrawer';
import { ExpenseReview } from '../../../components/reviews/ExpenseReview';
import { ShiftLine } from '../../../components/reviews/ShiftLine';
import { fullName } from '../../../lib/format';
import { useSession } from '../../../lib/session';
import { useT } from './locale';
import { useExpenseStanding } from './standing';

export function ExpenseDrawer(): React.JSX.Element {
  const t = useT();
  const { agency } = useSession();
  const standingOf = useExpenseStanding();
  const { id = '' } = useParams({ strict: false });
  const query = useQuery(
    queryOptions(api.getExpenseDetail, { params: { id } }),
  );
  const known = query.data?.expense;

  return (
    <RouteDrawer
      size="wide"
      title={known ? fullName(known.person) : t('expense')}
      subtitle={known && t('expense')}
      actions={known && <StatusPill {...standingOf(known)} />}
    >
      <Loaded query={query}>
        {({ expense, similar }) => {
          const { paymentId, currency, status } = expense;
          return (
            <>
              {paymentId && (
                <Notice>
                  {t('onPayment')}{' '}
                  <TextLink
                    underline="always"
                    c="inherit"
                    to="/payroll/payments/$id"
                    params={{ id: paymentId }}
                  >
                    {t('seePayment')}
                  </TextLink>
                </Notice>
              )}
              {!paymentId &&
                status === 'approved' &&
                currency !== agency.currency && (
                  <Notice tone="warning">
                    {t('otherCurrency', { currency })}{' '}
                    <TextLink
                      underline="always"
                      c="inherit"
                      to="/payroll/repay/$expenseId"
                      params={{ expenseId: id }}
                    >
                      {t('payByHand')}
                    </TextLink>
                  </Notice>
                )}
              <ExpenseReview
                expense={expense}
                name={fullName(expense.person)}
                shift={expense.shift && <ShiftLine shift={expense.shift} />}
                similar={similar}
                isOnPayment={Boolean(paymentId)}
              />
            </>
          );
        }}
      </Loaded>
    </RouteDrawer>
  );
}
