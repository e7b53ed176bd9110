import type { TalentDocument } from '@callmark/contract';
import { drawCertificate } from '../pictures/papers';
import { type Actors, inDays, uploadDrawing } from './actors';
import { asIfOn } from './backdate';
import type { Verdict } from './expenses';
import { LEAD } from './people';
import { qualificationId, type SampleQualification } from './qualifications';

interface SampleDocument extends Pick<TalentDocument, 'type' | 'label'> {
  daysOld: number;
  daysLeft?: number;
  proves?: SampleQualification;
  verdict?: Verdict;
}

const APPROVED: Verdict = { status: 'approved' };

const PAPERS: SampleDocument[] = [
  {
    type: 'id',
    label: 'Passport',
    daysOld: 160,
    daysLeft: 1900,
    verdict: APPROVED,
  },
  {
    type: 'right_to_work',
    label: 'Share code letter',
    proves: 'rightToWork',
    daysOld: 160,
    verdict: APPROVED,
  },
  {
    type: 'certification',
    label: 'Food Hygiene Level 2',
    daysOld: 150,
    daysLeft: 19,
    verdict: APPROVED,
  },
  {
    type: 'certification',
    label: 'Emergency First Aid',
    proves: 'firstAid',
    daysOld: 150,
    daysLeft: -12,
    verdict: APPROVED,
  },
  {
    type: 'other',
    label: 'Proof of address',
    daysOld: 6,
    verdict: {
      status: 'rejected',
      reviewerNote: 'It must be dated in the last three months.',
    },
  },
  { type: 'certification', label: 'Personal licence', daysOld: 1 },
];

const WEEK: [weekday: number, start: string, end: string][] = [
  [2, '16:00', '24:00'],
  [3, '07:00', '12:00'],
  [3, '16:00', '24:00'],
  [4, '12:00', '24:00'],
  [5, '07:00', '24:00'],
  [6, '00:00', '24:00'],
  [0, '10:00', '24:00'],
];

const TIME_OFF: [
  from: number,
  to: number,
  reason: string,
  verdict?: Verdict,
][] = [
  [11, 12, 'My sister’s wedding', APPROVED],
  [
    20,
    20,
    'Moving flat',
    {
      status: 'rejected',
      reviewerNote: 'It is our busiest day. Could you do the day after?',
    },
  ],
  [40, 46, 'Holiday'],
];

async function addDocument(
  { agency, lead }: Actors,
  { type, label, daysLeft, proves, verdict }: SampleDocument,
): Promise<void> {
  const holder = `${LEAD.firstName} ${LEAD.lastName}`;
  const fileKey = await uploadDrawing(
    lead,
    drawCertificate({ title: label, holder }),
  );
  const expiresOn = daysLeft ? inDays(daysLeft) : null;
  const params = await lead.createDocument({
    body: {
      type,
      label,
      fileKey,
      expiresOn,
      qualificationId: proves && (await qualificationId(agency, proves)),
    },
  });
  if (verdict) {
    await agency.reviewDocument({ params, body: verdict });
  }
}

export async function fillProfile(actors: Actors): Promise<void> {
  const { agency, lead, db } = actors;
  for (const paper of PAPERS) {
    await asIfOn(db, inDays(-paper.daysOld), () => addDocument(actors, paper));
  }
  for (const [weekday, start, end] of WEEK) {
    await lead.createSlot({ body: { weekday, start, end } });
  }
  await asIfOn(db, inDays(-8), async () => {
    for (const [from, to, reason, verdict] of TIME_OFF) {
      const params = await lead.requestTimeOff({
        body: { startDate: inDays(from), endDate: inDays(to), reason },
      });
      if (verdict) {
        await agency.reviewTimeOff({ params, body: verdict });
      }
    }
  });
}
