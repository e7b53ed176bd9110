import { agencyEndpoints, MINUTE_MS, toMs } from '@callmark/contract';
import { expect } from 'vitest';
import { selectNextShift } from '../../src/redux/selectors/agenda';
import { selectDrafts, selectOutbox } from '../../src/redux/selectors/outbox';
import { selectThemeChoice } from '../../src/redux/selectors/preferences';
import { selectSessionStatus } from '../../src/redux/selectors/session';
import { selectStageOf } from '../../src/redux/selectors/stage';
import { filesOf, photosOf } from '../../src/redux/types/outbox';
import { checkIn } from '../app-fixtures';
import { it } from './first-release';
import answers from './first-release/answers.json';

it('opens signed in, with every entry, draft and file', async ({ app }) => {
  const entries = app.select(selectOutbox);
  const drafts = Object.values(app.select(selectDrafts));

  expect(app.select(selectSessionStatus)).toBe('signed_in');
  expect(app.select(selectThemeChoice)).toBe('light');
  expect(entries.map(({ kind, refusal }) => [kind, refusal?.code])).toEqual([
    ['check_in', 'outside_window'],
    ['check_in', undefined],
    ['check_out', undefined],
    ['form', undefined],
    ['expense', undefined],
    ['document', undefined],
  ]);
  expect(drafts).toMatchObject([{ answers: { notes: 'Half written' } }]);
  expect(
    [...entries.flatMap(filesOf), ...drafts.flatMap(photosOf)].map(file =>
      app.phone.keptFiles.has(file.name),
    ),
  ).toEqual(Array(6).fill(true));
  expect(app.phone.crashes).toEqual([]);
});

it('shows the next shift and checks in to it before any sync', async ({
  app,
}) => {
  const shift = app.select(selectNextShift, app.clock.now());
  const stage = () => app.select(selectStageOf)(shift, app.clock.now());
  expect(shift).toMatchObject({ title: 'Spring fair', contactName: 'Dana' });

  app.clock.jump(toMs(shift.callTime) - 10 * MINUTE_MS - app.clock.now());
  expect(stage()).toBe('due');
  await checkIn(app, shift);
  expect(stage()).toBe('working');
});

it('sends the outbox once, and keeps the refused entry and the draft', async ({
  app,
  upgraded: { agency },
}) => {
  await app.setOnline(true);
  await app.pass(MINUTE_MS);
  await app.relaunch();

  async function added(endpoint) {
    const before = answers.lists[endpoint.path].map(({ id }) => id);
    const { items } = await agency.call(endpoint);
    return items.filter(({ id }) => !before.includes(id));
  }
  expect(await added(agencyEndpoints.listAttendance)).toMatchObject([
    { checkInAt: '2026-08-03T09:00:00.000Z', hours: '7.33' },
  ]);
  expect(await added(agencyEndpoints.listFormResponses)).toMatchObject([
    { answers: { notes: 'Busy night', stand: expect.stringMatching(/jpg$/) } },
  ]);
  expect(await added(agencyEndpoints.listExpenses)).toMatchObject([
    { amount: '6.40' },
  ]);
  expect(await added(agencyEndpoints.listDocuments)).toMatchObject([
    { label: 'First aid', mimeType: 'application/pdf' },
  ]);
  expect(app.count('POST /media')).toBe(4);
  expect(app.select(selectOutbox)).toMatchObject([
    { refusal: { code: 'outside_window' } },
  ]);
  expect(Object.values(app.select(selectDrafts))).toHaveLength(1);
  expect(app.phone.keptFiles.size).toBe(2);
});
