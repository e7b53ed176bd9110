import {
  IMPORT_FIELDS,
  type ImportColumn,
  QUALIFICATION_COLUMN,
} from '@callmark/contract';
import { type ComboboxData, Select } from '@mantine/core';
import { api } from '../../../api';
import { TwoLines } from '../../../components/display/TwoLines';
import { Section } from '../../../components/layout/Section';
import { useAll } from '../../../lib/list';
import classes from '../import.module.css';
import { useT } from '../locale';
import type { Review } from '../use-import';
import { isInUse, useWording } from '../wording';
import { ConstantInput } from './ConstantInput';

const IGNORE = 'ignore';

/** Each of the file's columns, beside what it is read as. */
export function ColumnList(review: Review): React.JSX.Element {
  const { kind, report, options, change } = review;
  const t = useT();
  const word = useWording();
  const known =
    useAll(api.listQualifications, {}, { dependsOn: ['qualifications'] })
      .data ?? [];
  const choice = (value: string): { value: string; label: string } => ({
    value,
    label: word.field(value),
  });

  function choicesFor(
    { heading, qualification }: ImportColumn,
    current: string,
  ): ComboboxData {
    const fields = [
      { value: IGNORE, label: t('columns.ignore') },
      ...IMPORT_FIELDS[kind].map(choice),
    ];
    const expiries = [
      ...known.map(({ name }) => name),
      qualification ?? heading,
    ]
      .flatMap(name => (name ? QUALIFICATION_COLUMN + name : []))
      .concat(current.startsWith(QUALIFICATION_COLUMN) ? current : []);
    return kind === 'talent'
      ? [
          ...fields,
          {
            group: t('columns.expiries'),
            items: [...new Set(expiries)].map(choice),
          },
        ]
      : fields;
  }

  /** A field has one column, so any other that was chosen for it gives way. */
  function choose(position: string, field: string): void {
    const others = Object.entries(options.columns).map(([at, chosen]) => [
      at,
      chosen === field ? IGNORE : chosen,
    ]);
    change({ columns: { ...Object.fromEntries(others), [position]: field } });
  }

  return (
    <div className={classes.columns}>
      <Section title={t('columns.title')} description={t('columns.about')}>
        <ul>
          {report.columns.map((column, index) => {
            const position = `#${index + 1}`;
            const field = options.columns[position] ?? column.field ?? IGNORE;
            const heading = word.heading(column);
            return (
              isInUse(column) && (
                <li key={position} data-ignored={field === IGNORE || undefined}>
                  <span className={classes.letter}>{column.letter}</span>
                  <TwoLines
                    detail={column.samples.join(' · ') || t('columns.empty')}
                  >
                    {heading}
                  </TwoLines>
                  <Select
                    size="xs"
                    searchable
                    aria-label={t('columns.readAs', { heading })}
                    data={choicesFor(column, field)}
                    value={field}
                    onChange={chosen => choose(position, chosen ?? IGNORE)}
                  />
                </li>
              )
            );
          })}
        </ul>
        {Object.keys(options.constants).map(field => (
          <ConstantInput key={field} {...review} field={field} />
        ))}
      </Section>
    </div>
  );
}
