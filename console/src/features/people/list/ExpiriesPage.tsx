import { daysBetween, type Expiry, isExpiring } from '@callmark/contract';
import { SegmentedControl } from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import { BadgeCheck } from 'lucide-react';
import { api } from '../../../api';
import { PersonCell } from '../../../components/display/PersonCell';
import { StatusPill } from '../../../components/display/StatusPill';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SelectFilter } from '../../../components/inputs/SelectFilter';
import { Page } from '../../../components/layout/Page';
import type { Column } from '../../../components/table/columns';
import { DataTable } from '../../../components/table/DataTable';
import { useFilters } from '../../../lib/filters';
import { fullName, useFormat } from '../../../lib/format';
import { useList } from '../../../lib/list';
import { BackToPeople } from '../BackToPeople';
import { useQualificationOptions } from '../choices';
import { expiryFilters } from '../filters';
import { useT } from './locale';

function useColumns(expired: boolean): Column<Expiry>[] {
  const t = useT();
  const today = useFormat().today();
  const daysOf = ({ expiresOn }: Expiry): number =>
    Math.abs(daysBetween(today, expiresOn));
  return [
    {
      id: 'name',
      header: t('common.name'),
      value: ({ person }) => fullName(person),
      cell: ({ person }) => (
        <PersonCell name={fullName(person)} detail={person.phone} />
      ),
    },
    {
      id: 'phone',
      header: t('common.phone'),
      value: ({ person }) => person.phone,
      hideBelow: Infinity,
    },
    {
      id: 'qualification',
      header: t('qualification'),
      value: row => row.qualificationName,
    },
    {
      id: 'lastDay',
      header: t('expiries.lastDay'),
      kind: 'day',
      value: row => row.expiresOn,
      width: 130,
      hideBelow: 480,
    },
    {
      id: 'days',
      header: t(expired ? 'expiries.since' : 'expiries.left'),
      value: daysOf,
      cell(row) {
        const count = daysOf(row);
        const words = t(count > 0 ? 'expiries.days' : 'expiries.today', {
          count,
        });
        return isExpiring(row, today, null) ? (
          <StatusPill tone="warning">{words}</StatusPill>
        ) : (
          words
        );
      },
      width: 124,
      hideBelow: 860,
    },
    {
      id: 'atRisk',
      header: t('expiries.atRisk'),
      value: row => row.bookingsAtRisk,
      cell: ({ bookingsAtRisk: count }) =>
        count > 0 && (
          <StatusPill tone="danger">
            {t('expiries.bookings', { count })}
          </StatusPill>
        ),
      width: 140,
      hideBelow: 620,
    },
    {
      id: 'renewal',
      header: t('expiries.renewal'),
      value: row => (row.renewalSent ? t('expiries.renewalSent') : ''),
      cell: row =>
        row.renewalSent && (
          <StatusPill tone="warning">{t('expiries.renewalSent')}</StatusPill>
        ),
      width: 130,
      hideBelow: 720,
    },
  ];
}

export function ExpiriesPage(): React.JSX.Element {
  const t = useT();
  const navigate = useNavigate();
  const [{ qualificationId, expired = false }, setFilters] =
    useFilters(expiryFilters);
  const qualifications = useQualificationOptions();
  const columns = useColumns(expired);
  const expiries = useList(api.browseExpiries, {
    query: { qualificationId, expired: String(expired) },
  });

  return (
    <Page
      title={t('expiries.title')}
      description={t('expiries.intro')}
      parent={<BackToPeople />}
      layout="table"
      toolbar={
        <>
          <SegmentedControl
            aria-label={t('expiries.which')}
            data={(['valid', 'expired'] as const).map(value => ({
              value,
              label: t(`expiries.${value}`),
            }))}
            value={expired ? 'expired' : 'valid'}
            onChange={value =>
              setFilters({ expired: value === 'expired' || null })
            }
          />
          <SelectFilter
            label={t('qualification')}
            allLabel={t('anyQualification')}
            options={qualifications}
            value={qualificationId}
            onChange={id => setFilters({ qualificationId: id })}
          />
        </>
      }
    >
      <DataTable
        label={t('expiries.title')}
        list={expiries}
        columns={columns}
        onOpen={({ person: { id } }) =>
          navigate({ to: '/people/$id', params: { id } })
        }
        empty={
          <EmptyState
            icon={BadgeCheck}
            title={t(expired ? 'expiries.noneExpired' : 'expiries.noneValid')}
          >
            {t('expiries.noneDetail')}
          </EmptyState>
        }
      />
    </Page>
  );
}
