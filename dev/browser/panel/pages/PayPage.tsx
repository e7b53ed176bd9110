import { addDays, type Day, dayOf, type PayRun } from '@callmark/contract';
import { useState } from 'react';
import { useAgencyState } from '../agency-state';
import { Action } from '../parts/Action';
import { Group } from '../parts/Group';
import { Row } from '../parts/Row';
import { newestFirst } from '../records';
import { shiftLine } from '../requests';

export function PayPage(): React.JSX.Element {
  const agencyState = useAgencyState();
  const { api, agency, payments, format, nameOf, readAt } = agencyState;
  const [lastRun, setLastRun] = useState<PayRun>();

  async function runPay(from?: Day): Promise<void> {
    const today = dayOf(readAt, agency.timezone);
    // A shift called just after midnight can be worked before it.
    const body = {
      periodStart: from ?? addDays(today, -27),
      periodEnd: addDays(today, 1),
      payDate: addDays(today, 5),
    };
    setLastRun(await api.runPay({ body }));
  }

  return (
    <>
      <Group title="Pay run">
        <Row
          title="The last four weeks"
          facts={[
            'All payable hours and approved claims that are on no payment yet.',
            lastRun && `Payments made: ${lastRun.items.length}`,
          ]}
        >
          <Action primary label="Run pay" run={() => runPay()} />
        </Row>
        {lastRun?.skipped.map(
          ({ talentId, shiftId, expenseId, date, code, reason }) => (
            <Row
              key={`${talentId} ${shiftId} ${expenseId}`}
              title={nameOf(talentId)}
              tags={[['Left out', 'warning']]}
              facts={[
                shiftLine(agencyState, shiftId) ??
                  `Claim · ${format.day(date)}`,
                reason,
              ]}
            >
              {code === 'earlier_period' && (
                <Action label="Run from that day" run={() => runPay(date)} />
              )}
            </Row>
          ),
        )}
      </Group>
      <Group title="Payments" empty="No payments yet.">
        {newestFirst(payments, ({ periodEnd }) => periodEnd).map(
          ({
            id,
            talentId,
            gross,
            currency,
            status,
            periodStart,
            periodEnd,
          }) => (
            <Row
              key={id}
              title={format.money(gross, currency)}
              tags={[
                status === 'paid' ? ['Paid', 'accent'] : ['Pending', 'warning'],
              ]}
              facts={[
                `${nameOf(talentId)} · ${format.days(periodStart, periodEnd)}`,
              ]}
            >
              {status === 'pending' && (
                <Action
                  primary
                  label="Mark paid"
                  done="Paid."
                  run={() => api.markPaid({ params: { id } })}
                />
              )}
            </Row>
          ),
        )}
      </Group>
    </>
  );
}
