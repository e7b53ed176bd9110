import { randomUUID } from 'node:crypto';
import { agencyEndpoints, ALL_ENDPOINTS, groupBy } from '@callmark/contract';
import { expect, vi } from 'vitest';
import { inMinutes, unique } from '../../../test/actors';
import { addCareer } from '../../../test/career';
import { dumpDatabase } from '../../../test/dump';
import { it } from '../../../test/fixtures';
import { jobsDone } from '../../../test/mail';
import {
  nameOf,
  plainRequest,
  samplesFor,
  swappedRequests,
} from '../../../test/probes';
import { ROUTES } from '../../features';

// Walks the endpoint table. Each endpoint is sent a request that suits its
// caller, and the same with each id or key swapped for each of the owner's.

// The agency's endpoints alone take over 4,000 requests.
vi.setConfig({ testTimeout: 240_000 });

const GUARDED = ALL_ENDPOINTS.filter(({ access }) => access !== 'public');

/** Every stored row that mentions any of these. */
async function rowsWith(server, marks) {
  await jobsDone(server);
  return Object.values(await dumpDatabase(server))
    .flatMap(table => table.match(/<row>.*?<\/row>/gs) ?? [])
    .filter(row => marks.some(mark => row.includes(mark)))
    .sort();
}

const addSupervisor = agency =>
  agency.call(agencyEndpoints.addStaff, {
    body: {
      name: 'Sam Reid',
      email: `${unique()}@example.test`,
      role: 'supervisor',
    },
  });

async function prepareWalk(agency, access, targets) {
  const own = await addCareer(agency);
  // Nothing is recorded for this shift yet, so a check-in or a form would be taken.
  const { shift } = await agency.addBooking(own.talent, {
    callTime: inMinutes(-200),
    endTime: inMinutes(-100),
    formIds: [own.form.id],
  });
  const samples = { ...samplesFor({ ...own, shift }), at: inMinutes(-150) };

  const ownByResource = {
    expenses: own.records.expense,
    documents: own.records.document,
    talent: own.talent,
    events: own.event,
    shifts: shift,
    staff: await addSupervisor(agency),
  };

  const calls = GUARDED.filter(each => each.access === access).flatMap(
    endpoint => {
      // A call on one's own record can name somebody else's in its body.
      const resource = /([\w-]+)\/:id/.exec(endpoint.path)?.[1];
      const namesMore = Object.keys(endpoint.body?.shape ?? {}).some(field =>
        /(Ids?|Key)$/.test(field),
      );
      const id =
        resource && namesMore ? ownByResource[resource]?.id : randomUUID();
      const plain = plainRequest(endpoint, { ...samples, id });
      return [...swappedRequests(endpoint, plain, targets), plain].map(
        request => ({ endpoint, request }),
      );
    },
  );
  return { calls, caller: access === 'talent' ? own.talent : agency };
}

async function expectNoneOf(marks, caller, calls) {
  async function check({ endpoint, request }) {
    const response = await caller.send(endpoint, request);
    // A bulk call names each id that it was sent and could not find.
    const text = (await response.text()).replace(
      /\{"id":"[^"]+"[^{}]*"code":"not_found"/g,
      '',
    );
    const label = `${nameOf(endpoint)} ${JSON.stringify(request)}`;
    const inPath = Object.values(request.params ?? {}).some(value =>
      marks.includes(value),
    );
    expect(
      marks.filter(mark => text.includes(mark)),
      label,
    ).toEqual([]);
    expect(response.status, label).toSatisfy(status =>
      inPath ? status === 404 : status !== 401 && status < 500,
    );
  }

  // The plain request goes last, since it may use up what the others need.
  for (const same of groupBy(calls, call => call.endpoint).values()) {
    await Promise.all(same.slice(0, -1).map(check));
    await check(same.at(-1));
  }
}

it('serves every declared endpoint, once', ({ server }) => {
  const served = [];
  ROUTES.forEach(addRoutes =>
    addRoutes(endpoint => served.push(endpoint), server.context),
  );
  expect(
    served
      .filter(each => ALL_ENDPOINTS.includes(each))
      .map(nameOf)
      .sort(),
  ).toEqual(ALL_ENDPOINTS.map(nameOf).sort());
});

it('refuses every guarded endpoint without a token of its kind', async ({
  server,
  agency,
  talent,
}) => {
  const { accessToken, refreshToken } = talent.session;
  const params = { id: talent.id, key: (await talent.upload()).key };
  for (const endpoint of GUARDED) {
    const otherKind = endpoint.access === 'talent' ? agency.token : accessToken;
    for (const token of [null, 'made-up', refreshToken, otherKind]) {
      const headers = token ? { authorization: `Bearer ${token}` } : {};
      const { status } = await server.guest.send(endpoint, { params, headers });
      expect(status, nameOf(endpoint)).toBe(401);
    }
  }
});

it.for([
  ["a colleague's token", 'talent', false],
  ["another agency's token", 'talent', true],
  ["another agency's key", 'agency', true],
])(
  "lets %s read, change or name nothing of the owner's",
  async ([, access, outsider], { server, agency }) => {
    const { talent, records, shared, photo, traces } = await addCareer(agency);
    const ids = [
      ...Object.values(records),
      ...(outsider
        ? [...Object.values(shared), await addSupervisor(agency)]
        : []),
    ].map(({ id }) => id);
    const { caller, calls } = await prepareWalk(
      outsider ? await server.addAgency() : agency,
      access,
      { ids, key: photo.key },
    );
    const contents = [
      ...traces,
      shared.event.client,
      shared.message.body,
      ...(outsider ? [agency.id] : []),
    ];
    const marks = [...ids, ...contents];
    const before = await rowsWith(server, marks);
    const bringsId = ({ request }) => Boolean(request.body?.id);

    await expectNoneOf(
      marks,
      caller,
      calls.filter(call => !bringsId(call)),
    );
    expect(await rowsWith(server, marks)).toEqual(before);

    // The caller's new record may share its id with one of another kind.
    await expectNoneOf(
      [...contents, `"talentId":"${talent.id}"`],
      caller,
      calls.filter(bringsId),
    );
    expect(await rowsWith(server, marks)).toEqual(
      expect.arrayContaining(before),
    );
  },
);
