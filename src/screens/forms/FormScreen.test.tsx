import { endpoints, type FormField } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import { bookedOn, hasButton, inHours } from '../../../test/screens/bookings';
import { expectText, openScreen } from '../../../test/screens/open-screen';
import {
  aForm,
  anAttendance,
  aShift,
  inMinutes,
} from '../../../test/screens/records';
import { pass } from '../../../test/screens/render-app';

const field = (key: string, type: FormField['type'], more = {}) => ({
  key,
  label: key,
  type,
  options: [],
  required: true,
  ...more,
});

const FIELDS = [
  field('Station', 'choice', { options: ['Bar', 'Floor'] }),
  field('Guests', 'number'),
  field('Breakages', 'boolean'),
  field('Till', 'photo'),
  field('Notes', 'text', { required: false }),
];

async function openForm(fields = FIELDS) {
  const form = aForm({ fields });
  const shift = aShift({ formIds: [form.id] });
  const app = await openScreen({
    at: `shifts/${shift.id}/forms/${form.id}`,
    lists: { ...bookedOn(shift), forms: [form] },
  });
  return {
    ...app,
    shift,
    async answerAll() {
      await app.choose('Bar');
      await app.fill('Guests', '0');
      await app.choose('No');
      await app.press('Take photo: Till');
    },
    async editForm(edited: FormField[]) {
      app.server.lists.forms = [
        { ...form, fields: edited, updatedAt: inMinutes(0) },
      ];
      await app.comeBack();
    },
  };
}

it('puts each fault at its field, clears it once mended, and sends nothing', async () => {
  const { server, fill, press } = await openForm();
  await fill('Guests', 'lots');
  await fill('Notes', 'x'.repeat(10_001));
  await press('Submit');
  expectText(
    '5 answers need attention',
    /Enter a number/,
    'Add a photo.',
    'This is too long.',
  );
  expect(screen.getAllByText('This is required.')).toHaveLength(2);
  await fill('Guests', '-18,5');
  expectText('4 answers need attention');
  expect(server.received(endpoints.submitForm)).toEqual([]);
});

it('takes 0 and No as answers, and is read-only while it waits for a signal', async () => {
  const { server, answerAll, press, setOnline } = await openForm();
  await setOnline(false);
  await answerAll();
  await press('Submit');
  expectText('1 of 1 done', 'Waiting to sync');
  await press(/End of shift report/);
  expectText('Bar', '0', 'No', 'Not answered');
  expect(hasButton('Submit')).toBe(false);

  await setOnline(true);
  expect(server.received(endpoints.submitForm)).toMatchObject([
    { answers: { Guests: '0', Breakages: false, Till: 'uploaded.jpg' } },
  ]);
});

it('keeps the draft and its photo over a restart', async () => {
  const { phone, answerAll, relaunch } = await openForm();
  await answerAll();
  await relaunch();
  expectText('4 of 5 answered', 'Draft saved');
  expect(hasButton('Till: view at full size')).toBe(true);
  expect(phone.keptFiles.size).toBe(1);
  expect(screen.queryByText(/has changed this form/)).toBeNull();
});

it('says so when the draft cannot be saved, and keeps the answer on screen', async () => {
  const { phone, fill } = await openForm();
  phone.storage.set = () => {
    throw new Error('The disk is full');
  };
  await fill('Guests', '40');
  await pass();
  expectText(/draft could not be saved/);
  expect(screen.queryByText('Draft saved')).toBeNull();
  expect(screen.getByLabelText('Guests')).toHaveDisplayValue('40');
});

it('keeps the answers that still fit a form that the agency edited', async () => {
  const { answerAll, editForm, relaunch } = await openForm();
  await answerAll();
  await editForm([
    field('Station', 'choice', { options: ['Floor', 'Door'] }),
    field('Guests', 'number'),
    field('Till', 'text'),
  ]);
  expectText(/has changed this form/, '1 of 3 answered');
  await relaunch();
  expectText(/has changed this form/);
  expect(screen.getByLabelText('Guests')).toHaveDisplayValue('0');
  expect(screen.getByLabelText('Till')).toHaveDisplayValue('');
});

it('reopens a refused submission with its answers, and resends it as the same one', async () => {
  const { server, answerAll, fill, press } = await openForm();
  server.refuse(endpoints.submitForm, 'invalid', {
    faults: { 'answers.Guests': 'required' },
  });
  await answerAll();
  await press('Submit');
  expectText('0 of 1 done', 'Not accepted');
  await press(/End of shift report/);
  await fill('Guests', '12');
  await press('Submit');
  const [first, second] = server.received(endpoints.submitForm) as {
    id: string;
  }[];
  expect(second).toMatchObject({
    id: first?.id,
    answers: { Station: 'Bar', Guests: '12', Till: 'uploaded.jpg' },
  });
});

it('cannot be submitted once it is taken off the shift', async () => {
  const { server, shift, comeBack } = await openForm();
  server.lists.shifts = [{ ...shift, formIds: [], updatedAt: inMinutes(0) }];
  await comeBack();
  expectText('This form is no longer part of the shift.');
  expect(hasButton('Submit')).toBe(false);
});

it('searches a long choice, and lets an optional answer be taken back', async () => {
  const options = [
    ...Array.from({ length: 199 }, (_, n) => `Gate ${n}`),
    'Café',
  ];
  const { choose, fill, press } = await openForm([
    field('Post', 'choice', { options }),
    field('constructor', 'boolean', { required: false }),
  ]);
  expectText('0 of 2 answered');
  await press(/^Post/);
  await fill('Search', ' CAFE');
  await choose('Café');
  await choose('Yes');
  expectText('2 of 2 answered');
  await choose('Yes');
  expectText('1 of 2 answered');
});

it('explains a denied camera, and takes the photo once settings allow it', async () => {
  const { phone, press, comeBack } = await openForm();
  phone.permissions.camera = 'blocked';
  await comeBack();
  await press('Take photo: Till');
  await press('Open settings');
  expect(phone.settingsOpened).toBe(1);
  phone.permissions.camera = 'granted';
  await comeBack();
  await pass(500);
  expect(hasButton('Till: remove')).toBe(true);
});

it('brings up on the Shifts tab only the forms of shifts that were lately worked', async () => {
  const form = aForm({ fields: FIELDS });
  const shifts = Object.entries({
    Worked: -24,
    Old: -24 * 40,
    Missed: -48,
    Ahead: 72,
  }).map(([title, hours]) =>
    aShift({ title, formIds: [form.id], ...inHours(hours) }),
  );
  const attendance = shifts
    .slice(0, 2)
    .map(({ id, endTime }) =>
      anAttendance({ shiftId: id, checkOutAt: endTime }),
    );
  const { press } = await openScreen({
    lists: { ...bookedOn(...shifts), attendance, forms: [form] },
  });
  expectText('Forms to finish', 'Sun 13 Jun · Worked');
  await press(/End of shift report/);
  expectText('0 of 5 answered');
});

it('says when there is no such form', async () => {
  await openScreen({ at: 'shifts/gone/forms/constructor' });
  expectText('This form is not available');
});

it('asks what 1.250 means in Spanish', async () => {
  const { phone, server, comeBack, fill, press } = await openForm([
    field('Guests', 'number'),
  ]);
  phone.languages = ['es-ES'];
  await comeBack();
  await fill('Guests', '1.250');
  await press('Enviar');
  expectText(/puede indicar miles o decimales/);
  expect(server.received(endpoints.submitForm)).toEqual([]);
});

it('shows refused answers that cannot be mended, though the form has gone', async () => {
  const { server, shift, answerAll, editForm, press } = await openForm();
  server.refuse(endpoints.submitForm, 'form_not_on_shift');
  await answerAll();
  await press('Submit');
  server.lists.shifts = [{ ...shift, formIds: [], updatedAt: inMinutes(0) }];
  await editForm([]);
  await press('Back');
  await press(/1 needs attention/);
  expect(hasButton('Fix and resend')).toBe(false);
  await press(/End of shift report/);
  expectText('Station', 'Bar', 'No', /only on this phone/);
  expect(hasButton('Till: view at full size')).toBe(true);
  await press('Dismiss');
  await press('Delete');
  expectText('Everything is sent');
});
