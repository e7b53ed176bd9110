import type { ImportFault } from '@callmark/contract';
import { Button, VisuallyHidden } from '@mantine/core';
import { useState } from 'react';
import classes from '../import.module.css';
import { useT } from '../locale';
import type { Review } from '../use-import';
import { useWording } from '../wording';
import { CellInput } from './CellInput';

const ROWS_AT_FIRST = 20;
const MORE_ROWS = 100;
/** A row is known by the first two of these that the file has. */
const NAMING = [
  'fullName',
  'firstName',
  'lastName',
  'date',
  'role',
  'title',
  'event',
  'email',
  'reference',
];

/** The rows with faults, as the sheet has them. Each faulty cell can be typed over. */
export function FaultyRows({
  report,
  options,
  change,
  faults,
}: Review & { faults: ImportFault[] }): React.JSX.Element {
  const t = useT();
  const word = useWording();
  const [limit, setLimit] = useState(ROWS_AT_FIRST);
  const lines = new Set(faults.map(({ line }) => line));
  const rows = report.faultyRows
    .filter(({ line }) => lines.has(line))
    .slice(0, limit);
  const shown = faults.filter(
    ({ line }) => (line ?? 0) <= (rows.at(-1)?.line ?? 0),
  );
  const hasWholeRows = shown.some(({ column }) => column === null);

  const all = report.columns.map((column, index) => ({ ...column, index }));
  const naming = NAMING.flatMap(name =>
    all.filter(({ field }) => field === name),
  ).slice(0, 2);
  const columns = all.filter(
    each =>
      naming.includes(each) ||
      shown.some(({ column }) => column === each.index),
  );

  const faultsAt = (line: number, column: number | null): ImportFault[] =>
    shown.filter(fault => fault.line === line && fault.column === column);
  const sentences = (found: ImportFault[]): string =>
    found.map(({ message }) => message).join(' ');

  function correct(line: number, column: number, text: string): void {
    const others = options.corrections.filter(
      each => each.line !== line || each.column !== column,
    );
    change({ corrections: [...others, { line, column, text }] });
  }

  return (
    <>
      <div
        className={classes.sheet}
        role="group"
        tabIndex={0}
        aria-label={t('faults.label')}
      >
        <table>
          <thead>
            <tr>
              <th>{t('row')}</th>
              {columns.map(column => (
                <th key={column.index}>{word.heading(column)}</th>
              ))}
              {hasWholeRows && <th>{t('faults.whole')}</th>}
              <th>
                <VisuallyHidden>{t('faults.leaveOut')}</VisuallyHidden>
              </th>
            </tr>
          </thead>
          <tbody>
            {rows.map(({ line, row, cells }) => (
              <tr key={line}>
                <th scope="row">{row}</th>
                {columns.map(column => {
                  const found = faultsAt(line, column.index);
                  return found[0] ? (
                    <td key={column.index} data-faulty>
                      <CellInput
                        key={found[0].cell}
                        aria-label={t('faults.cell', {
                          heading: word.heading(column),
                          row,
                        })}
                        text={found[0].cell}
                        error={sentences(found)}
                        onCommit={text => correct(line, column.index, text)}
                      />
                    </td>
                  ) : (
                    <td key={column.index}>{cells[column.index]}</td>
                  );
                })}
                {hasWholeRows && (
                  <td data-remark>{sentences(faultsAt(line, null))}</td>
                )}
                <td data-action>
                  <Button
                    size="xs"
                    variant="subtle"
                    color="muted"
                    aria-label={t('faults.leaveOutRow', { row })}
                    onClick={() =>
                      change({ skipLines: [...options.skipLines, line] })
                    }
                  >
                    {t('faults.leaveOut')}
                  </Button>
                </td>
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      {lines.size > limit && (
        <Button variant="default" onClick={() => setLimit(limit + MORE_ROWS)}>
          {t('faults.more')}
        </Button>
      )}
    </>
  );
}
