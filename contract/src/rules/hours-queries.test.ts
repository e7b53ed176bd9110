import { expect, it } from 'vitest';
import { queriedEndFault, whyNotQueryHours } from './hours-queries';

const at = clock => `2027-06-14T${clock}Z`;
const shift = { callTime: at('09:00'), endTime: at('16:20') };

it.for([
  ['08:59', {}, 'shift_not_begun'],
  ['08:59', { attempted: true }, null],
  ['09:00', {}, null],
  ['09:00', { booked: false, attempted: true }, 'not_booked'],
  ['09:00', { booked: false, attendance: {} }, null],
  ['18:00', { queries: [{ status: 'open' }] }, 'query_open'],
  ['18:00', { queries: [{ status: 'rejected' }] }, null],
])('judges a query at %s with %j', ([clock, facts, cause]) => {
  const work = { shift, booked: true, attendance: null, queries: [], ...facts };
  expect(whyNotQueryHours(work, Date.parse(at(clock)))).toBe(cause);
});

it.for([
  ['08:00', '16:20', 'time_in_future'],
  ['12:00', '16:20', null],
  ['12:00', '16:21', 'time_in_future'],
  ['17:52', '18:00', null],
  ['17:30', '18:00', 'time_in_future'],
])('at %s, answers a queried end of %s with %s', ([now, end, fault]) => {
  expect(queriedEndFault(at(end), shift, Date.parse(at(now)))).toBe(fault);
});
