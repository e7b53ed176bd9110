import { addDays } from '@callmark/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { pickedValue, pickerSetup } from './picker-dates';

const untouched = props => pickedValue(props.mode, pickerSetup(props).value);

it('gives back any day from 1900 to 2200 unchanged', () => {
  fc.assert(
    fc.property(fc.nat(109_000), offset => {
      const value = addDays('1900-01-01', offset);
      expect(untouched({ mode: 'date', value })).toBe(value);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it("reads a day by the phone's calendar, however late in it the picker answers", () => {
  expect(pickedValue('date', new Date(2027, 2, 1, 23, 59))).toBe('2027-03-01');
});

it.each(['00:00', '02:30', '23:59'])('gives back %s unchanged', value => {
  expect(untouched({ mode: 'time', value })).toBe(value);
});

it('shows the end of the day as midnight', () => {
  expect(untouched({ mode: 'time', value: '24:00' })).toBe('00:00');
});

it('starts within its bounds', () => {
  const june = { mode: 'date', min: '2027-06-01', max: '2027-06-30' };
  expect(untouched({ ...june, value: '2027-05-01' })).toBe('2027-06-01');
  expect(untouched({ ...june, value: '2027-07-01' })).toBe('2027-06-30');
});

it('never hands over bounds that cross', () => {
  const { minimumDate, maximumDate } = pickerSetup({
    mode: 'date',
    value: '2027-06-05',
    min: '2027-06-10',
    max: '2027-06-01',
  });
  expect(maximumDate).toEqual(minimumDate);
});
