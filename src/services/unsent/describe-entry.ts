import type { Format } from '@callmark/contract';
import type { KeptFile } from '../../device/files';
import { translatorFor } from '../../i18n/i18n';
import {
  type Draft,
  filesOf,
  isKeptFile,
  type OutboxEntry,
} from '../../redux/types/outbox';
import type { EndedSession } from '../../redux/types/session';

/** An outbox entry or a draft in words, for someone who has no app to read it with. */
export interface UnsentItem {
  id: string;
  title: string;
  savedAt: string;
  facts: string[];
  files: KeptFile[];
}

export type Words = (string | null | undefined)[];

export function formWords(
  { formId, shiftId, answers }: Draft,
  names: EndedSession['names'],
  { language }: Format,
): Words {
  const t = translatorFor(language);
  const answered = Object.entries(answers).map(([key, answer]) => {
    const given =
      typeof answer === 'boolean'
        ? t(`auth.closed.ticked.${answer}`)
        : (answer ?? '');
    return given === '' || isKeptFile(given)
      ? null
      : `${names[`${formId}/${key}`] ?? key}: ${given}`;
  });
  return [names[formId], names[shiftId], ...answered];
}

export function describeEntry(
  entry: OutboxEntry,
  names: EndedSession['names'],
  format: Format,
): UnsentItem {
  const t = translatorFor(format.language);

  /** What tells it from others of its kind comes first. */
  function wordsOf(): Words {
    switch (entry.kind) {
      case 'check_in':
      case 'check_out':
        return [
          names[entry.shiftId],
          entry.fix &&
            t('auth.closed.position', {
              latitude: entry.fix.lat.toFixed(5),
              longitude: entry.fix.lng.toFixed(5),
            }),
          entry.note,
        ];
      case 'form':
        return formWords(entry, names, format);
      case 'expense':
        return [
          format.money(entry.amount, entry.currency),
          `${t(`expenses.categories.${entry.category}`)} · ${format.day(entry.date, 'dated')}`,
          names[entry.shiftId ?? ''],
          entry.note,
        ];
      case 'document':
        return [
          entry.label,
          entry.expiresOn &&
            t('auth.closed.expires', {
              date: format.day(entry.expiresOn, 'dated'),
            }),
        ];
    }
  }

  const [subject, ...facts] = wordsOf();
  const { id, kind, createdAt } = entry;
  return {
    id,
    title: [t(`outbox.kinds.${kind}`), subject].filter(Boolean).join(' · '),
    savedAt: t('outbox.savedAt', {
      date: format.date(createdAt, 'dated'),
      time: format.time(createdAt),
    }),
    facts: facts.flatMap(fact => fact || []),
    files: filesOf(entry),
  };
}
