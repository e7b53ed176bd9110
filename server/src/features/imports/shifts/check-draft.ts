import { breakFault, spanFault } from '@callmark/contract';
import type { Run } from '../job';
import { faultAt, reportMissing } from '../rows';
import { type Draft, RATE, TITLE } from './drafts';
import { END, endOf, type Span, START, startOf } from './spans';
import { VENUE } from './venues';

// Each reports its faults, and says whether there were any.

export function reportGaps(run: Run, draft: Draft): boolean {
  const { values, stored } = draft;
  const start = startOf(values);
  const needs: [string[], unknown][] = stored
    ? []
    : [
        [['role'], values.role],
        [TITLE, draft.title ?? !values.role],
        [['date'], !start || (start.day ?? values.date)],
        [START, start],
        [END, endOf(values)],
        [RATE, draft.payRate],
        [VENUE, draft.venue],
      ];
  if ((values.venueLat === undefined) !== (values.venueLng === undefined)) {
    needs.push([
      [values.venueLat === undefined ? 'venueLat' : 'venueLng'],
      false,
    ]);
  }
  const gaps = needs.filter(([, given]) => !given);
  gaps.forEach(([fields]) => reportMissing(run, fields, draft));
  return gaps.length > 0;
}

export function reportBadTimes(
  run: Run,
  { source }: Draft,
  shift: Span & { breakMin: number },
): boolean {
  const { callTime, endTime, breakMin } = shift;
  const ofSpan =
    endTime < callTime ? 'ends_next_day' : spanFault(callTime, endTime);
  const code = ofSpan ?? breakFault(callTime, endTime, breakMin);
  if (code) {
    faultAt(run, source, ofSpan ? [...END, ...START] : ['breakMin', ...END], {
      code,
    });
  }
  return Boolean(code);
}
