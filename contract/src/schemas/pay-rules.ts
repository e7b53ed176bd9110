import * as z from 'zod';
import { LIMITS } from '../limits';
import { clock } from './availability';
import { assuming } from './conform';
import * as field from './fields';
import * as stored from './stored';

export const PAID_FROM = ['check_in', 'call_time'] as const;
export const DISTANCE_UNITS = ['mi', 'km'] as const;

const hours = stored.decimal.nullable();

/** One dated set. A shift follows the set in force on the day of its call time. */
export const payRulesSchema = stored.agencyRecord.extend({
  effectiveFrom: stored.day,
  paidFrom: assuming(z.enum(PAID_FROM), 'check_in'),
  minimumHours: hours,
  premiums: z.array(
    z.object({
      name: stored.text,
      percent: stored.decimal,
      /** With neither, all day. A `to` before `from` crosses midnight. */
      from: stored.text.nullable(),
      to: stored.text.nullable(),
      /** With both empty, every day. */
      weekdays: z.array(z.int()),
      dates: z.array(stored.day),
    }),
  ),
  overtime: z
    .object({
      weekStartsOn: z.int(),
      weeklyAfterHours: hours,
      dailyAfterHours: hours,
      doubleAfterHours: hours,
      seventhDay: z.boolean(),
    })
    .nullable(),
  cancellation: z
    .object({ withinHours: stored.decimal, hours: stored.decimal })
    .nullable(),
  holidayPayPercent: stored.decimal.nullable(),
  mileage: z
    .object({ rate: stored.rate, unit: assuming(z.enum(DISTANCE_UNITS), 'km') })
    .nullable(),
});
export type PayRules = z.infer<typeof payRulesSchema>;

const weekday = z.int().min(0).max(6);
const hoursUpTo = (
  max: number,
): z.ZodDefault<z.ZodNullable<ReturnType<typeof field.quantityUpTo>>> =>
  field.orNull(field.quantityUpTo(max));

const mileageRate = z
  .union([z.string(), z.number()])
  .transform(value => String(value).trim().replace(',', '.'))
  .pipe(z.string().regex(/^\d{0,6}(\.\d{1,4}|\d)$/, field.fault('bad_rate')))
  .transform(value =>
    Number(value)
      .toFixed(4)
      .replace(/0{1,2}$/, ''),
  );

export const newPayRulesSchema = z.object({
  id: field.clientId,
  /** Of the set that this one replaces. */
  seen: field.seen,
  effectiveFrom: field.day,
  paidFrom: z.enum(PAID_FROM).default('check_in'),
  minimumHours: hoursUpTo(24),
  premiums: z
    .array(
      z.object({
        name: field.name,
        percent: field.quantityUpTo(1000),
        from: field.orNull(clock),
        to: field.orNull(clock),
        weekdays: z.array(weekday).max(7).default([]),
        dates: z.array(field.day).max(366).default([]),
      }),
    )
    .max(LIMITS.premiums)
    .default([]),
  overtime: field.orNull(
    z.object({
      weekStartsOn: weekday.default(1),
      weeklyAfterHours: hoursUpTo(168),
      dailyAfterHours: hoursUpTo(24),
      doubleAfterHours: hoursUpTo(24),
      seventhDay: z.boolean().default(false),
    }),
  ),
  cancellation: field.orNull(
    z.object({
      withinHours: field.quantityUpTo(8760),
      hours: field.quantityUpTo(24),
    }),
  ),
  holidayPayPercent: field.orNull(field.quantityUpTo(100)),
  mileage: field.orNull(
    z.object({ rate: mileageRate, unit: z.enum(DISTANCE_UNITS) }),
  ),
});
