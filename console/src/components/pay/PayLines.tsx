import {
  DOUBLE_TIME,
  sumDecimals,
  type TimesheetLine,
} from '@callmark/contract';
import { useFormat } from '../../lib/format';
import { useT } from './locale';
import classes from './PayLines.module.css';

type Line = Pick<TimesheetLine, 'kind' | 'name' | 'hours' | 'amount'>;

interface PayLinesProps {
  lines: Line[];
  totalLabel: string;
}

/** A function that names a line in the reader's language, unless the agency named it. */
export function useLineName(): (line: Pick<Line, 'kind' | 'name'>) => string {
  const t = useT();
  return ({ kind, name }) => {
    if (kind === 'premium' || kind === 'adjustment') {
      return name;
    }
    return t(name === DOUBLE_TIME ? 'doubleTime' : kind);
  };
}

/** What some work earns, line by line, over the total. */
export function PayLines({
  lines,
  totalLabel,
}: PayLinesProps): React.JSX.Element {
  const format = useFormat();
  const nameOf = useLineName();

  return (
    <table className={classes.lines}>
      <tbody>
        {lines.map((line, index) => (
          <tr key={index}>
            <th scope="row">{nameOf(line)}</th>
            <td>{line.hours && format.hours(line.hours)}</td>
            <td>{format.money(line.amount)}</td>
          </tr>
        ))}
      </tbody>
      <tfoot>
        <tr>
          <th scope="row" colSpan={2}>
            {totalLabel}
          </th>
          <td>
            {format.money(sumDecimals(lines.map(({ amount }) => amount)))}
          </td>
        </tr>
      </tfoot>
    </table>
  );
}
