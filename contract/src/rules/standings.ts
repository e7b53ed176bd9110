import type { QualificationStanding } from '../schemas/people-overview';
import type { Day } from './agency-time';
import {
  type Credentials,
  qualificationStatusOn,
  type Requirement,
} from './qualifications';

function lastValidDay(
  qualificationId: string,
  { documents, checks }: Credentials,
): Day | null {
  const approved = documents.filter(
    ({ status }) => status === 'approved' || status === 'expired',
  );
  const days = [...approved, ...checks]
    .filter(proof => proof.qualificationId === qualificationId)
    .map(({ expiresOn }) => expiresOn);
  return days.includes(null) ? null : (days.sort().pop() ?? null);
}

/** How a person stands with each qualification that they have shown anything for, or that everyone needs. */
export function standingsOn(
  qualifications: readonly (Requirement & { name: string })[],
  credentials: Credentials,
  day: Day,
): QualificationStanding[] {
  return qualifications.flatMap(({ id, name, requiredOfEveryone }) => {
    const status = qualificationStatusOn(id, credentials, day);
    return status === 'missing' && !requiredOfEveryone
      ? []
      : [{ id, name, status, expiresOn: lastValidDay(id, credentials) }];
  });
}
