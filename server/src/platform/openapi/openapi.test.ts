import { ALL_ENDPOINTS } from '@callmark/contract';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures';

const documentOf = async ({ url }: { url: string }) =>
  (await fetch(`${url}/openapi.json`)).json();

it('passes an independent validator, with every reference resolved', async ({
  server,
}) => {
  const validator = new Validator();
  expect(await validator.validate(await documentOf(server))).toEqual({
    valid: true,
  });
  expect(JSON.stringify(validator.resolveRefs())).not.toContain('$ref');
});

it('describes each endpoint once, with who may call it', async ({ server }) => {
  const { paths } = await documentOf(server);
  const ids = ALL_ENDPOINTS.map(({ path, method, access }) => {
    const operation =
      paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    expect(operation.security).toEqual(
      { public: [], agency: [{ agency: [] }, { staff: [] }] }[access] ?? [
        { [access]: [] },
      ],
    );
    return operation.operationId;
  });
  expect(new Set(ids).size).toBe(ALL_ENDPOINTS.length);
});

it('tells what is sent from what is answered', async ({ server, agency }) => {
  const { NewShift, Shift, ShiftPage } = (await documentOf(server)).components
    .schemas;
  expect(Shift.required.sort()).toEqual(
    Object.keys(await agency.addShift()).sort(),
  );
  expect(NewShift.required).toContain('payRate');
  expect(NewShift.required).not.toContain('brief');
  expect(ShiftPage.properties.items.items).toEqual({
    $ref: '#/components/schemas/Shift',
  });
});

it('describes uploads, CSV, flags and refusals', async ({ server }) => {
  const { paths } = await documentOf(server);
  expect(paths['/media'].post.requestBody.content).toHaveProperty([
    'multipart/form-data',
  ]);
  expect(
    paths['/agency/payments.csv'].get.responses[200].content,
  ).toHaveProperty(['text/csv']);
  expect(paths['/agency/attendance'].get.parameters).toContainEqual(
    expect.objectContaining({
      name: 'flagged',
      required: false,
      schema: { type: 'boolean' },
    }),
  );
  expect(
    paths['/agency/applications/{id}/book'].post.responses[409].description,
  ).toContain('overlaps_booking');
});
