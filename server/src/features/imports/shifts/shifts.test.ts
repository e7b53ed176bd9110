import {
  agencyEndpoints as api,
  clockOf,
  dayOf,
  endpoints,
} from '@callmark/contract';
import { describe, expect } from 'vitest';
import { inMinutes } from '../../../../test/actors';
import { it } from '../../../../test/fixtures';
import { byId } from '../../../../test/paperwork';
import {
  importFile,
  sheetOf,
  shiftRows,
  workbookOf,
} from '../../../../test/sheets';

const ZONE = 'Europe/London';
const CONSTANTS = {
  role: 'Bar',
  venueName: 'The Dock',
  mapLink: '53.4052, -2.9967',
  payRate: '13',
};

/** Whatever the lines have no column for is the same in every row. */
const run = (agency, lines, options?) =>
  importFile(agency, 'shifts', lines.join('\n'), {
    constants: CONSTANTS,
    ...options,
  });
const itemsOf = async (caller, list) => (await caller.call(list)).items;
const shiftsOf = agency => itemsOf(agency, api.listShifts);
const faultsOf = ({ faults }) =>
  faults.map(({ row, code }) => `${row} ${code}`);
const warningsOf = ({ warnings }) =>
  warnings.map(({ rows, code }) => `${rows} ${code}`);
const timesOf = ({ callTime, endTime }) =>
  [callTime, endTime]
    .map(at => `${dayOf(at, ZONE).slice(5)} ${clockOf(at, ZONE)}`)
    .join(' to ');
const UPDATE = { update: true };

it('warns once of a new venue whose position is too rough to check in at', async ({
  agency,
}) => {
  const report = await run(
    agency,
    [
      'Date,Start,Finish,Venue,Map link',
      '14/06/2127,18:00,23:00,Town Hall,"51.5, -0.1"',
      '15/06/2127,18:00,23:00,Town Hall,"51.5, -0.1"',
      '16/06/2127,18:00,23:00,The Eye,"51.5033, -0.1196"',
    ],
    { constants: { role: 'Bar', payRate: '13' } },
  );
  expect(warningsOf(report)).toEqual(['2,3 rough_position']);
});

it('reads a rota with merged cells, headings between days and a venue placed once', async ({
  agency,
}) => {
  const file = await workbookOf({
    rows: [
      ['Summer rota'],
      [
        'Project',
        'Client',
        'Day',
        'Date',
        'Site',
        'Postcode',
        'Coordinates',
        'Position',
        'Staff',
        'Hours',
        'Hourly rate (£)',
        'Day rate',
      ],
      ['Opening weekend'],
      [
        'Regatta',
        'Mersey Sail',
        'Sat',
        new Date('2127-06-14'),
        'Pier Head',
        null,
        null,
        'Steward',
        6,
        '8am - 4.30pm',
        12.6,
      ],
      [
        null,
        null,
        'Sat',
        '"',
        'pier head ',
        'L3 1BY',
        '53.4052, -2.9967',
        'Night watch',
        null,
        '22:00–06:00',
        null,
        150,
      ],
      ['Total', null, null, null, null, null, null, null, 7],
    ],
    merges: [
      { startRow: 2, endRow: 2, startCol: 0, endCol: 11 },
      { startRow: 3, endRow: 4, startCol: 0, endCol: 0 },
    ],
  });
  expect(await importFile(agency, 'shifts', file)).toMatchObject({
    faults: [],
    added: 2,
    leftOut: 2,
  });

  const [[event], [venue], shifts] = await Promise.all(
    [api.listEvents, api.listVenues, api.listShifts].map(list =>
      itemsOf(agency, list),
    ),
  );
  expect(event).toMatchObject({ name: 'Regatta', client: 'Mersey Sail' });
  expect(venue).toMatchObject({ address: 'L3 1BY', lat: 53.4052 });
  const shared = { title: 'Regatta', eventId: event.id, venueId: venue.id };
  expect(shifts).toMatchObject([
    { ...shared, role: 'Steward', spots: 6, payRate: '12.60', payUnit: 'hour' },
    {
      ...shared,
      role: 'Night watch',
      spots: 1,
      payRate: '150.00',
      payUnit: 'shift',
    },
  ]);
  expect(shifts.map(timesOf)).toEqual([
    '06-14 08:00 to 06-14 16:30',
    '06-14 22:00 to 06-15 06:00',
  ]);
  expect(await importFile(agency, 'shifts', file, UPDATE)).toMatchObject({
    unchanged: 2,
    newEvents: [],
    newVenues: [],
  });
});

it('fills down what merged cells leave empty in a copy, only when asked', async ({
  agency,
}) => {
  const file = [
    'Event,Date,Times,Spots',
    'Regatta,2127-06-14,09:00-17:00,4',
    ',,18:00-23:00,',
    'Total,,,5',
  ];
  expect(faultsOf(await run(agency, file))).toEqual([
    '3 empty_or_merged',
    '3 empty_or_merged',
  ]);
  expect(await run(agency, file, { fillDown: true })).toMatchObject({
    added: 2,
    newEvents: ['Regatta'],
  });
  expect(await shiftsOf(agency)).toMatchObject([
    { spots: 4 },
    { spots: 1, title: 'Regatta' },
  ]);
});

describe('dates and times', () => {
  it.for([
    [
      ['03/07/2127,18:00,00:00', '14/06/2127,9,17'],
      ['07-03 18:00 to 07-04 00:00', '06-14 09:00 to 06-14 17:00'],
    ],
    [
      ['03/07/2127,noon,1:00 AM', '6/14/2127,930,1730'],
      ['03-07 12:00 to 03-08 01:00', '06-14 09:30 to 06-14 17:30'],
    ],
    [
      ['2127-06-14,12:00,2:00', '2127-06-15,18:00,2:00'],
      ['06-14 12:00 to 06-15 02:00', '06-15 18:00 to 06-16 02:00'],
    ],
  ])('are read from %j', async ([rows, times], { agency }) => {
    const { entries } = await run(agency, ['Date,Start,Finish', ...rows]);
    expect(entries.map(({ values }) => timesOf(values))).toEqual(times);
  });

  it.for([
    [['03/07/2127,18:00,23:00', '04/07/2127,18:00,23:00'], '2 ambiguous_date'],
    [
      [
        '14/06/2127,18:00,23:00',
        '6/15/2127,18:00,23:00',
        '04/07/2127,18:00,23:00',
      ],
      '4 ambiguous_date',
    ],
    [['2127-06-14,9:00,5:30'], '2 morning_or_evening'],
    [['2127-06-14,6,11'], '2 morning_or_evening'],
    [['2127-06-14,6:30,11pm'], '2 morning_or_evening'],
    [['2127-06-14,18:00,18:00'], '2 end_before_start'],
    [[',18:00,23:00'], '2 required'],
    [['2027-03-27,22:00,01:30'], '2 skipped_time'],
  ])('are not guessed at in %j', async ([rows, fault], { agency }) => {
    expect(faultsOf(await run(agency, ['Date,Start,Finish', ...rows]))).toEqual(
      [fault],
    );
    expect(await shiftsOf(agency)).toEqual([]);
  });
});

it.for([
  ['Name,Role,Mon,Tue', 'Ada,Bar,9-5,off'],
  [',14 Jun,,15 Jun,', 'Name,Start,Finish,Start,Finish', 'Ada,09:00,17:00,,'],
])('says that %j is a grid', async (lines, { agency }) => {
  expect(faultsOf(await run(agency, lines))).toEqual(['null grid']);
});

describe('a venue', () => {
  const rota = (...venues) => [
    'Date,Times,Venue,Address,Map link',
    ...venues.map((venue, index) => `2127-06-1${index},18:00-23:00,${venue}`),
  ];

  it('with no position is one fault, until it is saved', async ({ agency }) => {
    const file = rota(
      'Café Royal,,https://maps.app.goo.gl/abc',
      'cafe royal,,',
      'Café Royal,,',
    );
    const report = await run(agency, file);
    expect(report.faults).toMatchObject([
      { message: expect.stringContaining('short link') },
    ]);
    expect(report.unplacedVenues).toEqual([
      { name: 'Café Royal', address: '', rows: 3 },
    ]);

    const body = {
      name: 'Café Royal',
      address: '68 Regent St',
      lat: 51.51,
      lng: -0.136,
      checkInRadiusM: 80,
    };
    const { id } = await agency.call(api.createVenue, { body });
    await run(agency, file);
    expect(await shiftsOf(agency)).toMatchObject(
      Array(3).fill({ venueId: id, venueLat: 51.51, checkInRadiusM: 80 }),
    );

    const renamed = await run(agency, rota('The Royal,,'), {
      venues: { 'the royal': body.name },
    });
    expect(renamed).toMatchObject({ faultCount: 0, unchanged: 1 });

    const elsewhere = await run(
      agency,
      rota('Café Royal,19 West Register St,55.9537 -3.1906'),
    );
    expect(warningsOf(elsewhere)).toEqual([
      '2 saved_venue_differs',
      '2 looks_moved',
    ]);
    expect(elsewhere.entries[0].values.venueLat).toBe('55.9537');
  });

  it('that stands for several places keeps each on its own shifts', async ({
    agency,
  }) => {
    const branches = [
      'Costco,Leeds,53.78 -1.54',
      'Costco,York,53.96 -1.08',
      'Costco,York,',
    ];
    expect(faultsOf(await run(agency, rota(...branches, 'Costco,,')))).toEqual([
      '5 ambiguous_venue',
    ]);
    expect((await run(agency, rota(...branches))).newVenues).toEqual([]);
    expect((await shiftsOf(agency)).map(({ venueLat }) => venueLat)).toEqual([
      53.78, 53.96, 53.96,
    ]);
  });
});

describe('a second import', () => {
  const add = (agency, rows) => importFile(agency, 'shifts', sheetOf(rows));

  it('brings back no shift that was since moved or cancelled', async ({
    agency,
  }) => {
    const rows = shiftRows(2);
    await add(agency, rows);
    const [moved, cancelled] = await shiftsOf(agency);
    await agency.call(api.editShift, {
      ...byId(moved),
      body: { callTime: inMinutes(90) },
    });
    await agency.call(api.cancelShift, byId(cancelled));
    expect(await add(agency, rows)).toMatchObject({
      added: 0,
      differs: 1,
      unchanged: 1,
    });
  });

  it("knows shifts published through the API, even twins, but not another agency's", async ({
    server,
    agency,
  }) => {
    const rows = shiftRows(2);
    await add(await server.addAgency(), rows);
    await agency.addShift(rows[0]);
    await agency.addShift({ ...rows[0], spots: 9 });
    expect(
      await add(agency, [{ ...rows[0], spots: 9 }, ...rows]),
    ).toMatchObject({ imported: true, added: 1, unchanged: 2 });
  });

  it('adds nothing when it runs at the same time', async ({ agency }) => {
    const rows = shiftRows(20);
    await Promise.all([add(agency, rows), add(agency, rows)]);
    expect(await shiftsOf(agency)).toHaveLength(20);
  });

  it("points out a new shift that looks like a moved one, but not next week's", async ({
    agency,
  }) => {
    await run(agency, ['Date,Start,Finish', '2127-06-14,18:00,23:00']);
    expect(
      warningsOf(
        await run(agency, ['Date,Start,Finish', '2127-06-21,18:00,23:00']),
      ),
    ).toEqual([]);
    const { warnings } = await run(
      agency,
      ['Date,Start,Finish', '2127-06-14,19:00,23:00'],
      UPDATE,
    );
    expect(warnings).toMatchObject([
      {
        code: 'looks_moved',
        message: expect.stringMatching(/14.Jun.2127, 18:00/),
      },
    ]);
  });

  it("takes only the agency's own forms", async ({ server, agency }) => {
    const { id } = await agency.call(api.createForm, {
      body: {
        name: 'Report',
        fields: [{ key: 'sold', label: 'Sold', type: 'number' }],
      },
    });
    const rows = shiftRows(1, { formIds: id });
    expect(faultsOf(await add(await server.addAgency(), rows))).toEqual([
      '2 unknown_forms',
    ]);
    await add(agency, rows);
    expect(await shiftsOf(agency)).toMatchObject([{ formIds: [id] }]);
  });
});

describe('an update', () => {
  const booked = (agency, { login: { email } }) =>
    run(agency, [
      'Ref,Event,Client,Date,Start,Finish,Break,Spots,Rate,Email',
      `A,Regatta,Mersey Sail,2127-06-14,09:00,12:00,15,4,80 per shift,${email}`,
      `B,Regatta,,2127-06-14,20:00,02:00,30,4,13,${email}`,
    ]);
  const update = (agency, lines, options?) =>
    run(agency, lines, { ...UPDATE, constants: {}, ...options });

  it('changes only what its cells give, and tells the crew', async ({
    agency,
    talent,
  }) => {
    await booked(agency, talent);
    const before = await shiftsOf(agency);
    const file = [
      'Ref,Client,Date,Start,Break,Rate',
      'a,Wirral Sail,,10:00,,80',
      'B,,2127-06-16,,,',
    ];
    expect(await update(agency, file, { dryRun: true })).toMatchObject({
      updated: 2,
      told: 1,
    });
    expect(await shiftsOf(agency)).toEqual(before);

    await update(agency, file);
    const after = await shiftsOf(agency);
    expect(after.map(timesOf)).toEqual([
      '06-14 10:00 to 06-14 12:00',
      '06-16 20:00 to 06-17 02:00',
    ]);
    expect(after[0]).toMatchObject({
      id: before[0].id,
      breakMin: 15,
      spots: 4,
      payUnit: 'shift',
      title: 'Regatta',
      termsVersion: 2,
    });
    expect(await itemsOf(agency, api.listEvents)).toMatchObject([
      { client: 'Wirral Sail' },
    ]);
    const news = await itemsOf(talent, endpoints.listNotifications);
    expect(news.filter(({ kind }) => kind === 'shift_changed')).toHaveLength(2);
  });

  it('is refused as an edit would be, in the row at fault, unless the other shift moves too', async ({
    agency,
    talent,
  }) => {
    await booked(agency, talent);
    const before = await shiftsOf(agency);
    const { faults } = await update(agency, [
      'Ref,Times,Spots',
      'B,,9',
      'A,19:00-22:00,',
    ]);
    expect(faults).toMatchObject([
      { row: 3, message: expect.stringMatching(/Maya Okafor.*overlaps/) },
    ]);
    expect(await shiftsOf(agency)).toEqual(before);
    expect(
      await update(agency, ['Ref,Times', 'A,20:00-02:00', 'B,09:00-12:00']),
    ).toMatchObject({ imported: true, updated: 2 });
  });

  it('gives each of many shifts that look the same to the row that describes it', async ({
    agency,
  }) => {
    const [shift] = shiftRows(1);
    const shifts = Array.from({ length: 60 }, (_, index) => ({
      ...shift,
      brief: `Gate ${index}`,
    }));
    await agency.call(api.publishShifts, { body: { shifts } });
    const file = sheetOf(shifts.with(0, { ...shift, brief: 'Car park' }));
    const { entries, ...report } = await importFile(
      agency,
      'shifts',
      file,
      UPDATE,
    );
    expect(report).toMatchObject({ added: 0, updated: 1, unchanged: 59 });
    expect(entries[0].before).toEqual({ brief: 'Gate 0' });
  });

  it('never guesses which shift a shared reference means', async ({
    agency,
  }) => {
    const file = (...days) => [
      'Ref,Date,Times',
      ...days.map(day => `A,2127-06-${day},18:00-23:00`),
    ];
    expect(faultsOf(await run(agency, file(14, 21)))).toEqual([
      '3 same_reference',
    ]);
    await run(agency, file(14));
    const [{ id }] = await shiftsOf(agency);
    await agency.call(api.copyShifts, { body: { ids: [id], daysLater: 7 } });
    expect(faultsOf(await run(agency, file(15), UPDATE))).toEqual([
      '2 ambiguous_reference',
    ]);
    expect(await run(agency, file(14, 22), UPDATE)).toMatchObject({
      imported: true,
      unchanged: 1,
      updated: 1,
    });
  });
});

describe('a row for each person', () => {
  const rota = (...people) => [
    'Date,Times,Staff',
    ...people.map(who => `2127-06-14,18:00-23:00,"${who}"`),
  ];
  const hire = agency =>
    importFile(
      agency,
      'talent',
      'Name,Email,Payroll no,Weekly limit\nAda Obi,ada@example.test,,\nBen Cole,ben@example.test,,\nCy Dunn,cy@example.test,007,\nDi Eze,di@example.test,,4',
    );

  it('makes one shift, with a spot for each row, and books them', async ({
    agency,
  }) => {
    await hire(agency);
    const file = rota('Ada@example.test', 'Cole, Ben', 'TBC');
    expect(await run(agency, file)).toMatchObject({
      rows: 3,
      added: 1,
      booked: 2,
      told: 2,
    });
    expect(await shiftsOf(agency)).toMatchObject([{ spots: 3, filled: 2 }]);
    expect(await run(agency, file)).toMatchObject({ unchanged: 1, booked: 0 });

    const longer = [...file, ...rota('Cy Dunn').slice(1)];
    expect(await run(agency, longer)).toMatchObject({ differs: 1, booked: 0 });
    await run(agency, longer, UPDATE);
    expect(await shiftsOf(agency)).toMatchObject([{ spots: 4, filled: 3 }]);
  });

  it('imports nothing if anyone is unknown or fails a check', async ({
    agency,
  }) => {
    await hire(agency);
    const report = await run(agency, [
      ...rota('Ada Obi', 'zed@example.test', 'Di Eze', 'ada@example.test'),
      '2127-06-14,22:00-23:30,Ada Obi',
    ]);
    expect(faultsOf(report)).toEqual([
      '3 unknown_person',
      '4 cannot_book',
      '5 person_twice',
      '6 cannot_book',
    ]);
    expect(report.faults[1].message).toContain('weekly limit');
    expect([
      await shiftsOf(agency),
      await itemsOf(agency, api.listVenues),
    ]).toEqual([[], []]);
  });

  it.for(['CY@example.test', 'Dunn, Cy', '7'])(
    'leaves open the spot of an erased person, named as %s',
    async (cy, { agency }) => {
      await hire(agency);
      const query = { search: 'dunn' };
      const [person] = (await agency.call(api.listTalent, { query })).items;
      await agency.call(api.eraseTalent, byId(person));

      const report = await run(agency, rota('Ada Obi', cy), {
        columns: { Staff: 'person' },
      });
      expect(warningsOf(report)).toEqual(['3 erased_not_booked']);
      expect(await shiftsOf(agency)).toMatchObject([{ spots: 2, filled: 1 }]);
    },
  );

  it('neither puts back someone who came off the shift, nor takes anyone off', async ({
    agency,
  }) => {
    await hire(agency);
    await run(agency, rota('Ada Obi', 'Ben Cole'));
    const [ada] = (
      await agency.call(api.listTalent, { query: { search: 'ada' } })
    ).items;
    const booking = (await itemsOf(agency, api.listApplications)).find(
      ({ talentId }) => talentId === ada.id,
    );
    await agency.call(api.cancelBooking, byId(booking));
    expect(warningsOf(await run(agency, rota('Ada Obi'), UPDATE))).toEqual([
      '2 still_booked',
      '2 not_booked_again',
    ]);
    expect(await shiftsOf(agency)).toMatchObject([{ spots: 2, filled: 1 }]);
  });
});
