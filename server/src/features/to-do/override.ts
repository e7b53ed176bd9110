import type { agencyEndpoints, Application, BodyOf } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import { found, refuseIf } from '../../platform/refusal';
import type { LockedApplication } from '../applications/lock';
import { overrideNeeded } from '../applications/overrides';
import { applicationJson } from '../applications/records';
import { applications } from '../applications/tables';
import { audit } from '../audit/audit';
import { casesWhere, obstaclesIn } from './cases';

/** Sets aside the checks that a booking has come to fail, as `override` does for a new one. */
export async function overrideChecks(
  { roster: { tx, caller }, application }: LockedApplication,
  { reason, checks }: BodyOf<typeof agencyEndpoints.overrideChecks>,
): Promise<Application> {
  const { id, status, shiftId, talentId } = application;
  const itself = eq(applications.id, id);
  refuseIf(status === 'booked' ? null : 'wrong_state');
  const { value: booking } = await casesWhere(tx, caller.agency, itself).next();
  if (!booking) {
    return application;
  }
  const { clash, failed } = obstaclesIn(booking);
  refuseIf(clash);
  refuseIf(
    checks && failed.some(check => !checks.includes(check)) ? 'changed' : null,
  );
  if (failed.length === 0) {
    return application;
  }

  const { shift, person, policy } = booking;
  const override = overrideNeeded(shift, person, policy);
  await audit(tx, caller, [
    {
      action: 'application.overridden',
      recordId: id,
      shiftId,
      talentId,
      before: person.overrides.find(each => each.shiftId === shiftId),
      after: {
        overriddenChecks: override.overriddenChecks,
        overrideReason: reason,
      },
    },
  ]);
  return found(
    await tx
      .update(applications)
      .set(override)
      .where(itself)
      .returning({ record: applicationJson }),
  ).record;
}
