import { agencyEndpoints as api } from '@callmark/contract';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures';

it('refuses an edit of a form that has changed since it was seen', async ({
  agency,
}) => {
  const fields = [{ key: 'size', label: 'Apron size', type: 'text' }];
  const { id, updatedAt: seen } = await agency.call(api.createForm, {
    body: { name: 'Kit', fields },
  });
  const rename = name =>
    agency.call(api.editForm, { params: { id }, body: { name, seen } });

  await rename('Uniform');
  await expect(rename('Equipment')).rejects.toMatchObject({ code: 'changed' });
});
