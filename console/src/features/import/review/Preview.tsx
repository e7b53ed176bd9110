import type { ImportEntry } from '@callmark/contract';
import { Text } from '@mantine/core';
import { Rows3 } from 'lucide-react';
import { useState } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { CountFilter } from '../../../components/inputs/CountFilter';
import { Section } from '../../../components/layout/Section';
import { DataTable } from '../../../components/table/DataTable';
import { useFormat } from '../../../lib/format';
import { useT } from '../locale';
import type { Review } from '../use-import';
import { useEntryColumns } from './entry-columns';

const OUTCOMES = ['updated', 'differs', 'added', 'unchanged'] as const;

export function Preview({ kind, report }: Review): React.JSX.Element | null {
  const t = useT();
  const format = useFormat();
  const [chosen, setChosen] = useState<ImportEntry['outcome'] | null>();
  const present = OUTCOMES.filter(each => report[each] > 0);
  const outcome = present.find(each => each === chosen) ?? present[0];
  const columns = useEntryColumns(kind, outcome ?? 'added');
  const rows = report.entries.filter(entry => entry.outcome === outcome);

  if (!outcome) {
    return report.faultCount + report.leftOut > 0 ? null : (
      <EmptyState icon={Rows3} tone="muted" title={t('preview.noRows')}>
        {t('preview.noRowsDetail')}
      </EmptyState>
    );
  }
  return (
    <Section title={t('preview.title')}>
      <CountFilter
        label={t('preview.label')}
        options={present.map(value => ({
          value,
          label: t(`preview.${value}`),
          count: format.number(report[value]),
        }))}
        value={outcome}
        onChange={setChosen}
      />
      <DataTable
        key={outcome}
        label={t(`preview.${outcome}`)}
        list={{
          rows,
          error: null,
          retry() {},
          isOutdated: false,
          readAll: async () => rows,
        }}
        idOf={({ line }) => String(line)}
        columns={columns}
        empty={null}
      />
      {rows.length < report[outcome] && (
        <Text size="sm" c="dimmed">
          {t('preview.unlisted', { count: report[outcome] - rows.length })}
        </Text>
      )}
    </Section>
  );
}
