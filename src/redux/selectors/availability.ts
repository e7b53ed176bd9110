import { createSelector } from '@reduxjs/toolkit';
import { selectAvailability, selectTimeOff } from './records';

export const selectSlotsByStart = createSelector([selectAvailability], slots =>
  [...slots].sort((a, b) => (a.start < b.start ? -1 : 1)),
);

export const selectTimeOffByStart = createSelector([selectTimeOff], spells =>
  [...spells].sort((a, b) =>
    a.startDate + a.id < b.startDate + b.id ? -1 : 1,
  ),
);
