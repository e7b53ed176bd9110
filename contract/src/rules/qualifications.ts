import type { TalentDocument } from '../schemas/document';
import {
  type Qualification,
  QUALIFICATION_STATUSES,
  type QualificationCheck,
  type QualificationStatus,
} from '../schemas/qualification';
import type { Shift } from '../schemas/shift';
import type { Day } from './agency-time';
import { lastDayOf } from './shifts';

/** All that could show a person to hold a qualification. */
export interface Credentials {
  documents: readonly Pick<
    TalentDocument,
    'qualificationId' | 'status' | 'expiresOn'
  >[];
  checks: readonly Pick<QualificationCheck, 'qualificationId' | 'expiresOn'>[];
}

export type Requirement = Pick<Qualification, 'id' | 'requiredOfEveryone'>;

/** A qualification is valid through its last day. The best of a person's documents and checks counts. */
export function qualificationStatusOn(
  qualificationId: string,
  { documents, checks }: Credentials,
  day: Day,
): QualificationStatus {
  const statuses = [
    ...documents,
    ...checks.map(check => ({ ...check, status: 'approved' as const })),
  ]
    .filter(proof => proof.qualificationId === qualificationId)
    .map(({ status, expiresOn }): QualificationStatus => {
      if (status !== 'rejected' && expiresOn !== null && expiresOn < day) {
        return 'expired';
      }
      return status === 'approved' ? 'valid' : status;
    });
  return (
    QUALIFICATION_STATUSES.find(status => statuses.includes(status)) ??
    'missing'
  );
}

/** Those of the agency's qualifications that the shift names, or that everyone needs. */
export function requiredQualifications<Item extends Requirement>(
  shift: Pick<Shift, 'qualificationIds'>,
  qualifications: readonly Item[],
): Item[] {
  return qualifications.filter(
    ({ id, requiredOfEveryone }) =>
      requiredOfEveryone || shift.qualificationIds.includes(id),
  );
}

/** What the shift requires, and the person will not hold on the day it ends. */
export function missingQualifications<Item extends Requirement>(
  shift: Pick<Shift, 'qualificationIds' | 'endTime'>,
  qualifications: readonly Item[],
  credentials: Credentials,
  zone: string,
): Item[] {
  return requiredQualifications(shift, qualifications).filter(
    ({ id }) =>
      qualificationStatusOn(id, credentials, lastDayOf(shift, zone)) !==
      'valid',
  );
}
