import { endpoints, wordRefusal } from '@callmark/contract';
import { expect } from 'vitest';
import { jpeg } from '../../../server/test/actors';
import { it } from '../../../test/app-fixtures';
import { expireAccessTokens } from '../../../test/session-shortcuts';
import { UnreachableError } from '../api/errors';

it('downloads a file once, byte for byte', async ({ app, talent }) => {
  const { key } = await talent.upload(await jpeg(1600, 1200));
  const stored = await talent.send(endpoints.getMedia, { params: { key } });
  const uri = `data:image/jpeg;base64,${Buffer.from(await stored.arrayBuffer()).toString('base64')}`;

  expect(await Promise.all([app.media.uri(key), app.media.uri(key)])).toEqual([
    uri,
    uri,
  ]);
  expect(app.count(`GET /media/${key}`)).toBe(1);
});

it('renews an expired token on the way', async ({ app, server, talent }) => {
  const { key } = await talent.upload();
  await expireAccessTokens(server, talent.id);
  expect(await app.media.uri(key)).toMatch(/^data:image/);
});

it('does not remember a failure', async ({ app, talent }) => {
  const { key } = await talent.upload();
  await app.setOnline(false);
  await expect(app.media.uri(key)).rejects.toThrow(UnreachableError);
  await app.setOnline(true);
  expect(await app.media.uri(key)).toMatch(/^data:image/);
});

it("does not hand one person's file to the next", async ({
  app,
  agency,
  talent,
}) => {
  const { key } = await talent.upload();
  await app.media.uri(key);
  await app.session.signOut();
  await app.signIn(await agency.addTalent());
  app.preferences.setLanguage('es');
  await expect(app.media.uri(key)).rejects.toThrow(
    wordRefusal('not_found', 'es').reason,
  );
});
