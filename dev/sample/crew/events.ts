import type { Role } from '../jobs';
import type { VENUES } from '../venues';

/** An event without its dates. Each of its days has the same shifts. */
export interface EventPlan {
  name: string;
  client: string;
  venue: keyof typeof VENUES;
  shifts: [role: Role, call: string, hours: number, spots: number][];
}

const CATERER = 'Harlow & Finch';
const ORGANISER = 'Meridian Conferences';
const PROMOTER = 'Open Air Live';
const GALLERY = 'Thames Arts Trust';

export const EVENTS = {
  dinner: {
    name: 'Chartered Surveyors’ dinner',
    client: CATERER,
    venue: 'guildhall',
    shifts: [
      ['Waiting staff', '16:30', 7.5, 12],
      ['Bartender', '17:00', 7, 4],
      ['Kitchen porter', '15:00', 9, 3],
    ],
  },
  gala: {
    name: 'Children’s Hospital gala',
    client: CATERER,
    venue: 'billingsgate',
    shifts: [
      ['Waiting staff', '17:00', 7, 14],
      ['Bartender', '17:30', 7, 6],
      ['Host', '17:30', 5, 3],
    ],
  },
  summit: {
    name: 'Clean Energy Summit',
    client: ORGANISER,
    venue: 'excel',
    shifts: [
      ['Host', '07:30', 9, 6],
      ['Barista', '07:00', 8, 3],
      ['Security', '07:00', 10, 3],
    ],
  },
  tradeShow: {
    name: 'Home & Interiors Show',
    client: ORGANISER,
    venue: 'olympia',
    shifts: [
      ['Steward', '08:30', 9, 8],
      ['Host', '09:00', 8, 4],
      ['First aider', '09:00', 8.5, 2],
    ],
  },
  concert: {
    name: 'Marlowe Quartet live',
    client: PROMOTER,
    venue: 'roundhouse',
    shifts: [
      ['Bartender', '18:00', 5.5, 6],
      ['Security', '17:30', 6, 5],
      ['Steward', '17:30', 6, 5],
    ],
  },
  opening: {
    name: 'New Sculpture opening',
    client: GALLERY,
    venue: 'barbican',
    shifts: [
      ['Event crew', '09:00', 6, 4],
      ['Waiting staff', '17:30', 4.5, 6],
    ],
  },
} satisfies Record<string, EventPlan>;
