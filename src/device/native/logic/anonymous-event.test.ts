import { expect, it } from 'vitest';
import { anonymousEvent } from './anonymous-event';

it('keeps the fault and the user id, and nothing else of the person', () => {
  const exception = { values: [{ type: 'TypeError' }] };
  const event = anonymousEvent({
    exception,
    user: { id: '7', email: 'ana@example.com', ip_address: '{{auto}}' },
    breadcrumbs: [{ message: 'GET /shifts' }],
    request: { headers: { authorization: 'Bearer x' } },
    extra: { __serialized__: { phone: '0700' } },
  });
  expect(event).toEqual({ exception, user: { id: '7' } });
});
