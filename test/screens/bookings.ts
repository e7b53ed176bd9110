import type { Shift } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import { anApplication, inMinutes } from './records';

/** A shift's times: so many hours from now, for so long. */
export const inHours = (hours: number, length = 5) => ({
  callTime: inMinutes(hours * 60),
  endTime: inMinutes((hours + length) * 60),
});

/** The lists of someone who is booked on these shifts. */
export const bookedOn = (...shifts: Shift[]) => ({
  shifts,
  applications: shifts.map(({ id }) => anApplication({ shiftId: id })),
});

export const button = (name: string | RegExp) =>
  screen.getByRole('button', { name });

export const hasButton = (name: string | RegExp) =>
  screen.queryAllByRole('button', { name }).length > 0;
