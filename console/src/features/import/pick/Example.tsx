import { addDays, type ImportField, type ImportKind } from '@callmark/contract';
import { Button } from '@mantine/core';
import { Download } from 'lucide-react';
import { Section } from '../../../components/layout/Section';
import { useT as useFieldT } from '../../../components/sheets/locale';
import { useDownload } from '../../../lib/download';
import { useFormat } from '../../../lib/format';
import classes from '../import.module.css';
import { useT } from '../locale';

function exampleOf(
  kind: ImportKind,
  day: string,
): [ImportField, string, string][] {
  return kind === 'talent'
    ? [
        ['fullName', 'Amara Okoye', 'Pablo Serrano Gil'],
        ['email', 'amara@example.com', 'pablo@example.com'],
        ['phone', '07700 900142', '+44 7700 900187'],
        ['dateOfBirth', '1998-03-24', '2003-11-05'],
        ['payrollRef', '0107', '0108'],
      ]
    : [
        ['reference', 'G-1', 'G-2'],
        ['event', 'Gala', 'Gala'],
        ['date', day, day],
        ['callTime', '17:00', '21:00'],
        ['endTime', '23:30', '03:00'],
        ['role', 'Bar', 'Chef'],
        ['spots', '12', '2'],
        ['venueName', 'Hotel Plaza', 'Hotel Plaza'],
        ['payRate', '13.50', '18'],
      ];
}

export function Example({ kind }: { kind: ImportKind }): React.JSX.Element {
  const t = useT();
  const fieldT = useFieldT();
  const format = useFormat();
  const download = useDownload();
  const columns = exampleOf(kind, addDays(format.today(), 30));

  async function template(): Promise<Blob> {
    const { toSpreadsheet } =
      await import('../../../components/table/spreadsheet');
    const headings = columns.map(([id]) => ({
      id,
      header: fieldT(id),
      value: () => '',
    }));
    return toSpreadsheet(headings, [], format.zone);
  }

  return (
    <Section title={t('pick.example')} description={t(`${kind}.needs`)}>
      <div
        className={classes.sheet}
        role="group"
        tabIndex={0}
        aria-label={t('pick.example')}
      >
        <table>
          <thead>
            <tr>
              {columns.map(([field]) => (
                <th key={field}>{fieldT(field)}</th>
              ))}
            </tr>
          </thead>
          <tbody>
            {[1, 2].map(row => (
              <tr key={row}>
                {columns.map(column => (
                  <td key={column[0]}>{column[row]}</td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      <div>
        <Button
          size="xs"
          variant="default"
          leftSection={<Download size={14} />}
          loading={download.isPending}
          onClick={() =>
            download.start(`${t(`${kind}.template`)}.xlsx`, template)
          }
        >
          {t('pick.template')}
        </Button>
      </div>
    </Section>
  );
}
