import type { PayPreview } from '@callmark/contract';
import { useNavigate } from '@tanstack/react-router';
import { LinkButton } from '../../../components/display/links';
import { StatusPill } from '../../../components/display/StatusPill';
import { TwoLines } from '../../../components/display/TwoLines';
import { Section } from '../../../components/layout/Section';
import type { Column } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { useT as useTimesheetT } from '../../../components/timesheets/locale';
import { useFormat } from '../../../lib/format';
import type { List } from '../../../lib/list';
import { useCommonColumns } from '../columns';
import classes from '../Payroll.module.css';
import { useT } from './locale';
import { useReach } from './reach';

type Held = PayPreview['held'][number];

const IN_PLACE = { search: true, resetScroll: false } as const;

export function HeldBack({
  list,
  count,
}: {
  list: List<Held>;
  count: number;
}): React.JSX.Element {
  const t = useT();
  const timesheetT = useTimesheetT();
  const format = useFormat();
  const navigate = useNavigate();
  const common = useCommonColumns();
  const { periodEnd } = useReach().period;
  const shown = list.rows?.length ?? 0;

  const whatOf = (row: Held): string => row.shiftTitle ?? t('held.expense');
  const whyOf = ({ code, currency }: Held): string =>
    code === 'other_currency'
      ? t('held.otherCurrency', { currency })
      : timesheetT(`hold.${code}`);

  function open({ talentId, shiftId, expenseId }: Held): void {
    if (shiftId) {
      void navigate({
        to: '/payroll/held/$shiftId/$talentId',
        params: { shiftId, talentId },
        ...IN_PLACE,
      });
    } else if (expenseId) {
      void navigate({
        to: '/payroll/repay/$expenseId',
        params: { expenseId },
        ...IN_PLACE,
      });
    }
  }

  const columns: Column<Held>[] = [
    ...common.person,
    {
      id: 'what',
      header: t('held.what'),
      value: row => `${whatOf(row)}, ${row.date}`,
      cell: row => (
        <TwoLines detail={format.day(row.date)}>{whatOf(row)}</TwoLines>
      ),
    },
    {
      id: 'why',
      header: t('held.why'),
      width: 200,
      value: whyOf,
      cell: row => <StatusPill tone="warning">{whyOf(row)}</StatusPill>,
    },
    {
      ...common.money<Held>('amount', t('held.asItStands'), row => row.amount),
      hideBelow: 600,
    },
    common.currency,
  ];

  return (
    <Section
      title={t('held.title', { count })}
      description={`${t('held.intro')} ${shown < count ? t('held.firstOnly', { count: shown }) : ''}`}
      actions={
        <LinkButton
          size="xs"
          variant="default"
          visibleFrom="sm"
          to="/timesheets"
          search={{ status: 'held', to: periodEnd }}
        >
          {t('held.inTimesheets')}
        </LinkButton>
      }
    >
      <div className={classes.short}>
        <DataTable
          label={t('held.label')}
          list={list}
          columns={columns}
          idOf={row => row.timesheetId ?? row.expenseId ?? ''}
          onOpen={open}
          empty={null}
        />
      </div>
    </Section>
  );
}
