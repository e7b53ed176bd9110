import { agencyEndpoints as api, clockOf, dayOf } from '@callmark/contract';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures';
import { importFile } from '../../../test/sheets';

// Whole files, as rota-keepers and other products lay them out.

const US = { timezone: 'America/New_York', currency: 'USD' };
const SPAIN = { timezone: 'Europe/Madrid', currency: 'EUR' };

const codesOf = findings => findings.map(({ code }) => code);

/** Imports the file, and then again to show that this changes nothing. */
async function importTwice(agency, kind, { lines, warnings = [] }, options?) {
  const file = lines.join('\r\n');
  const report = await importFile(agency, kind, file, options);
  expect(report.faults).toEqual([]);
  expect(codesOf(report.warnings)).toEqual(warnings);
  expect(
    await importFile(agency, kind, file, { ...options, update: true }),
  ).toMatchObject({ imported: true, added: 0, updated: 0 });
}

const LISTS = {
  'an American payroll export': {
    where: US,
    lines: [
      'Employee Name,File Number,Position Status,Personal Email,Work Email,Home Phone,Personal Mobile,Birth Date,Address Line 1,City,State,Zip',
      '"Smith Jr., John A.",000123,Active,a@example.test,,(212) 555-0100,(212) 555-0101,3/4/1990,12 Main St,Hoboken,NJ,7030',
      '"Garcia, Maria",000124,Active,,b@example.test,,,12/25/1988,,,,',
      '"Gone, Pete",000125,Terminated,c@example.test,,,,,,,,',
    ],
    warnings: ['left_out_by_status'],
    people: [
      {
        firstName: 'John A.',
        payrollRef: '000123',
        phone: '(212) 555-0101',
        dateOfBirth: '1990-03-04',
        addressLine: '12 Main St, Hoboken, NJ',
        postcode: '07030',
      },
      { lastName: 'Garcia', email: 'b@example.test' },
    ],
  },
  'a Spanish list with last names first and leaving dates': {
    where: SPAIN,
    lines: [
      'Apellidos y nombre;Tfno. móvil;E-mail;Domicilio;Población;Provincia;Fecha de baja',
      'Ruiz Peña Ana;612 345 678;a@example.test;C/ Mayor 3;Soria;Soria;',
      'de la Fuente Gil José Luis;;b@example.test;;;;31/12/2127',
      'Soto Gil, Eva;;c@example.test;;;;01/02/2022',
    ],
    warnings: ['left_out_by_status', 'name_divided'],
    people: [
      {
        firstName: 'Ana',
        lastName: 'Ruiz Peña',
        phone: '612 345 678',
        addressLine: 'C/ Mayor 3, Soria',
      },
      { firstName: 'José Luis', lastName: 'de la Fuente Gil' },
    ],
  },
  'a list with a surname to sort by, and a tick for who is active': {
    lines: [
      'Name,Surname,Email,Active?',
      'Tom Reed,Reed,a@example.test,TRUE',
      'Old Hand,Hand,b@example.test,FALSE',
    ],
    warnings: ['left_out_by_status'],
    people: [{ firstName: 'Tom', lastName: 'Reed' }],
  },
};

it.for(Object.entries(LISTS))('reads %s', async ([, list], { server }) => {
  const agency = await server.addAgency(list.where);
  await importTwice(agency, 'talent', list);
  const { items } = await agency.call(api.listTalent);
  expect(items.sort((a, b) => a.email.localeCompare(b.email))).toMatchObject(
    list.people,
  );
});

describe('a rota', () => {
  const CREW =
    'Name,Email\nTom Reed,tom@example.test\nAna Ruiz,ana@example.test';
  const constants = {
    role: 'Host',
    venueName: 'The Dock',
    mapLink: '53.4052, -2.9967',
    payRate: '13',
  };

  const ROTAS = {
    'a British office': {
      lines: [
        'Day,Date,Role,No. of staff,Start,Finish,Break,Hours,Pay rate,Charge rate',
        'Sat,14/06/2127,Bar,4,6pm,midnight,30 mins,5.5,£13.50,£22.00',
        'Sat,14/06/2127,Chef,x2,0900,17.50,1 hr,7.5,£18 p/h,£30',
        'Sun,15/06/2127,Porter,1,22.00,6.30,0:45,7.75,£120 per shift,',
        ',,TOTAL,7,,,,20.75,,',
      ],
      warnings: ['not_data'],
      shifts: [
        '06-14 09:00 to 06-14 17:50, less 60: Chef at 18.00/hour, 0 of 2',
        '06-14 18:00 to 06-15 00:00, less 30: Bar at 13.50/hour, 0 of 4',
        '06-15 22:00 to 06-16 06:30, less 45: Porter at 120.00/shift, 0 of 1',
      ],
    },
    'a pub': {
      lines: [
        'Date,Shift,Who',
        '14/06/2127,6-11pm,Tom Reed & Ana Ruiz',
        '15/06/2127,9-5pm,TBC',
        '16/06/2127,7-midnight,REED Tom',
        '17/06/2127,OFF,Tom Reed',
      ],
      warnings: ['day_off'],
      shifts: [
        '06-14 18:00 to 06-14 23:00, less 0: Host at 13.00/hour, 2 of 2',
        '06-15 09:00 to 06-15 17:00, less 0: Host at 13.00/hour, 0 of 1',
        '06-16 19:00 to 06-17 00:00, less 0: Host at 13.00/hour, 1 of 1',
      ],
    },
    'an American scheduler, with breaks in hours and an email missing': {
      where: US,
      lines: [
        'Position,First Name,Last Name,Email,Date,Start Time,End Time,Unpaid Break,Hourly Rate',
        'Server,Tom,Reed,tom@example.test,6/14/2127,5:00 pm,1:00 am,0.5,$22.00',
        'Server,OpenShift,,,6/14/2127,5:00 pm,1:00 am,0.5,$22.00',
        'Cook,Ana,Ruiz,,7/3/2127,12:00 pm,8:00 pm,1,$25.00',
      ],
      shifts: [
        '06-14 17:00 to 06-15 01:00, less 30: Server at 22.00/hour, 1 of 2',
        '07-03 12:00 to 07-03 20:00, less 60: Cook at 25.00/hour, 1 of 1',
      ],
    },
    'a scheduler with areas and meal breaks': {
      lines: [
        'Area,Team Member,Start Date,Start Time,End Date,End Time,Total Meal Break,Total Rest Break,Status,Cost,Email',
        'Bar,Tom Reed,2127-06-14,18:00,2127-06-15,02:00,00:30:00,00:10:00,Published,97.50,tom@example.test',
        'Bar,Unallocated,2127-06-14,18:00,2127-06-15,02:00,00:30:00,00:10:00,Open,0,',
      ],
      shifts: [
        '06-14 18:00 to 06-15 02:00, less 30: Bar at 13.00/hour, 1 of 2',
      ],
    },
    'a Spanish caterer, with a split shift': {
      where: SPAIN,
      lines: [
        'Fecha;Puesto;Nº personas;Entrada;Salida;Entrada 2;Salida 2;Descanso;€/hora',
        "sábado, 14 de junio de 2127;Camarero;8;18h;02:00;;;30';12,50 €",
        '15/06/2127;Montaje;2;10,30;14,00;18,00;22,00;;11',
      ],
      warnings: ['split_shift'],
      shifts: [
        '06-14 18:00 to 06-15 02:00, less 30: Camarero at 12.50/hour, 0 of 8',
        '06-15 10:30 to 06-15 14:00, less 0: Montaje at 11.00/hour, 0 of 2',
      ],
    },
    'a promoter whose rate has no unit': {
      lines: ['Date,Call,Wrap,Rate', '14/06/2127,09:00,17:00,150'],
      warnings: ['high_hourly_rate'],
      shifts: [
        '06-14 09:00 to 06-14 17:00, less 0: Host at 150.00/hour, 0 of 1',
      ],
    },
  };

  it.for(Object.entries(ROTAS))(
    'is read from %s',
    async ([, rota], { server }) => {
      const agency = await server.addAgency(rota.where);
      await importFile(agency, 'talent', CREW);
      await importTwice(agency, 'shifts', rota, { constants });
      const local = at =>
        `${dayOf(at, agency.timezone).slice(5)} ${clockOf(at, agency.timezone)}`;
      const { items } = await agency.call(api.listShifts);
      expect(
        items
          .map(
            shift =>
              `${local(shift.callTime)} to ${local(shift.endTime)}, less ${shift.breakMin}: ${shift.role} at ${shift.payRate}/${shift.payUnit}, ${shift.filled} of ${shift.spots}`,
          )
          .sort(),
      ).toEqual(rota.shifts);
    },
  );

  it.for([
    [['5:00,11:00,'], 'morning_or_evening'],
    [['7,midnight,'], 'morning_or_evening'],
    [['10:30,2am,', '18:00,23:00,'], 'morning_or_evening'],
    [['2pm,5:30,', '18:00,23:00,'], 'morning_or_evening'],
    [['9.00,17.50,'], 'decimal_hours'],
    [['09:00,17:00,2127-06-16'], 'run_of_days'],
  ])('is not guessed at in %j', async ([rows, code], { agency }) => {
    const file = [
      'Start,Finish,End date,Date',
      ...rows.map(row => `${row},2127-06-14`),
    ].join('\n');
    const { faults } = await importFile(agency, 'shifts', file, { constants });
    expect(faults).toMatchObject([{ row: 2, code }]);
  });

  it('tells events of one name apart by client and job number', async ({
    agency,
  }) => {
    const jobs = [',', 'Gil,', 'Gil,J1', 'Gil,J2', 'Soto,', ',J2'];
    const lines = [
      'Event,Date,Times,Client,Job no.',
      ...jobs.map(
        (job, index) => `Wedding,2127-06-1${index},18:00-23:00,${job}`,
      ),
    ];
    await importTwice(agency, 'shifts', { lines }, { constants });
    const { items } = await agency.call(api.listEvents);
    expect(
      items.map(({ client, reference }) => `${client} ${reference}`).sort(),
    ).toEqual(['Gil J1', 'Gil J2', 'Soto null']);
  });
});
