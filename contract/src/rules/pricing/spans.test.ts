import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  at,
  decided,
  price,
  sheetOf,
  sheetsOf,
  work,
} from '../../../test/pricing';
import { MINUTE_MS, toIso, toMs } from '../agency-time';
import {
  spanOfHours,
  whyNotApprove,
  withApproval,
  withDecision,
  withoutQuery,
} from './decisions';

const CALL_TIME = { paidFrom: 'call_time' };
const festival = clocked =>
  work('12:00-23:30', { clocked, shift: { payRate: '12.71', breakMin: 45 } });
const clockedAs = (one, clocked) => ({
  ...one,
  attendance: work('00:00-01:00', { clocked }).attendance,
});
const totals = works =>
  sheetsOf(works).map(sheet => sheet.holdReason ?? sheet.total);
const minute = count => toIso(toMs(at('00:00')) + count * MINUTE_MS);

describe('the paid span', () => {
  it.for([
    ['11:40-23:30', CALL_TIME, '10.75', '136.63'],
    ['11:40-17:45', CALL_TIME, '5.38', '68.38'],
    ['11:40-17:00', CALL_TIME, '5.00', '63.55'],
    ['11:40-11:50', CALL_TIME, '0.00', '0.00'],
    ['11:40-23:30', {}, '11.08', '140.83'],
  ])('of %s under %j is %s h', ([clocked, rules, hours, total]) => {
    expect(sheetOf(festival(clocked), rules)).toMatchObject({
      hours,
      total,
      holdReason: null,
    });
  });

  it('starts early when a decision says so', () => {
    const early = decided(festival('11:40-23:30'), '11:40-23:30', {
      breakMin: 20,
    });
    expect(sheetOf(early, CALL_TIME)).toMatchObject({
      hours: '11.50',
      decidedBy: 'agency',
    });
  });

  it('never pays less for working longer', () => {
    const rules = {
      ...CALL_TIME,
      premiums: [{ name: 'Evening', percent: 25, from: '17:30' }],
    };
    const totalUntil = count => {
      const one = festival('11:40-23:30');
      one.attendance.checkOutAt = minute(count);
      return Number(sheetOf(one, rules).total);
    };
    for (let count = 1020; count < 1110; count++) {
      expect(totalUntil(count + 1)).toBeGreaterThanOrEqual(totalUntil(count));
    }
  });

  it('is an approved query’s, until that is rejected', () => {
    const flagged = work('12:00-17:00', {
      clocked: '13:45-17:00',
      flagReasons: ['distance'],
    });
    const approved = decided(flagged, '12:00-17:00', {
      by: 'query',
      queryId: 'q',
    });

    expect(sheetOf(approved)).toMatchObject({ hours: '5.00', status: 'ready' });
    expect(sheetOf(withoutQuery(approved, 'q'))).toMatchObject({
      hours: '3.25',
      holdReason: 'flagged',
    });
  });

  it('runs on to a check-out long after reviewed hours, and is held', () => {
    const working = work('12:00-16:00', {
      clocked: '12:00',
      shift: { payRate: '12.21' },
    });
    const span = spanOfHours(price([working])[0], '4.00');
    const reviewed = withDecision(working, { by: 'review', span });
    const [late] = price([clockedAs(reviewed, '12:00-18:00')]);

    expect(totals([clockedAs(reviewed, '12:00-16:30')])).toEqual(['48.84']);
    expect(late.sheet).toMatchObject({ holdReason: 'overrun', hours: '6.00' });
    expect(totals([withApproval(late, true)])).toEqual(['73.26']);
  });
});

describe('overlapping spans', () => {
  const lunch = (clocked = '12:00-18:25') => work('12:00-18:00', { clocked });
  const dinner = (clocked = '17:35-23:00') => work('18:00-23:00', { clocked });

  it.for([
    ['divide at the later call', [lunch(), dinner()], ['72.00', '60.00']],
    [
      'are held if the call is outside',
      [lunch(), dinner('18:10-23:00')],
      ['overlap', 'overlap'],
    ],
    ['are held if called together', [lunch(), lunch()], ['overlap', 'overlap']],
    [
      'yield to an earlier decision',
      [decided(lunch(), '12:00-18:25'), dinner()],
      ['77.04', '54.96'],
    ],
    [
      'yield to a later decision',
      [lunch(), decided(dinner(), '17:30-23:00')],
      ['66.00', '66.00'],
    ],
    [
      'yield to one within a forgotten check-out',
      [lunch('12:00-23:05'), decided(dinner(), '18:00-23:00')],
      ['72.00', '60.00'],
    ],
    [
      'are held with work on both sides of a decision',
      [lunch(), decided(dinner(), '14:00-15:00')],
      ['overlap', '12.00'],
    ],
  ])('%s', ([, works, expected]) => {
    expect(totals(works)).toEqual(expected);
    expect(totals(works.toReversed())).toEqual(expected);
  });

  it('never leave a minute payable twice', () => {
    const stretch = fc
      .tuple(fc.nat(40), fc.integer({ min: 1, max: 20 }))
      .map(([start, length]) =>
        [start * 30, (start + length) * 30].map(minute),
      );
    const anyWork = fc
      .tuple(stretch, stretch, fc.option(stretch, { freq: 2 }), fc.boolean())
      .map(
        ([[callTime, endTime], [checkInAt, checkOutAt], times, checkedOut]) => {
          const [start, end] = (times ?? []).map(toMs);
          const span = { start, end, break: { start, end: start } };
          return work('00:00-01:00', {
            shift: { callTime, endTime },
            attendance: { checkInAt, checkOutAt, flagReasons: [] },
            decisions: times
              ? [{ by: 'agency', span, checkIn: toMs(checkInAt), checkedOut }]
              : [],
          });
        },
      );
    fc.assert(
      fc.property(fc.array(anyWork, { minLength: 2, maxLength: 5 }), works => {
        const spans = price(works)
          .filter(
            ({ sheet, span }) => !whyNotApprove(sheet) && span.end > span.start,
          )
          .map(({ span }) => span)
          .sort((a, b) => a.start - b.start);
        spans.slice(1).forEach(({ start }, index) => {
          expect(start).toBeGreaterThanOrEqual(spans[index].end);
        });
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});

describe('a hold', () => {
  const day = fields => work('12:00-18:00', fields);
  const second = clock => ({
    attempts: [{ kind: 'check_in', code: 'duplicate', at: at(clock) }],
  });
  const noShow = one => withDecision(one, { by: 'no_show', span: null });

  it.for([
    [null, day()],
    ['missing_check_in', day({ clocked: null })],
    ['missing_check_out', day({ clocked: '12:00', flagReasons: ['clock'] })],
    ['flagged', day({ flagReasons: ['clock'] })],
    [
      'open_query',
      decided(day({ queries: [{ status: 'open' }] }), '12:00-18:00'),
    ],
    [null, day({ clocked: '12:00-18:30' })],
    ['overrun', day({ clocked: '12:00-18:31' })],
    ['conflict', day(second('11:44'))],
    [null, day(second('12:44'))],
    [null, decided(day(second('11:44')), '11:44-18:00')],
    [null, noShow(day())],
    ['conflict', clockedAs(noShow(day({ clocked: null })), '12:00')],
    [
      null,
      clockedAs(decided(day({ clocked: null }), '12:00-18:00'), '12:05-18:05'),
    ],
    [
      'conflict',
      clockedAs(decided(day({ clocked: null }), '01:00-05:00'), '12:00-18:00'),
    ],
  ])('is %s in case %#', ([holdReason, one]) => {
    expect(sheetOf(one).holdReason).toBe(holdReason);
  });

  it('loses only its flag to an approval before check-out', () => {
    const now = toMs(at('13:00'));
    const [flagged] = price(
      [day({ clocked: '12:00', flagReasons: ['distance'] })],
      [],
      now,
    );
    const approved = withApproval(flagged, true);
    const leaving = (clock, ...flags) => ({
      ...approved,
      attendance: {
        checkInAt: at('12:00'),
        checkOutAt: at(clock),
        flagReasons: ['distance', ...flags],
      },
    });

    expect(price([approved], [], now)[0].sheet).toMatchObject({
      status: 'working',
      decidedBy: null,
    });
    expect(
      [leaving('18:00'), leaving('19:00'), leaving('18:00', 'clock')].flatMap(
        one => totals([one]),
      ),
    ).toEqual(['72.00', 'overrun', 'flagged']);
  });
});
