import { agencyEndpoints, createFormat } from '@callmark/contract';
import { expect } from 'vitest';
import { addExpense, checkIn, EXPENSE, it } from '../../../test/app-fixtures';
import { JPEG } from '../../../test/memory-device';
import { selectExpenses } from '../../redux/selectors/records';
import {
  selectAgency,
  selectEndedSession,
  selectSessionStatus,
} from '../../redux/selectors/session';

const deactivate = (agency, { id }) =>
  agency.call(agencyEndpoints.deactivateTalent, { params: { id } });

it('tells someone that their account is closed, and saves what was not sent with its times, amounts and photos', async ({
  app,
  agency,
  talent,
  shift,
}) => {
  const format = createFormat('en', app.select(selectAgency).timezone);
  await app.setOnline(false);
  await checkIn(app, shift);
  const note = '<script>R&D</script>';
  await app.outbox.addExpense({ ...EXPENSE, note, receipt: await app.photo() });
  await deactivate(agency, talent);
  await app.setOnline(true);
  await app.relaunch();
  expect(app.select(selectSessionStatus)).toBe('closed');

  await app.unsentWork.save(app.select(selectEndedSession));
  const page = Buffer.from(app.phone.savedFiles[0].base64, 'base64').toString();
  expect(page).toContain(`Check-in · ${shift.title}`);
  expect(page).toContain(format.time(app.clock.now()));
  expect(page).toContain('Position: 51.50000, -0.12000');
  expect(page).toContain('Expense · £12.50');
  expect(page).toContain('&#60;script&#62;R&#38;D');
  expect(page.split(Buffer.from(JPEG).toString('base64'))).toHaveLength(3);
});

it('saves drafts too, as they were typed', async ({
  app,
  agency,
  talent,
  shift,
}) => {
  await app.drafts.save({
    formId: 'gone',
    shiftId: shift.id,
    answers: { notes: 'Two crates short' },
  });
  await app.drafts.save({
    kind: 'expense',
    params: {},
    answers: {
      amount: '12,5',
      currency: 'GBP',
      date: '2021-06-14',
      note: 'Night bus',
      receipt: await app.photo(),
    },
  });
  await app.drafts.save({
    kind: 'document',
    params: {},
    answers: { label: 'Visa', expiresOn: null },
  });
  await deactivate(agency, talent);
  await app.relaunch();

  const ended = app.select(selectEndedSession);
  expect(await app.unsentWork.list(ended)).toMatchObject([
    {
      savedAt: 'Unfinished draft',
      facts: [shift.title, 'notes: Two crates short'],
    },
    { title: 'Expense · 12,5 GBP', facts: ['14 Jun 2021', 'Night bus'] },
    { title: 'Document · Visa', facts: [] },
  ]);
  await app.unsentWork.save(ended);
  expect(atob(app.phone.savedFiles[0].base64)).toContain(
    Buffer.from(JPEG).toString('base64'),
  );
});

it('asks for the password first where the lock was on', async ({
  app,
  agency,
  talent,
}) => {
  await app.unlock.setEnabled(true);
  await app.setOnline(false);
  await addExpense(app);
  await deactivate(agency, talent);
  app.phone.moveTo('background');
  await app.setOnline(true);
  expect(app.select(selectSessionStatus)).toBe('signed_out');

  await app.signIn(talent);
  expect(app.select(selectSessionStatus)).toBe('closed');
  expect(
    await app.unsentWork.list(app.select(selectEndedSession)),
  ).toMatchObject([{ title: 'Expense · £12.50' }]);
});

it('sends the work of a leaver who is taken on again', async ({
  app,
  agency,
  talent,
}) => {
  const { email } = talent.login;
  await app.setOnline(false);
  const id = await addExpense(app);
  await deactivate(agency, talent);
  await app.setOnline(true);
  await app.session.signOut();
  await app.relaunch();

  const { inviteCode: code } = await agency.call(agencyEndpoints.addTalent, {
    body: { firstName: 'Maya', email },
  });
  await app.session.setPassword({ email, code, password: 'back for summer' });
  await app.idle();
  expect(app.select(selectExpenses)).toMatchObject([{ id }]);
});
