import { agencyEndpoints as api } from '@callmark/contract';
import { useT } from '../../../console/src/features/import/locale';
import { importFile, workbookOf } from '../../../server/test/sheets';
import type { Tour } from '../support/catalogue';
import { chooseSheet } from '../support/sheets';

const crew = (named: (name: string) => string) => [
  'Staff no.,Name,Email address,Mobile,DOB,Positions,First aid expiry,Shirt size',
  `0107,${named('Amara Okoye')},amara@example.test,07700 900142,24/03/1998,"Bar, Floor",31/03/2129,M`,
  '0108,"Serrano Gil, Pablo",pablo@example.test,7700900187,05/11/2003,Bar,,L',
  '0109,Lotte van den Berg,lotte@example,07700 900203,31/04/1995,Host,12/08/2128,S',
  `0110,${named('Kofi Mensah')},kofi@example.test,ask Dana,,Steward,,XL`,
  '0111,Sukarno,sukarno@example.test,+44 7700 900251,14 Feb,Kitchen,,M',
];

const rota = (named: (name: string) => string, start: string) => [
  [
    'Ref',
    'Job',
    'Client',
    'Date',
    'Start',
    'Finish',
    'Position',
    'Qty',
    'Break',
    'Rate',
    'Location',
    'Notes',
  ],
  [
    'R-1',
    named('River Regatta'),
    'Mersey Sail',
    '14/06/2127',
    start,
    '4.30pm',
    'Steward',
    12,
    30,
    12.6,
    named('Pier Head'),
    'Invoice monthly',
  ],
  [
    'R-2',
    named('River Regatta'),
    'Mersey Sail',
    '14/06/2127',
    '12:00',
    '23:00',
    'Bar',
    8,
    45,
    13.2,
    named('Pier Head'),
  ],
  [
    'R-3',
    named('River Regatta'),
    'Mersey Sail',
    '14/06/2127',
    '22:00',
    '06:00',
    'Night watch',
    2,
    60,
    '150 per shift',
    named('Pier Head'),
  ],
  [
    'D-1',
    'Prize dinner',
    'Mersey Sail',
    '15/06/2127',
    '17:00',
    '00:30',
    'Waiter',
    14,
    30,
    13.5,
    'St George’s Hall',
  ],
];

const click = ({ page, language }, key, values?) =>
  page
    .getByRole('button', { name: useT.in(language)(key, values), exact: true })
    .click();

async function review({ page, language }, ...file) {
  await chooseSheet(page, ...file);
  await page
    .getByRole('button', { name: useT.in(language)('confirm'), exact: true })
    .waitFor();
}

export default {
  role: 'booker',
  scenes: {
    start: ({ page }) => page.goto('import/people'),
    faults: stage => review(stage, 'Summer crew.csv', crew(stage.named)),
    async ready(stage) {
      await click(stage, 'faults.leaveOutRow', { row: 4 });
      await click(stage, 'faults.leaveOutRow', { row: 5 });
      await click(stage, 'columns.accept', { name: 'First aid' });
    },
    async imported(stage) {
      await click(stage, 'confirm');
      await stage.page
        .getByRole('link', { name: useT.in(stage.language)('talent.see') })
        .waitFor();
    },
    async invite({ page }) {
      await page.locator('[data-tone=info] button').click();
    },
    async questions(stage) {
      await stage.page.goto('import/shifts');
      await review(stage, 'July.csv', [
        'Date,Start,Finish,Role,Venue',
        '03/07/2127,18:00,23:00,Bar,The Dock',
      ]);
    },
    async 'place-venue'(stage) {
      await click(stage, 'venues.place');
      await stage.page.getByRole('dialog').waitFor();
    },
    async shifts(stage) {
      const { page, agency, named } = stage;
      for (const name of [named('Pier Head'), 'St George’s Hall']) {
        await agency.call(api.createVenue, {
          body: { name, address: 'Liverpool L3 1BY', lat: 53.405, lng: -2.997 },
        });
      }
      await page.goto('import/shifts');
      const rows = rota(named, '8am');
      await review(
        stage,
        'Rota.xlsx',
        await workbookOf({ name: 'June', rows }, { name: 'July', rows }),
      );
    },
    async changes(stage) {
      const { page, agency, named } = stage;
      await importFile(
        agency,
        'shifts',
        await workbookOf({ rows: rota(named, '8am').slice(0, 4) }),
      );
      await click(stage, 'another');
      await review(
        stage,
        'Rota v2.xlsx',
        await workbookOf({ rows: rota(named, '9am') }),
      );
      await page.getByRole('checkbox').check();
    },
    async grid(stage) {
      await click(stage, 'another');
      await review(stage, 'Week 24.csv', [
        'Name,Mon,Tue,Wed',
        'Amara,9-5,9-5,off',
      ]);
    },
  },
} satisfies Tour;
