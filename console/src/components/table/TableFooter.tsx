import { Button } from '@mantine/core';
import { Download } from 'lucide-react';
import { useDownload } from '../../lib/download';
import { useFormat } from '../../lib/format';
import type { List } from '../../lib/list';
import { useT } from '../locale';
import { type Column, sortRows } from './columns';
import classes from './DataTable.module.css';

interface TableFooterProps<Row> {
  label: string;
  list: List<Row>;
  columns: Column<Row>[];
  exportColumns: Column<Row>[];
  sort: string;
}

export function TableFooter<Row>({
  label,
  list,
  columns,
  exportColumns,
  sort,
}: TableFooterProps<Row>): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const download = useDownload();

  async function spreadsheet(): Promise<Blob> {
    const [{ toSpreadsheet }, rows] = await Promise.all([
      import('./spreadsheet'),
      list.readAll(),
    ]);
    return toSpreadsheet(
      exportColumns,
      sortRows(rows, columns, sort, format.language),
      format.zone,
    );
  }

  return (
    <div className={classes.footer} data-screen-only>
      <span>
        {t(list.loadMore ? 'table.firstRows' : 'table.rows', {
          count: list.rows?.length,
        })}
      </span>
      {list.error && (
        <Button size="xs" variant="subtle" color="danger" onClick={list.retry}>
          {t('table.retry')}
        </Button>
      )}
      <Button
        size="xs"
        variant="subtle"
        color="muted"
        leftSection={<Download size={14} />}
        aria-label={t('table.exportLabel', { name: label })}
        loading={download.isPending}
        onClick={() =>
          download.start(`${label} ${format.today()}.xlsx`, spreadsheet)
        }
      >
        {t('table.export')}
      </Button>
    </div>
  );
}
