import {
  addDays,
  agencyEndpoints as api,
  dayOf,
  endpoints,
  mondayOf,
  type Shift,
} from '@callmark/contract';
import { useT as pickerTexts } from '../../../console/src/components/crew/locale';
import { useT as crewTexts } from '../../../console/src/features/schedule/crew/locale';
import { useT as eventTexts } from '../../../console/src/features/schedule/event/locale';
import { useT as fieldTexts } from '../../../console/src/features/schedule/fields/locale';
import { useT as publishTexts } from '../../../console/src/features/schedule/publish/locale';
import { useT as shiftTexts } from '../../../console/src/features/schedule/shift/locale';
import { spanOn } from '../../../console/src/lib/typed-time';
import type { TestAgency } from '../../../server/test/actors';
import {
  addVenue,
  publishMany,
  sendMessage,
} from '../../../server/test/events';
import {
  addQualification,
  bookDirectly,
  invite,
  offer,
  recordCheck,
} from '../../../server/test/staffing';
import { setRules } from '../../../server/test/timesheets';
import type { Tour } from '../support/catalogue';
import {
  close,
  dialog,
  escape,
  fromMenu,
  inTurn,
  press,
  visit,
} from '../support/steps';

const ZONE = 'Europe/London';
const MONDAY = addDays(mondayOf(dayOf(Date.now(), ZONE)), 7);
const INVITED = [
  'Amara Eze',
  'Ben Carter',
  'Chloe Martin',
  'Dev Patel',
  'Elena Rossi',
  'Femi Ade',
  'Grace Liu',
];
const SIGNED_IN = ['Maya Okafor', 'Noah Reid', 'Olu Bello', 'Priya Shah'];

function on(weekday: number, from: string, to: string) {
  const { start, end } = spanOn(addDays(MONDAY, weekday), from, to, ZONE);
  return { callTime: start!, endTime: end! };
}

/** Next week: some single shifts, and a festival whose first bar shift has people in every state. */
async function arrange(agency: TestAgency, named: (name: string) => string) {
  const person = (name: string, index: number) => ({
    firstName: name.split(' ')[0],
    lastName: named(name.split(' ')[1]),
    phone: `07700 900${100 + name.length * 9 + index}`,
    weeklyHoursLimit: index === 4 ? '8' : null,
  });
  const [amara, ben, chloe, dev, elena, femi] = await Promise.all(
    INVITED.map((name, at) => invite(agency, person(name, at))),
  );
  const [maya, noah, olu, priya] = await Promise.all(
    SIGNED_IN.map((name, at) => agency.addTalent(person(name, at))),
  );
  const licence = await addQualification(agency, {
    name: named('Personal licence'),
  });
  await Promise.all(
    [amara, ben, dev, elena, femi, maya, noah, olu].map(each =>
      recordCheck(agency, each, licence),
    ),
  );
  await setRules(agency, { cancellation: { withinHours: 336, hours: 4 } });
  const form = await agency.call(api.createForm, {
    body: {
      name: named('Bar report'),
      fields: [
        { key: 'kegs', label: 'Kegs used', type: 'number' },
        { key: 'notes', label: 'Anything to hand over?', type: 'text' },
        { key: 'bar', label: 'The bar', type: 'photo' },
      ],
    },
  });
  const name = named('Harbour Festival');
  const venue = await addVenue(agency, { name: named('Royal Docks') });
  const festival = await publishMany(
    agency,
    [4, 5, 6]
      .flatMap(day => [
        {
          role: named('Bartender'),
          spots: 6,
          qualificationIds: [licence.id],
          formIds: [form.id],
          ...on(day, '16:00', '01:00'),
        },
        {
          role: 'Host',
          spots: 1,
          payRate: '95.00',
          payUnit: 'shift',
          ...on(day, '10:00', '15:00'),
        },
        {
          role: 'Steward',
          spots: 12,
          autoBook: true,
          ...on(day, '12:00', '20:00'),
        },
      ])
      .map(shift => ({
        ...shift,
        title: name,
        venueId: venue.id,
        brief: 'Wear plain black. Sign in at the crew gate on Dock Road.',
        contactName: 'Sam Reid',
        contactPhone: '07700 900001',
        whatsappLink: 'https://chat.whatsapp.com/HarbourFestivalCrew001',
      })),
    { event: { name, client: named('Open Air Live'), reference: 'PO 20418' } },
  );
  const [bar, host] = festival;
  const [dinner] = await publishMany(agency, [
    { title: named('Awards dinner'), spots: 2, ...on(0, '17:00', '23:00') },
    {
      title: named('Awards dinner'),
      role: 'Porter',
      ...on(1, '08:00', '12:00'),
    },
    { title: 'Book launch', ...on(2, '18:00', '22:00') },
  ]);

  await Promise.all(
    [amara, dev].map(each => bookDirectly(agency, each, dinner)),
  );
  await bookDirectly(agency, amara, host);
  await bookDirectly(agency, amara, bar);
  await agency.call(api.editShift, { params: bar, body: { breakMin: 30 } });
  await bookDirectly(agency, chloe, bar, {
    override: { reason: 'Seen on paper' },
  });
  await maya.call(endpoints.releaseBooking, {
    params: await bookDirectly(agency, maya, bar),
    body: { reason: 'My exam has been moved', requestOnly: true },
  });
  await olu.call(endpoints.createSlot, {
    body: { weekday: 1, start: '09:00', end: '17:00' },
  });
  await Promise.all([noah, olu, priya].map(each => each.apply(bar)));
  await offer(agency, bar, ben);
  await sendMessage(agency, {
    eventId: bar.eventId,
    body: 'The crew gate has moved to Dock Road. Allow 15 minutes.',
  });
  await maya.call(endpoints.submitForm, {
    body: {
      formId: form.id,
      shiftId: bar.id,
      answers: {
        kegs: 7,
        notes: 'The second fridge is warm, and we are nearly out of limes.',
        bar: (await maya.upload()).key,
      },
    },
  });
  return bar;
}

let shift: Shift;

const openTab =
  (index: number) =>
  ({ page }) =>
    page.getByRole('tab').nth(index).click();

export default {
  scenes: {
    'empty-week': ({ page }) => page.goto('schedule'),
    async week({ page, agency, named }) {
      shift = await arrange(agency, named);
      await page.goto(`schedule?from=${MONDAY}`);
    },
    list: ({ page }) => page.goto('schedule?view=list'),
    async 'new-shift'({ page }) {
      await page.locator('a[href*="new-shift"]').click();
      await page.getByRole('dialog').waitFor();
    },
    'new-event': ({ page }) => page.goto('events/new'),
    async 'add-days'(stage) {
      await stage.page.goto(`events/${shift.eventId}/add`);
      await press(publishTexts, 'options')(stage);
    },
    async 'add-roles'({ page }) {
      await page.goto(`events/${shift.eventId}/add?adding=roles`);
      await page.locator('[type=submit]').click();
    },
    event: ({ page }) => page.goto(`events/${shift.eventId}`),
    crew: openTab(1),
    'take-off': press(crewTexts, 'takeOff'),
    applicants: inTurn(close, openTab(2)),
    decline: press(crewTexts, 'decline'),
    offers: inTurn(close, openTab(3)),
    'not-working': openTab(4),
    messages: openTab(5),
    message: press(crewTexts, 'messages.write'),
    answers: inTurn(close, openTab(6)),
    'book-eligible': press(crewTexts, 'plan.action'),
    copy: inTurn(close, press(eventTexts, 'copy')),
    cancel: fromMenu(eventTexts, 'cancel'),
    details: fromMenu(eventTexts, 'details'),
    async rename({ page }) {
      await page.goto(`events/${shift.eventId}/edit`);
      await page.getByRole('dialog').waitFor();
    },
    sheet: ({ page }) => page.goto(`events/${shift.eventId}/sheet`),
    'shift-sheet': ({ page }) => page.goto(`shifts/${shift.id}/sheet`),
    shift: ({ page }) => page.goto(`shifts/${shift.id}`),
    'shift-menu': press(shiftTexts, 'common.more'),
    'copy-shift': inTurn(press(shiftTexts, 'copy', 'menuitem'), dialog),
    'cancel-shift': fromMenu(shiftTexts, 'cancel'),
    async picker({ page, language }) {
      await page.goto(`shifts/${shift.id}/people`);
      await page
        .getByText(pickerTexts.in(language)('picker.everyone'), { exact: true })
        .click();
    },
    override: press(pickerTexts, 'override.action'),
    async clash({ page, language }) {
      await page.goto(`shifts/${shift.id}/edit`);
      await page
        .getByLabel(fieldTexts.in(language)('labels.from'))
        .fill('1400');
      await page.keyboard.press('Enter');
      await page.getByRole('alert').getByRole('checkbox').waitFor();
    },
    unsaved: escape,
    async 'left-out'({ page, language }) {
      page.once('dialog', leaving => leaving.accept());
      await page.goto(`events/${shift.eventId}`);
      await openTab(2)({ page });
      await page.locator('thead').getByRole('checkbox').check();
      const name = crewTexts.in(language)('book');
      await page.getByRole('button', { name, exact: true }).click();
      await dialog({ page });
    },
    'no-such-event': visit(`events/${crypto.randomUUID()}`),
  },
} satisfies Tour;
