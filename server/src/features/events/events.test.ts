import { agencyEndpoints as api } from '@callmark/contract';
import { expect } from 'vitest';
import { inMinutes } from '../../../test/actors';
import { addEvent, publishMany } from '../../../test/events';
import { it } from '../../../test/fixtures';

const inDays = (event, days) => ({
  eventId: event.id,
  callTime: inMinutes(days * 1440),
  endTime: inMinutes(days * 1440 + 60),
});

it('tells events of one name apart by the days of their shifts', async ({
  agency,
}) => {
  const [first, copy, empty] = await Promise.all(
    [1, 2, 3].map(() => addEvent(agency)),
  );
  const [opening, closing, again] = await publishMany(agency, [
    inDays(first, 1),
    inDays(first, 3),
    inDays(copy, 8),
  ]);
  const dated = [
    {
      ...first,
      firstCallTime: opening.callTime,
      lastCallTime: closing.callTime,
    },
    { ...copy, firstCallTime: again.callTime, lastCallTime: again.callTime },
    { ...empty, firstCallTime: null, lastCallTime: null },
  ];

  const { items } = await agency.call(api.listEvents);
  expect(items).toEqual(expect.arrayContaining(dated));
  expect(await agency.call(api.getEvent, { params: { id: first.id } })).toEqual(
    dated[0],
  );
});
