import type { Application } from '../schemas/application';
import type { NotificationDetails } from '../schemas/notification';
import type { Shift } from '../schemas/shift';
import type { Venue } from '../schemas/venue';
import { changesBetween, hasEnded, type ShiftChange } from './shifts';

/** What a shift keeps a copy of from its saved venue. */
export function venueFieldsOf(
  venue: Pick<Venue, 'name' | 'address' | 'lat' | 'lng'>,
): Pick<Shift, 'venueName' | 'venueAddress' | 'venueLat' | 'venueLng'> {
  return {
    venueName: venue.name,
    venueAddress: venue.address,
    venueLat: venue.lat,
    venueLng: venue.lng,
  };
}

type Part = Extract<
  NotificationDetails,
  { kind: 'shift_updated' }
>['parts'][number];

/** What booked people are told of, though it is not among the terms. */
const PARTS: [Part, (shift: Shift) => unknown][] = [
  ['title', shift => shift.title],
  ['brief', shift => shift.brief],
  ['contact', shift => [shift.contactName, shift.contactPhone]],
  ['group', shift => shift.whatsappLink],
  ['forms', shift => [...new Set(shift.formIds)].sort()],
];

/** What an edit tells someone who is booked or has applied. New terms reach applicants too, unless the shift was over and still is. */
export function newsOfEdit(
  { status }: Pick<Application, 'status'>,
  before: Shift,
  after: Shift,
  now: number,
): { changes: ShiftChange[]; parts: Part[] } {
  const changes = changesBetween(before, after);
  if (status !== 'booked') {
    const over = [before, after].every(shift => hasEnded(shift, now));
    return { changes: over ? [] : changes, parts: [] };
  }
  const parts = PARTS.filter(
    ([, valueOf]) =>
      JSON.stringify(valueOf(before)) !== JSON.stringify(valueOf(after)),
  );
  return { changes, parts: parts.map(([part]) => part) };
}
