import type { TalentDocument } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import { bookedOn, button, inHours } from '../../../test/screens/bookings';
import { expectText, openScreen } from '../../../test/screens/open-screen';
import {
  aDocument,
  aQualification,
  aQualificationCheck,
  aShift,
  inMinutes,
} from '../../../test/screens/records';
import { pass } from '../../../test/screens/render-app';

const open = (at: string, ...documents: TalentDocument[]) =>
  openScreen({ at, lists: { documents } });

const replacing = (
  { id }: TalentDocument,
  status: TalentDocument['status'],
  minutes = -10,
) => aDocument({ replacesId: id, status, createdAt: inMinutes(minutes) });

it('says what to add when there are no documents', async () => {
  await open('documents');
  expectText('No documents yet');
});

it.each([
  ['2027-06-13', 'Expired', 'Needs attention'],
  ['2027-06-14', 'Expires today', 'Needs attention'],
  ['2027-06-15', 'Expires tomorrow', 'Needs attention'],
  ['2027-07-14', 'Expires in 30 days', 'Needs attention'],
  ['2027-07-15', 'ID · Expires 15 Jul 2027', 'Current'],
])('shows one that lasts until %s as "%s"', async (expiresOn, words, group) => {
  await open('documents', aDocument({ expiresOn }));
  expectText(words, group);
});

it('hints on Shifts, on the shift and on Profile at an expiry before a booking', async () => {
  const shift = aShift(inHours(24 * 60));
  const { user, press } = await openScreen({
    at: `shifts/${shift.id}`,
    lists: {
      ...bookedOn(shift),
      documents: [aDocument({ expiresOn: '2027-08-01' })],
    },
  });
  expectText('Expires 1 Aug, too soon for this shift');
  await press('Back');
  expectText('Expires before your shift on 13 Aug');
  await user.press(screen.getByText('Profile'));
  await pass(500);
  expectText('1 expires soon');
});

it('says nothing on a shift that the document lasts through', async () => {
  const shift = aShift(inHours(24));
  await openScreen({
    at: `shifts/${shift.id}`,
    lists: {
      ...bookedOn(shift),
      documents: [aDocument({ expiresOn: '2027-06-15' })],
    },
  });
  expectText(shift.title);
  expect(screen.queryByText('Passport')).toBeNull();
});

it('keeps a document valid, and stops hinting, while its replacement waits', async () => {
  const old = aDocument({ expiresOn: '2027-06-20' });
  await open('documents', old, replacing(old, 'pending'));
  expectText('Approved', 'Pending', 'Its replacement is waiting for review');
  expect(screen.queryByText('Needs attention')).toBeNull();
});

it('hints again when the replacement is rejected', async () => {
  const old = aDocument({ expiresOn: '2027-06-20' });
  await open('documents', old, replacing(old, 'rejected'));
  expectText('Expires in 6 days', 'Rejected');
});

it.each(['the original', 'the rejected try'])(
  'retires every earlier version once a replacement of %s is approved',
  async which => {
    const old = aDocument({ expiresOn: '2027-06-20' });
    const rejected = replacing(old, 'rejected');
    await open(
      'documents',
      old,
      rejected,
      replacing(which === 'the original' ? old : rejected, 'approved', -5),
    );
    expect(screen.getAllByText('Replaced')).toHaveLength(2);
    expect(screen.queryByText('Needs attention')).toBeNull();
  },
);

it.each(['pending', 'rejected'] as const)(
  'leaves a replaced document in the past when a third version is %s',
  async status => {
    const old = aDocument({ expiresOn: '2027-06-20' });
    const second = { ...replacing(old, 'approved'), expiresOn: '2027-07-01' };
    await open('documents', old, second, replacing(second, status, -5));
    expect(screen.getAllByText('Replaced')).toHaveLength(1);
    expect(screen.getAllByText('Approved')).toHaveLength(1);
  },
);

it.each(['documents/gone', 'documents/upload?replacesId=gone'])(
  'says that nothing is at %s',
  async at => {
    await open(at);
    expectText('This document is not available');
  },
);

const licence = aQualification();

it.each([
  [
    'an approved one of the same name',
    { documents: [aDocument({ label: 'passport' })] },
    false,
  ],
  [
    'an approved one that proves the same',
    { documents: [aDocument({ label: 'Card', qualificationId: licence.id })] },
    false,
  ],
  [
    "the agency's own check",
    {
      documents: [],
      qualificationChecks: [
        aQualificationCheck({ qualificationId: licence.id }),
      ],
    },
    false,
  ],
  [
    'another paper',
    { documents: [aDocument({ label: 'Driving licence' })] },
    true,
  ],
])(
  'beside %s, an expired document needs attention only if it is not renewed',
  async (_, lists, warns) => {
    const old = aDocument({
      expiresOn: '2027-06-01',
      qualificationId: licence.id,
    });
    await openScreen({
      at: 'documents',
      lists: { ...lists, documents: [old, ...lists.documents] },
    });
    expect(screen.queryByText('Needs attention') !== null).toBe(warns);
  },
);

it.each([
  ['Passport', -5, false],
  ['Passport', -500, true],
  ['Driving licence', -5, true],
])(
  'beside an approved %s from minute %i, a rejected passport needs attention: %s',
  async (label, minutes, warns) => {
    await open(
      'documents',
      aDocument({ status: 'rejected', createdAt: inMinutes(-60) }),
      aDocument({ label, createdAt: inMinutes(minutes) }),
    );
    expect(screen.queryByText('Needs attention') !== null).toBe(warns);
  },
);

it('lists what the agency requires, and renews an expired one in place', async () => {
  const required = (name: string) =>
    aQualification({ name, requiredOfEveryone: true });
  const [seen, lapsed, lacking] = [
    'Right to work',
    'First aid',
    'DBS check',
  ].map(required);
  const { press } = await openScreen({
    at: 'documents',
    lists: {
      qualifications: [seen, lapsed, lacking, licence],
      qualificationChecks: [aQualificationCheck({ qualificationId: seen.id })],
      documents: [
        aDocument({
          label: 'St John',
          qualificationId: lapsed.id,
          expiresOn: '2027-06-13',
        }),
      ],
    },
  });
  expectText(
    'Required by your agency',
    'Needed for some shifts',
    'SIA licence',
  );
  expect(button(/^Right to work/)).toHaveTextContent(/Checked by your agency/);
  expect(button(/^DBS check/)).toHaveTextContent(/Add yours/);
  await press(/^First aid/);
  expectText('This replaces “St John”.', /Add the new one/);
});
