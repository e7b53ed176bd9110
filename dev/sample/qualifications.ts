import { type AgencyClient, readAllPages } from '@callmark/contract/client';

const QUALIFICATIONS = {
  rightToWork: { name: 'Right to work' },
  firstAid: { name: 'First aid' },
  security: { name: 'SIA licence' },
  foodHygiene: { name: 'Food hygiene' },
};

export type SampleQualification = keyof typeof QUALIFICATIONS;

/** Adds the qualification, unless the agency has it. */
export async function qualificationId(
  agency: AgencyClient,
  which: SampleQualification,
): Promise<string> {
  const body = QUALIFICATIONS[which];
  const known = (await readAllPages(agency.listQualifications)).find(
    ({ name }) => name === body.name,
  );
  return (known ?? (await agency.createQualification({ body }))).id;
}

export async function requireRightToWork(agency: AgencyClient): Promise<void> {
  await agency.editQualification({
    params: { id: await qualificationId(agency, 'rightToWork') },
    body: { requiredOfEveryone: true },
  });
}

export async function recordRightToWork(
  agency: AgencyClient,
  params: { id: string },
): Promise<void> {
  await agency.recordQualificationCheck({
    params,
    body: { qualificationId: await qualificationId(agency, 'rightToWork') },
  });
}
