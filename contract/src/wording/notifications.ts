import { msIn } from '../rules/decimals';
import { changesBetween, type ShiftChange } from '../rules/shifts';
import {
  type InboxNotification,
  type NotificationDetails,
  notificationSchema,
} from '../schemas/notification';
import type { ShiftTerms } from '../schemas/shift';
import type { Wording } from './en';
import type { Format } from './format';
import { WORDING } from './languages';

type Values = Record<string, string>;

export interface NotificationText {
  title: string;
  body: string;
}

/** One pass, so that braces in a shift's title stay text. */
function fill(template: string, values: Values): string {
  return template.replace(
    /\{(\w+)\}/g,
    (_, name: string) => values[name] ?? '',
  );
}

/** Short enough that a shift's time, which follows at most three names, always fits. */
const BRIEF_LENGTHS = { name: 32, body: 150 };
const NAMES = ['shift', 'role', 'venue', 'about', 'description', 'label'];

function shorten(text: string, length: number): string {
  const characters = [...text];
  return characters.length > length
    ? `${characters
        .slice(0, length - 1)
        .join('')
        .trimEnd()}…`
    : text;
}

function when(shift: ShiftTerms, format: Format): string {
  return `${format.date(shift.callTime)}, ${format.times(shift.callTime, shift.endTime)}`;
}

function shiftValues(shift: ShiftTerms, format: Format): Values {
  return {
    shift: shift.title,
    role: shift.role,
    venue: shift.venueName,
    when: when(shift, format),
  };
}

function describeChanges(
  details: Extract<NotificationDetails, { kind: 'shift_changed' }>,
  format: Format,
): string {
  const { phrases } = WORDING[format.language];
  const value: Record<ShiftChange, (shift: ShiftTerms) => string> = {
    role: shift => shift.role,
    time: shift => when(shift, format),
    break: shift => String(shift.breakMin),
    venue: shift =>
      details.before.venueAddress === details.shift.venueAddress
        ? shift.venueName
        : `${shift.venueName}, ${shift.venueAddress}`,
    pin: shift => shift.venueName,
    rate: shift =>
      fill(phrases[shift.payUnit], {
        amount: format.money(shift.payRate, details.currency),
      }),
  };
  return changesBetween(details.before, details.shift)
    .sort((a, b) => Number(b === 'time') - Number(a === 'time'))
    .map(change =>
      fill(phrases[change], {
        from: value[change](details.before),
        to: value[change](details.shift),
      }),
    )
    .join(' ');
}

/** Hermes has no `Intl.ListFormat`. */
function listParts(
  { parts }: Extract<NotificationDetails, { kind: 'shift_updated' }>,
  { language }: Format,
): string {
  const { phrases } = WORDING[language];
  return parts
    .map(part => phrases[part])
    .join(', ')
    .replace(/, (?=[^,]*$)/, ` ${phrases.and} `);
}

function choose(
  details: NotificationDetails,
  format: Format,
): [keyof Wording['notifications'], Values] {
  switch (details.kind) {
    case 'booked':
      return [
        details.kept ? 'still_booked' : 'booked',
        shiftValues(details.shift, format),
      ];
    case 'declined':
    case 'offered':
    case 'waiting_list':
    case 'no_show':
      return [details.kind, shiftValues(details.shift, format)];
    case 'shift_changed':
      return [
        details.kind,
        {
          shift: details.shift.title,
          changes: describeChanges(details, format),
        },
      ];
    case 'shift_cancelled':
      return [
        details.moved ? 'booking_moved_away' : `${details.scope}_cancelled`,
        shiftValues(details.shift, format),
      ];
    case 'shift_updated':
      return [
        details.kind,
        {
          ...shiftValues(details.shift, format),
          parts: listParts(details, format),
        },
      ];
    case 'new_shifts':
      return [
        details.count === 1 ? 'new_shift' : details.kind,
        { count: String(details.count) },
      ];
    case 'message':
      return [details.kind, { about: details.about, body: details.body }];
    case 'second_clocking':
      return [
        `second_check_${details.direction}`,
        { shift: details.shift.title, time: format.time(details.at) },
      ];
    case 'pay_adjusted':
      return [
        details.withdrawn ? 'adjustment_withdrawn' : details.kind,
        {
          description: details.description,
          amount: format.money(details.amount, details.currency),
        },
      ];
    case 'expense_reviewed':
      return [
        `expense_${details.verdict}`,
        { amount: format.money(details.amount, details.currency) },
      ];
    case 'document_reviewed':
      return [
        `document_${details.verdict}`,
        { label: details.label || WORDING[format.language].phrases.document },
      ];
    case 'time_off_reviewed':
      return [
        details.stillBooked
          ? 'time_off_over_booking'
          : `${details.takeBack ? 'take_back' : 'time_off'}_${details.verdict}`,
        { days: format.days(details.startDate, details.endDate) },
      ];
    case 'hours_reviewed':
      return [
        `hours_${details.verdict}`,
        {
          ...shiftValues(details.shift, format),
          hours: format.length(msIn(details.hours)),
        },
      ];
    case 'payment_paid':
      return [
        Number(details.amount) > 0 ? details.kind : 'payment_adjusted',
        {
          amount: format.money(details.amount, details.currency),
          days: format.days(details.periodStart, details.periodEnd),
        },
      ];
  }
}

/** The server stores this text and mails it; the app words it afresh in its own language. */
export function wordNotification(
  details: NotificationDetails,
  format: Format,
  nameLength = Infinity,
): NotificationText {
  const [name, values] = choose(details, format);
  for (const key of NAMES) {
    values[key] = shorten(values[key] ?? '', nameLength);
  }
  const { title, body } = WORDING[format.language].notifications[name];
  const note = 'note' in details && details.note ? ` “${details.note}”` : '';
  return { title, body: fill(body, values) + note };
}

/** Null for a kind of notification, or a form of one, that this release does not know. */
export function knownDetails({
  details,
}: InboxNotification): NotificationDetails | null {
  return notificationSchema.shape.details.safeParse(details).data ?? null;
}

/** In the reader's language where this release can word it, and otherwise as the server stored it. */
export function notificationText(
  notification: InboxNotification,
  format: Format,
  nameLength?: number,
): NotificationText {
  const details = knownDetails(notification);
  return details ? wordNotification(details, format, nameLength) : notification;
}

/** For a banner, which cuts long names so as not to cut the time. */
export function briefNotificationText(
  notification: InboxNotification,
  format: Format,
): NotificationText {
  const { title, body } = notificationText(
    notification,
    format,
    BRIEF_LENGTHS.name,
  );
  return {
    title,
    body: shorten(body.replace(/\n+/g, ' '), BRIEF_LENGTHS.body),
  };
}
