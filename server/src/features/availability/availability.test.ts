import { randomUUID } from 'node:crypto';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures';
import { byId, codesOf } from '../../../test/paperwork';

const add = (talent, start, end, fields = {}) =>
  talent.call(endpoints.createSlot, {
    body: { weekday: 1, start, end, ...fields },
  });
const edit = (talent, slot, body) =>
  talent.call(endpoints.editSlot, { ...byId(slot), body });

it('lets slots touch and end at midnight, but not overlap', async ({
  agency,
  talent,
}) => {
  expect(await add(talent, ' 9.00', '17:00')).toMatchObject({ start: '09:00' });
  await add(talent, '17:00', '24:00');
  await add(talent, '10:00', '11:00', { weekday: 0 });
  await add(await agency.addTalent(), '10:00', '11:00');

  await expect(add(talent, '10:00', '11:00')).rejects.toMatchObject({
    code: 'slot_overlap',
  });
  const { items } = await agency.call(agencyEndpoints.listAvailability, {
    query: { talentId: talent.id },
  });
  expect(items).toHaveLength(3);
});

it.for([
  ['22:00', '04:00'],
  ['09:00', '09:00'],
  ['09:00', '24:01'],
])('refuses %s to %s at its end', async ([start, end], { talent }) => {
  await expect(add(talent, start, end)).rejects.toMatchObject({
    fields: { end: expect.any(String) },
  });
});

it('judges an edit as a whole, against the other slots', async ({ talent }) => {
  const morning = await add(talent, '09:00', '12:00');
  await add(talent, '11:00', '15:00', { weekday: 2 });

  expect(await edit(talent, morning, { end: '13:00' })).toMatchObject({
    start: '09:00',
    end: '13:00',
  });
  await expect(edit(talent, morning, { start: '14:00' })).rejects.toMatchObject(
    { code: 'invalid' },
  );
  await expect(edit(talent, morning, { weekday: 2 })).rejects.toMatchObject({
    code: 'slot_overlap',
  });
});

it('lets one through of several clashing calls at once', async ({ talent }) => {
  const other = await add(talent, '09:00', '12:00', { weekday: 2 });

  const codes = await codesOf([
    ...['08:00', '09:00', '10:00', '11:00'].map(start =>
      add(talent, start, '12:00'),
    ),
    edit(talent, other, { weekday: 1 }),
  ]);

  expect(codes).toEqual(['ok', ...Array(4).fill('slot_overlap')]);
});

it('answers a repeat with the slot, until its owner deletes it', async ({
  agency,
  talent,
}) => {
  const id = randomUUID();
  const again = () => add(talent, '09:00', '12:00', { id });
  const [slot, repeat] = await Promise.all([again(), again()]);
  expect(repeat).toEqual(slot);

  const colleague = await agency.addTalent();
  expect(
    await codesOf([
      colleague.call(endpoints.deleteSlot, byId(slot)),
      edit(colleague, slot, { weekday: 3 }),
    ]),
  ).toEqual(['not_found', 'not_found']);

  await talent.call(endpoints.deleteSlot, byId(slot));
  await expect(again()).rejects.toMatchObject({ code: 'not_found' });
  expect((await talent.call(endpoints.listAvailability)).items).toEqual([]);
});
