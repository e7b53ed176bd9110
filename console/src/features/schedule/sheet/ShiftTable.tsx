import type { CrewPlace, Shift } from '@callmark/contract';
import { inOneLine, useFormat } from '../../../lib/format';
import { whenOf } from '../shift-facts';
import { useT } from './locale';
import classes from './sheet.module.css';

const TO_WRITE = ['timeIn', 'timeOut', 'break', 'signature'] as const;
const MAX_SPARE_LINES = 5;

interface ShiftTableProps {
  shift: Shift;
  crew: CrewPlace[];
  showsPhones: boolean | undefined;
}

/** The shift is named in the table's head, which each printed page repeats. Spare lines are for walk-ins. */
export function ShiftTable({
  shift,
  crew,
  showsPhones,
}: ShiftTableProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const { filled, spots } = shift;
  const length = crew.length + Math.min(spots - filled + 1, MAX_SPARE_LINES);
  return (
    <table className={classes.table}>
      <thead>
        <tr className={classes.shift}>
          <th
            colSpan={TO_WRITE.length + (showsPhones ? 3 : 2)}
            scope="colgroup"
          >
            {inOneLine(shift.role, whenOf(shift, format))}
            <small>
              {inOneLine(
                shift.eventName ?? shift.title,
                shift.venueName,
                t('booked', { filled, spots }),
              )}
            </small>
          </th>
        </tr>
        <tr>
          <th data-column="number">{t('number')}</th>
          <th>{t('common.name')}</th>
          {showsPhones && <th data-column="phone">{t('common.phone')}</th>}
          {TO_WRITE.map(column => (
            <th key={column} data-column={column}>
              {t(column)}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {Array.from({ length }, (_, index) => (
          <tr key={index}>
            <td>{index + 1}</td>
            <td>{crew[index]?.name}</td>
            {showsPhones && <td>{crew[index]?.phone}</td>}
            {TO_WRITE.map(column => (
              <td key={column} />
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
