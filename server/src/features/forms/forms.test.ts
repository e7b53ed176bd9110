import { randomUUID } from 'node:crypto';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { pdf } from '../../../test/files';
import { it } from '../../../test/fixtures';
import { byId, codesOf } from '../../../test/paperwork';

const FIELDS = [
  { key: 'notes', label: 'Notes', type: 'text' },
  { key: 'guests', label: 'Guests', type: 'number', required: true },
  { key: 'breakage', label: 'Breakage?', type: 'boolean', required: true },
  { key: 'room', label: 'Room', type: 'choice', options: ['Bar', 'Hall'] },
  { key: 'stand', label: 'The stand', type: 'photo', required: true },
];

const addForm = (agency, fields = {}) =>
  agency.call(agencyEndpoints.createForm, {
    body: { name: 'Close-down', fields: FIELDS, ...fields },
  });

async function setUp(agency, talent) {
  const form = await addForm(agency);
  const { shift } = await agency.addBooking(talent, { formIds: [form.id] });
  const answers = {
    guests: 0,
    breakage: false,
    stand: (await talent.upload()).key,
  };
  const submit = (fields = {}, person = talent) =>
    person.call(endpoints.submitForm, {
      body: { formId: form.id, shiftId: shift.id, answers, ...fields },
    });
  return { form, shift, answers, submit };
}

it('stores false and 0 as answers, and reads a number as it was typed', async ({
  agency,
  talent,
}) => {
  const { shift, answers, submit } = await setUp(agency, talent);

  const response = await submit({
    answers: { ...answers, guests: ' 0,0 ', notes: '  ', stray: 'x' },
  });

  expect(response.answers).toEqual(answers);
  const { items } = await agency.call(agencyEndpoints.listFormResponses, {
    query: { shiftId: shift.id },
  });
  expect(items).toEqual([response]);
});

it('names every faulty answer at once', async ({ agency, talent }) => {
  const { submit } = await setUp(agency, talent);

  await expect(
    submit({ answers: { guests: 'lots', breakage: 'no', room: 'Roof' } }),
  ).rejects.toMatchObject({
    code: 'invalid',
    fields: {
      'answers.guests': expect.stringContaining('number'),
      'answers.breakage': 'Choose yes or no.',
      'answers.room': 'Choose one of the options.',
      'answers.stand': 'Add a photo.',
    },
  });
});

it('takes only an image of one’s own as a photo', async ({
  agency,
  talent,
}) => {
  const { answers, submit } = await setUp(agency, talent);
  const colleague = await agency.addTalent();
  const withPhoto = ({ key }) =>
    submit({ answers: { ...answers, stand: key } });

  await expect(withPhoto(await colleague.upload())).rejects.toMatchObject({
    code: 'unknown_media',
  });
  await expect(withPhoto(await talent.upload(pdf()))).rejects.toMatchObject({
    code: 'wrong_type',
  });
});

it('needs a booking on a shift that lists the form', async ({
  server,
  agency,
  talent,
}) => {
  const { shift, submit } = await setUp(agency, talent);
  const applicant = await agency.addTalent();
  await applicant.apply(shift);
  const unlisted = await addForm(agency);
  const foreign = await addForm(await server.addAgency());

  await expect(submit({}, applicant)).rejects.toMatchObject({
    code: 'not_booked',
  });
  await expect(submit({ formId: unlisted.id })).rejects.toMatchObject({
    code: 'wrong_state',
  });
  await expect(submit({ formId: foreign.id })).rejects.toMatchObject({
    code: 'not_found',
  });
});

it('takes one response, however many arrive at once', async ({
  agency,
  talent,
}) => {
  const { submit } = await setUp(agency, talent);

  expect(
    await codesOf([submit(), submit(), submit({ id: randomUUID() })]),
  ).toEqual(['already_submitted', 'already_submitted', 'ok']);
});

it('answers a repeat with the response as it was, though the form has changed', async ({
  agency,
  talent,
}) => {
  const { form, submit } = await setUp(agency, talent);
  const id = randomUUID();
  const [first, second] = await Promise.all([submit({ id }), submit({ id })]);

  const edited = await agency.call(agencyEndpoints.editForm, {
    ...byId(form),
    body: { name: 'Sign-off', fields: [{ ...FIELDS[0], required: true }] },
  });

  expect(first).toMatchObject({ formName: 'Close-down', fields: form.fields });
  expect([second, await submit({ id })]).toEqual([first, first]);
  expect((await talent.call(endpoints.listForms)).items).toEqual([edited]);
});

it('makes a form once, and keeps it from other agencies', async ({
  server,
  agency,
}) => {
  const form = await addForm(agency, { id: randomUUID() });
  const rival = await server.addAgency();

  expect(await addForm(agency, { id: form.id })).toEqual(form);
  expect(
    await codesOf([
      addForm(rival, { id: form.id }),
      rival.call(agencyEndpoints.editForm, {
        ...byId(form),
        body: { name: 'Mine' },
      }),
    ]),
  ).toEqual(['not_found', 'not_found']);
});

it.for([
  ['fields', [FIELDS[0], FIELDS[0]]],
  ['fields.0.options', [{ ...FIELDS[3], options: [] }]],
  ['fields.0.key', [{ ...FIELDS[0], key: '__proto__' }]],
])(
  'refuses a form that could not be filled in, at %s',
  async ([path, fields], { agency }) => {
    await expect(addForm(agency, { fields })).rejects.toMatchObject({
      fields: { [path]: expect.any(String) },
    });
  },
);
