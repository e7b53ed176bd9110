import { hash } from 'node:crypto';
import { syncSchema } from '@callmark/contract';
import { expect } from 'vitest';
import * as z from 'zod';
import { it } from '../../../test/app-fixtures';
import { selectShift } from '../selectors/shifts';
import { CACHE_VERSION } from './cache-version';

/** By cache version. Add a line for a new version, and never change a released one. */
const SCHEMA_HASHES = { 1: 'b000a6ba7cce8f08', 2: 'facb895ee088d86c' };

it('has a new version for each change to a synced schema', () => {
  const schema = JSON.stringify(z.toJSONSchema(syncSchema));
  expect(hash('sha256', schema).slice(0, 16)).toBe(
    SCHEMA_HASHES[CACHE_VERSION],
  );
});

it("shows another version's records at once, and then fetches their new fields", async ({
  app,
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent, { contactName: 'Dana' });
  await app.sync.refresh();
  await app.setOnline(false);
  await app.relaunch(() => {
    const { fields } = JSON.parse(app.phone.storage.get('cache'));
    fields._persist = JSON.stringify({ version: CACHE_VERSION - 1 });
    fields.shifts = JSON.stringify({
      [shift.id]: { ...shift, contactName: undefined, formIds: undefined },
    });
    app.phone.storage.set('cache', JSON.stringify({ fields }));
  });
  expect(app.select(selectShift, shift.id)).toMatchObject({
    title: shift.title,
    contactName: null,
    formIds: [],
  });

  await app.setOnline(true);
  expect(app.select(selectShift, shift.id).contactName).toBe('Dana');
});
