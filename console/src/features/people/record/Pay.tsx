import { useQuery } from '@tanstack/react-query';
import { Plus } from 'lucide-react';
import { api, queryOptions } from '../../../api';
import { LinkButton } from '../../../components/display/links';
import { StatusPill } from '../../../components/display/StatusPill';
import { Loaded } from '../../../components/feedback/Loaded';
import { Section } from '../../../components/layout/Section';
import { useT as useReviewT } from '../../../components/reviews/locale';
import { useFormat } from '../../../lib/format';
import { useAll } from '../../../lib/list';
import { usePerson } from '../person';
import { Lines, LinkLine } from './Lines';
import { useT } from './locale';
import classes from './record.module.css';
import { ReviewPill } from './ReviewPill';

/** The rest are in Payroll, to which each line leads. */
const LATEST = { limit: 5 };

const BESIDE_TITLE = { size: 'xs', variant: 'default', my: -4 } as const;

interface Whose {
  search: { talentId: string };
}

function Amount({
  of,
  currency,
}: {
  of: string;
  currency?: string;
}): React.JSX.Element {
  return (
    <span className={classes.amount}>{useFormat().money(of, currency)}</span>
  );
}

function Payments({ search }: Whose): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const query = useQuery(
    queryOptions(
      api.browsePayments,
      { query: { ...search, ...LATEST } },
      { dependsOn: ['payments'] },
    ),
  );
  return (
    <Section
      title={t('pay.payments')}
      actions={
        query.data?.next && (
          <LinkButton {...BESIDE_TITLE} to="/payroll/payments" search={search}>
            {t('seeAll')}
          </LinkButton>
        )
      }
    >
      <Loaded query={query}>
        {({ items }) => (
          <Lines rows={items} empty={t('pay.noPayments')}>
            {({
              id,
              periodStart,
              periodEnd,
              paidAt,
              payDate,
              gross,
              currency,
            }) => (
              <LinkLine
                to="/payroll/payments/$id"
                params={{ id }}
                search={search}
                name={format.days(periodStart, periodEnd)}
                facts={[
                  paidAt
                    ? t('pay.paidOn', { day: format.date(paidAt, 'dated') })
                    : payDate &&
                      t('pay.dueOn', { day: format.day(payDate, 'dated') }),
                ]}
                end={
                  <>
                    {!paidAt && (
                      <StatusPill tone="warning">{t('pay.pending')}</StatusPill>
                    )}
                    <Amount of={gross} currency={currency} />
                  </>
                }
              />
            )}
          </Lines>
        )}
      </Loaded>
    </Section>
  );
}

function Expenses({ search }: Whose): React.JSX.Element {
  const t = useT();
  const reviewT = useReviewT();
  const format = useFormat();
  const query = useQuery(
    queryOptions(
      api.listExpenses,
      { query: { ...search, ...LATEST } },
      { dependsOn: ['expenses'] },
    ),
  );
  return (
    <Section
      title={t('pay.expenses')}
      actions={
        query.data?.next && (
          <LinkButton {...BESIDE_TITLE} to="/payroll/expenses" search={search}>
            {t('seeAll')}
          </LinkButton>
        )
      }
    >
      <Loaded query={query}>
        {({ items }) => (
          <Lines rows={items} empty={t('pay.noExpenses')}>
            {({ id, category, date, note, status, amount, currency }) => (
              <LinkLine
                to="/payroll/expenses/$id"
                params={{ id }}
                search={search}
                name={reviewT(`expense.categories.${category}`)}
                facts={[format.day(date, 'dated'), note]}
                end={
                  <>
                    <ReviewPill status={status} />
                    <Amount of={amount} currency={currency} />
                  </>
                }
              />
            )}
          </Lines>
        )}
      </Loaded>
    </Section>
  );
}

function Adjustments({ search }: Whose): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const query = useAll(
    api.listAdjustments,
    { query: search },
    { dependsOn: ['adjustments'] },
  );
  return (
    <Section
      title={t('pay.adjustments')}
      actions={
        <LinkButton
          {...BESIDE_TITLE}
          to="/payroll/adjustments/new"
          search={search}
          leftSection={<Plus />}
        >
          {t('pay.addAdjustment')}
        </LinkButton>
      }
    >
      <Loaded query={query}>
        {rows => (
          <Lines rows={rows} empty={t('pay.noAdjustments')}>
            {({ description, date, amount, paymentId }) => (
              <LinkLine
                to="/payroll/adjustments"
                search={search}
                name={description}
                facts={[
                  format.day(date, 'dated'),
                  t(paymentId ? 'pay.onPayment' : 'pay.nextRun'),
                ]}
                end={<Amount of={amount} />}
              />
            )}
          </Lines>
        )}
      </Loaded>
    </Section>
  );
}

export function Pay(): React.JSX.Element {
  const search = { talentId: usePerson().id };
  return (
    <>
      <Payments search={search} />
      <Expenses search={search} />
      <Adjustments search={search} />
    </>
  );
}
