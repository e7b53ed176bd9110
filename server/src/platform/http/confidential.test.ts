import { auditEntrySchema, shiftSchema } from '@callmark/contract';
import { expect, it } from 'vitest';
import * as z from 'zod';
import { withoutConfidential } from './confidential';

const decimal = shiftSchema.shape.payRate;

it('drops money under any name and at any depth from an answer that does not exist yet', () => {
  const schema = z.object({
    days: z.array(
      z.object({
        title: z.string(),
        plannedHours: decimal,
        cost: decimal.nullable(),
        lead: z
          .object({ name: z.string(), dateOfBirth: z.iso.date() })
          .nullable(),
      }),
    ),
    costByRole: z.record(z.string(), decimal),
    costByWeek: z.array(decimal).optional(),
    latest: z.union([z.null(), z.object({ id: z.int(), fee: decimal })]),
    changes: auditEntrySchema.shape.changes,
  });
  const answer = {
    days: [
      {
        title: '18.30',
        plannedHours: '8.00',
        cost: '96.00',
        lead: { name: 'Ana', dateOfBirth: '1990-01-01' },
      },
    ],
    costByRole: { Waiter: '96.00' },
    costByWeek: ['96.00'],
    latest: { id: 1, fee: '96.00' },
    changes: { payRate: { from: '11.00', to: '12.00' } },
  };
  expect(withoutConfidential(schema).parse(answer)).toEqual({
    days: [{ title: '18.30', plannedHours: '8.00', lead: { name: 'Ana' } }],
    latest: { id: 1 },
  });
});
