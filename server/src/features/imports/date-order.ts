import { DATE_ORDERS, type DateOrder } from '@callmark/contract';
import { eachInSlices } from '../../platform/slices';
import { type Calendar, ISO_DAY, ordersAllowedBy } from './cells/days';
import { datePartOf } from './cells/times';
import type { Run } from './job';

const DATED = /^(date|endDate|callTime|endTime|dateOfBirth)$|^qualification:/;

/** A spreadsheet set to the other order turns 03/07 into 7 March, and leaves 14/06 as text. */
function mayBeSwapped(dates: readonly string[]): boolean {
  const converted = dates.flatMap(date => {
    const [, month, day] = ISO_DAY.exec(date) ?? [];
    return day ? [{ month, day }] : [];
  });
  return (
    converted.every(({ day }) => Number(day) <= 12) &&
    converted.some(({ day, month }) => day !== month) &&
    converted.length < dates.length &&
    dates.every(
      date => ISO_DAY.test(date) || ordersAllowedBy(date).length === 1,
    )
  );
}

/** Any date that is real in only one order settles it for the file. Dates that disagree settle nothing. */
export async function calendarOf({
  caller,
  options,
  sheet,
  findings,
}: Run): Promise<Calendar> {
  const { country } = caller.agency;
  let orders: readonly DateOrder[] = DATE_ORDERS;

  for (const { field, index, letter } of sheet.columns) {
    const dates = new Set<string>();
    await eachInSlices(DATED.test(field ?? '') ? sheet.rows : [], row => {
      const cell = row.cells[index] ?? '';
      const date = datePartOf(cell) ?? cell;
      if (date && !dates.has(date)) {
        dates.add(date);
        const allowed = ordersAllowedBy(date);
        orders = orders.filter(order => allowed.includes(order));
      }
    });
    if (sheet.name !== null && mayBeSwapped([...dates])) {
      findings.warn({ code: 'dates_may_be_swapped', values: { letter } });
    }
  }

  if (options.dateOrder) {
    return { country, orders: [options.dateOrder] };
  }
  return { country, orders: orders.length > 0 ? orders : DATE_ORDERS };
}
