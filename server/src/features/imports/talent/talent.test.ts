import { agencyEndpoints as api, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { it } from '../../../../test/fixtures';
import { byId } from '../../../../test/paperwork';
import { importFile, peopleRows, sheetOf } from '../../../../test/sheets';

const run = (agency, lines, options?) =>
  importFile(agency, 'talent', lines.join('\n'), options);
const peopleOf = async agency =>
  (await agency.call(api.listTalent)).items.sort((a, b) =>
    a.email.localeCompare(b.email),
  );
const faultsOf = ({ faults }) =>
  faults.map(({ row, code }) => `${row} ${code}`);
const accept = (server, { email, inviteCode: code }) =>
  server.guest.call(endpoints.setPassword, {
    body: { email, code, password: 'a long enough phrase' },
  });

const CREW = [
  'Staff #,Name,Email Address,Home phone,Mobile No.,D.O.B.,Address 1,Town,Post code,Positions,Max hrs/week,Sort code,Phone (emergency)',
  '0107,Lotte van den Berg,Lotte <LOTTE@example.test>,020 7946 0001,7700900142,24/03/98,8 Weir Road,Leeds,LS6 2AB,"Bar, Floor",20,20-00-00,07700 900999',
  '0108,Sukarno,sukarno@example.test,020 7946 0002,,05/11/03,,,,,,,',
];

it('reads a list as an office keeps it', async ({ agency }) => {
  const report = await run(agency, CREW);
  expect(
    report.columns.filter(({ field }) => !field).map(({ heading }) => heading),
  ).toEqual(['Sort code', 'Phone (emergency)']);
  expect(await peopleOf(agency)).toMatchObject([
    {
      payrollRef: '0107',
      firstName: 'Lotte',
      lastName: 'van den Berg',
      email: 'lotte@example.test',
      phone: '07700900142',
      dateOfBirth: '1998-03-24',
      addressLine: '8 Weir Road, Leeds',
      postcode: 'LS6 2AB',
      roles: ['Bar', 'Floor'],
      weeklyHoursLimit: '20.00',
    },
    {
      firstName: 'Sukarno',
      lastName: '',
      phone: '020 7946 0002',
      dateOfBirth: '2003-11-05',
    },
  ]);
});

it("reads a Spanish list by the agency's country", async ({ server }) => {
  const agency = await server.addAgency({
    timezone: 'Atlantic/Canary',
    currency: 'EUR',
  });
  const { warnings } = await run(agency, [
    'Nº empleado;Nombre;Primer apellido;Segundo apellido;Correo;Móvil;C.P.;F. nacimiento;Idioma',
    '7;José Luis;Serrano;Gil;jl@example.test;34612345678;8001;--02-29;Castellano',
  ]);
  expect(await peopleOf(agency)).toMatchObject([
    {
      payrollRef: '7',
      firstName: 'José Luis',
      lastName: 'Serrano Gil',
      phone: '+34612345678',
      postcode: '08001',
      dateOfBirth: null,
      language: 'es',
    },
  ]);
  expect(warnings).toMatchObject([{ code: 'no_birth_year', rows: [2] }]);
});

it('adds nobody on a dry run, or when one row has a fault', async ({
  agency,
}) => {
  expect(await run(agency, CREW, { dryRun: true })).toMatchObject({
    imported: false,
    added: 2,
    invitations: [],
  });
  const report = await run(agency, [
    ...CREW,
    ',Ada',
    '0107,Ben,ben@example.test',
    ',Su,Sukarno@example.test',
  ]);
  expect(faultsOf(report)).toEqual([
    '4 required',
    '5 same_payroll_ref',
    '6 same_person',
  ]);
  expect(await peopleOf(agency)).toEqual([]);
});

it('issues codes that a second run leaves working', async ({
  server,
  agency,
}) => {
  const { invitations } = await importFile(
    agency,
    'talent',
    sheetOf(peopleRows(2)),
  );
  expect(
    await importFile(agency, 'talent', sheetOf(peopleRows(3))),
  ).toMatchObject({
    added: 1,
    unchanged: 2,
    invitations: [{ email: 'maya2@example.test' }],
  });
  expect((await accept(server, invitations[0])).agency?.id).toBe(agency.id);
});

it('lets invitations wait until they are sent, singly or together', async ({
  server,
  agency,
}) => {
  const other = await server.addAgency();
  for (const each of [agency, other]) {
    expect(
      await importFile(each, 'talent', sheetOf(peopleRows(4)), {
        inviteLater: true,
      }),
    ).toMatchObject({ added: 4, invited: 0, invitations: [] });
  }
  const [first, second] = await peopleOf(agency);
  await agency.call(api.inviteTalent, byId(first));
  await agency.call(api.deactivateTalent, byId(second));
  expect(await agency.call(api.countWaitingInvitations)).toEqual({
    waiting: 2,
  });

  const sent = await Promise.all(
    [1, 2].map(() => agency.call(api.sendWaitingInvitations)),
  );
  const invitations = sent.flatMap(each => each.invitations);
  expect(invitations).toHaveLength(2);
  expect((await accept(server, invitations[0])).agency?.id).toBe(agency.id);
  expect(await other.call(api.countWaitingInvitations)).toEqual({ waiting: 4 });
});

it('updates only when asked, by payroll reference or email, and clears nothing', async ({
  server,
  agency,
}) => {
  const { invitations } = await run(agency, CREW);
  const [lotte, sukarno] = await peopleOf(agency);
  const changes = [
    'Payroll no,Email,Mobile,Weekly limit,Roles',
    '0107,berg@example.test,,30,"floor; bar"',
    '108,sukarno@example.test,07700 900200,,"Chef ""de"" partie"',
  ];
  expect((await run(agency, changes)).entries).toMatchObject([
    {
      outcome: 'differs',
      before: { email: lotte.email, weeklyHoursLimit: '20.00' },
    },
    { outcome: 'differs', before: { phone: sukarno.phone } },
  ]);
  expect(await peopleOf(agency)).toEqual([lotte, sukarno]);

  await run(agency, changes, { update: true });
  const updatedAt = expect.any(String);
  expect(await peopleOf(agency)).toEqual([
    {
      ...lotte,
      updatedAt,
      email: 'berg@example.test',
      weeklyHoursLimit: '30.00',
    },
    {
      ...sukarno,
      updatedAt,
      phone: '07700 900200',
      roles: ['Chef "de" partie'],
    },
  ]);
  const trail = await agency.call(api.listAudit, {
    query: { talentId: lotte.id },
  });
  expect(trail.items.map(({ action }) => action).sort()).toEqual([
    'talent.edited',
    'talent.email_changed',
  ]);
  await expect(accept(server, invitations[0])).rejects.toMatchObject({
    cause: 'bad_code',
  });
  expect(await run(agency, changes, { update: true })).toMatchObject({
    updated: 0,
    unchanged: 2,
  });
});

it("refuses a payroll reference that is somebody else's", async ({
  agency,
}) => {
  await run(agency, CREW);
  for (const update of [false, true]) {
    const report = await run(
      agency,
      [
        'Payroll no,Name,Email',
        '0107,Ben van den Berg,ben@example.test',
        '0108,Lotte,lotte@example.test',
      ],
      { update },
    );
    expect(faultsOf(report)).toEqual([
      '2 payroll_ref_of_other',
      '3 payroll_ref_of_other',
    ]);
  }
});

it('stores nothing if the records have changed since its dry run', async ({
  agency,
  talent,
}) => {
  const file = ['Email,Phone', `${talent.login.email},07700 900200`];
  const { digest: seen } = await run(agency, file, {
    update: true,
    dryRun: true,
  });
  await talent.call(endpoints.editProfile, { body: { phone: '07700 900300' } });
  const stale = await run(agency, file, { update: true, seen });
  expect(stale).toMatchObject({ imported: false, faultCount: 0 });
  expect(await peopleOf(agency)).toMatchObject([{ phone: '07700 900300' }]);
  expect(
    (await run(agency, file, { update: true, seen: stale.digest })).imported,
  ).toBe(true);
});

it('takes a leaver on again, as the same person, only when asked', async ({
  agency,
  talent,
}) => {
  await agency.call(api.deactivateTalent, byId(talent));
  const file = [
    'Name,Email,Status',
    `Maya Okafor,${talent.login.email},`,
    'Ben Cole,ben@example.test,Left',
  ];
  const { warnings } = await run(agency, file, { update: true });
  expect(warnings.map(({ code }) => code)).toEqual([
    'left_out_by_status',
    'deactivated',
  ]);
  expect(await peopleOf(agency)).toMatchObject([{ status: 'deactivated' }]);

  expect((await run(agency, file, { rehire: true })).invitations).toHaveLength(
    1,
  );
  expect(await peopleOf(agency)).toMatchObject([
    { id: talent.id, status: 'invited' },
  ]);
});

it('takes several leavers on again, each with their own code and audit entry', async ({
  server,
  agency,
}) => {
  const file = sheetOf(peopleRows(4));
  const first = await importFile(agency, 'talent', file);
  const [stayer, ...leavers] = await peopleOf(agency);
  for (const leaver of leavers) {
    await agency.call(api.deactivateTalent, byId(leaver));
  }

  const { invitations } = await importFile(agency, 'talent', file, {
    rehire: true,
  });
  expect(invitations.map(({ email }) => email)).toEqual(
    leavers.map(({ email }) => email),
  );
  const { items } = await agency.call(api.listAudit, {
    query: { action: 'talent.invited' },
  });
  expect(items.map(({ talentId }) => talentId).sort()).toEqual(
    leavers.map(({ id }) => id).sort(),
  );
  expect(items[0].changes).toEqual({
    status: { from: 'deactivated', to: 'invited' },
  });
  const kept = first.invitations.find(({ email }) => email === stayer.email);
  for (const invitation of [kept, ...invitations]) {
    await accept(server, invitation);
  }
  expect(await peopleOf(agency)).toMatchObject(
    Array(4).fill({ status: 'active' }),
  );
});

it('leaves out someone who was erased, until they are added by hand', async ({
  server,
  agency,
}) => {
  await run(agency, CREW);
  const [lotte] = await peopleOf(agency);
  await agency.call(api.eraseTalent, byId(lotte));

  const header = 'Staff #,Name,Email';
  for (const file of [
    CREW,
    ['Name,Email', 'Lotte Smit,LOTTE@example.test'],
    [header, '107,"Van den Berg, Lotte",older@example.test'],
    ['Staff #,Postcode', '0107,LS1 1AA'],
  ]) {
    expect(
      await run(agency, file, { update: true, rehire: true }),
    ).toMatchObject({
      imported: true,
      added: 0,
      invited: 0,
      leftOut: 1,
      warnings: [{ code: 'erased_left_out', rows: [2] }],
    });
  }
  expect(await run(await server.addAgency(), CREW)).toMatchObject({ added: 2 });

  const successor = [header, '0107,Lotte Meyer,meyer@example.test'];
  expect(await run(agency, successor)).toMatchObject({ added: 1 });
  expect(await run(agency, CREW, { update: true })).toMatchObject({
    updated: 0,
    leftOut: 1,
  });

  const { firstName, lastName, email } = lotte;
  await agency.call(api.addTalent, { body: { firstName, lastName, email } });
  expect(
    await run(agency, ['Email,Postcode', `${email},LS1 1AA`], { update: true }),
  ).toMatchObject({ updated: 1, leftOut: 0 });
});

it.for([
  ['0107,Lotte Meyer,meyer@example.test', '0107,Lotte van den Berg,'],
  ['0107,Lotte Meyer,meyer@example.test', '0107,Lotte van den Berg,o@old.test'],
  [',Sam Meyer,lotte@example.test', ',Lotte van den Berg,lotte@example.test'],
])(
  "never writes an erased person's row over their successor, %s",
  async ([successor, erased], { agency }) => {
    await run(agency, CREW);
    await agency.call(api.eraseTalent, byId((await peopleOf(agency))[0]));
    const [payrollRef, firstName, lastName, email] = successor.split(/[, ]/);
    await agency.call(api.addTalent, {
      body: { payrollRef, firstName, lastName, email },
    });
    const update = row =>
      run(agency, ['Staff #,Name,Email,Postcode', `${row},LS1 1AA`], {
        update: true,
      });

    expect(await update(erased)).toMatchObject({ updated: 0, leftOut: 1 });
    expect(await update(successor)).toMatchObject({ updated: 1, leftOut: 0 });
  },
);

it("offers an expiry column as a qualification, and reads the agency's own at once", async ({
  agency,
}) => {
  const file = (heading, expiry) => [
    `Name,Email,${heading}`,
    `Ada,ada@example.test,${expiry}`,
    'Ben,ben@example.test,',
  ];
  const checks = async () =>
    (await agency.call(api.listQualificationChecks)).items;
  const first = file('SIA licence expiry date', '31 Mar 2129');
  expect((await run(agency, first)).columns[2]).toMatchObject({
    field: null,
    qualification: 'SIA licence',
  });
  expect(await checks()).toEqual([]);

  expect(
    await run(agency, first, {
      update: true,
      columns: { '#3': 'qualification' },
    }),
  ).toMatchObject({
    updated: 1,
    newQualifications: ['SIA licence'],
  });
  expect(await checks()).toMatchObject([{ expiresOn: '2129-03-31' }]);
  await run(agency, file('SIA Licence', '31/03/2132'), { update: true });
  expect(await checks()).toMatchObject([{ expiresOn: '2132-03-31' }]);
});

it('leaves no entries waiting to join the search index', async ({
  server,
  agency,
}) => {
  await importFile(agency, 'talent', sheetOf(peopleRows(300)));
  const { rows } = await server.context.db.execute(
    "select gin_clean_pending_list('talent_by_search')::int as pages, current_setting('gin_pending_list_limit') as usual",
  );
  expect(rows).toEqual([{ pages: 0, usual: '128kB' }]);
});
