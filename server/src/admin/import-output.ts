import type { ImportFault, ImportReport } from '@callmark/contract';

const QUOTED_LENGTH = 40;

/** The option that answers a fault, where one does. */
function hintFor({ code, field }: ImportFault, report: ImportReport): string {
  switch (code) {
    case 'ambiguous_date':
      return ` Add ${report.dateChoices.map(({ order, day }) => `--date-order ${order} for ${day}`).join(', or ')}.`;
    case 'not_utf8':
      return ' To say so, add --encoding windows-1252, or utf-16 for "Unicode text".';
    case 'unknown_sheet':
      return report.sheets.length > 0
        ? ` Choose from ${report.sheets.join(', ')}.`
        : '';
    case 'missing_column':
      return ` Add one, name one with --column HEADING=${field}, or give every row --set ${field}=VALUE.`;
    case 'empty_or_merged':
      return ' --fill-down does that.';
    case 'repeated_column':
      return ' --column "#3=ignore" would ignore the third.';
    default:
      return '';
  }
}

function lineAndColumnOf(
  { line, row, column }: ImportFault,
  { columns }: ImportReport,
): string {
  const { letter, heading } = columns[column ?? -1] ?? {};
  const down = row === line ? `Line ${line}` : `Line ${line} (row ${row})`;
  const across = letter ? `, column ${letter} (${heading})` : '';
  return line === null ? '' : `${down}${across}: `;
}

function quoted({ cell }: ImportFault): string {
  const shown =
    cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell;
  return shown && `${JSON.stringify(shown)}. `;
}

/** Every fault, one a line, without the control characters that a cell could send to a terminal. */
export function faultLines(report: ImportReport): string {
  const count =
    report.faultCount === 1 ? '1 fault' : `${report.faultCount} faults`;
  return report.faults
    .map(
      fault =>
        lineAndColumnOf(fault, report) +
        quoted(fault) +
        fault.message +
        hintFor(fault, report),
    )
    .map(text => text.replace(/\p{Cc}/gu, ' '))
    .concat(`${count}. Nothing was imported.`)
    .join('\n');
}

/** What the command prints. Beyond the counts that every import has, it names only what happened. */
export function summaryOf(report: ImportReport): object {
  const { columns, entries } = report;
  const ignored = columns.filter(({ field }) => !field);
  const nameOf = ({ heading, letter }: (typeof columns)[number]): string =>
    heading || `Column ${letter}`;
  const extras = {
    sheet: report.sheet,
    leftOut: report.leftOut,
    booked: report.booked,
    told: report.told,
    newEvents: report.newEvents,
    newVenues: report.newVenues,
    newQualifications: report.newQualifications,
    offeredQualifications: ignored.flatMap(
      ({ heading, qualification: name }) =>
        name
          ? [
              {
                name,
                accept: `--column ${JSON.stringify(`${heading}=qualification`)}`,
              },
            ]
          : [],
    ),
    warnings: report.warnings,
  };
  return {
    dryRun: !report.imported,
    rows: report.rows,
    added: report.added,
    updated: report.updated,
    alreadyThere: report.unchanged + report.differs,
    notUpdated: entries
      .filter(({ outcome }) => outcome === 'differs')
      .map(({ line, before }) => ({ line, fields: Object.keys(before) })),
    columns: Object.fromEntries(
      columns.flatMap(column =>
        column.field ? [[nameOf(column), column.field]] : [],
      ),
    ),
    ignoredColumns: ignored
      .filter(({ heading, samples }) => heading || samples.length > 0)
      .map(nameOf),
    ...Object.fromEntries(
      Object.entries(extras).filter(([, value]) =>
        Array.isArray(value) ? value.length : value,
      ),
    ),
  };
}
