import { type ImportReport, QUALIFICATION_COLUMN } from '@callmark/contract';
import { Button, Checkbox } from '@mantine/core';
import { Notice } from '../../../components/feedback/Notice';
import { useFormat } from '../../../lib/format';
import classes from '../import.module.css';
import { useT } from '../locale';
import type { Review } from '../use-import';

const NAMED_ROWS = 6;
/** These only say what was done, and call for no second look. */
const PLAIN = ['not_data', 'skipped', 'day_off', 'left_out_by_status'];

/** What stops nothing, but should be known or chosen first. */
export function Warnings({
  kind,
  report,
  options,
  change,
}: Review): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const edits = options.corrections.length + options.skipLines.length;
  const differing = report.differs + (options.update ? report.updated : 0);

  function rowsOf({
    count,
    rows,
  }: ImportReport['warnings'][number]): string | undefined {
    if (count > NAMED_ROWS) {
      return t('warnings.many', { count, first: rows[0] });
    }
    return count > 0
      ? t('warnings.rows', { count, rows: format.list(rows.map(String)) })
      : undefined;
  }

  return (
    <div className={classes.notices}>
      {differing > 0 && (
        <Notice
          tone="info"
          title={t(`${kind}.differs`, { count: differing })}
          action={
            <Checkbox
              label={t(`${kind}.update`)}
              checked={options.update}
              onChange={event =>
                change({ update: event.currentTarget.checked })
              }
            />
          }
        >
          {t('preview.clearsNothing')}
        </Notice>
      )}
      {report.columns.map(({ heading, field, qualification: name }, index) => {
        const position = `#${index + 1}`;
        const accept = (): void =>
          change({
            columns: {
              ...options.columns,
              [position]: QUALIFICATION_COLUMN + name,
            },
          });
        return (
          name &&
          !field &&
          !options.columns[position] && (
            <Notice
              key={position}
              tone="info"
              action={
                <Button size="xs" variant="default" onClick={accept}>
                  {t('columns.accept', { name })}
                </Button>
              }
            >
              {t('columns.offer', { heading })}
            </Notice>
          )
        );
      })}
      {report.warnings.map(warning => (
        <Notice
          key={warning.message}
          tone={PLAIN.includes(warning.code) ? 'muted' : 'warning'}
          title={rowsOf(warning)}
        >
          {warning.message}
        </Notice>
      ))}
      {(options.rehire ||
        report.warnings.some(({ code }) => code === 'deactivated')) && (
        <Checkbox
          label={t('warnings.rehire')}
          checked={options.rehire}
          onChange={event => change({ rehire: event.currentTarget.checked })}
        />
      )}
      {(options.fillDown ||
        report.faults.some(({ code }) => code === 'empty_or_merged')) && (
        <Checkbox
          label={t('warnings.fillDown')}
          checked={options.fillDown}
          onChange={event => change({ fillDown: event.currentTarget.checked })}
        />
      )}
      {edits > 0 && (
        <Notice
          action={
            <Button
              size="xs"
              variant="default"
              onClick={() => change({ corrections: [], skipLines: [] })}
            >
              {t('faults.undo')}
            </Button>
          }
        >
          {t('faults.edits', { count: edits })}
        </Notice>
      )}
    </div>
  );
}
