import type { Day } from '@callmark/contract';
import { createContext } from 'react';

/** The month's name and the ring round a day show a tap at once. The rest of the screen follows. */
export const ChosenDayContext = createContext<Day>('');
