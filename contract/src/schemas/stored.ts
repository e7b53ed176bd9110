import * as z from 'zod';

// What the server answers. These are exact, and normalise nothing.

export const id = z.guid();
export const text = z.string();
export const day = z.iso.date();
export const instant = z.iso.datetime({ precision: 3 });
export const decimal = z.string().regex(/^-?\d+\.\d{2}$/);

/** A rate or a percentage, with up to four decimals. */
export const rate = z.string().regex(/^\d+\.\d{2,4}$/);

export const record = z.object({ id, updatedAt: instant });
export const agencyRecord = record.extend({ agencyId: id, createdAt: instant });
export const talentRecord = record.extend({ talentId: id, createdAt: instant });
export const reviewedRecord = talentRecord.extend({
  reviewerNote: text.nullable(),
  reviewedAt: instant.nullable(),
});
