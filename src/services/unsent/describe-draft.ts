import { EXPENSE_CATEGORIES, type Format } from '@callmark/contract';
import { translatorFor } from '../../i18n/i18n';
import { type AnyDraft, draftKey, photosOf } from '../../redux/types/outbox';
import type { EndedSession } from '../../redux/types/session';
import { formWords, type UnsentItem, type Words } from './describe-entry';

/** A draft has not been checked, so its figures stay as they were typed. */
export function describeDraft(
  draft: AnyDraft,
  names: EndedSession['names'],
  format: Format,
): UnsentItem {
  const t = translatorFor(format.language);

  function typed(field: string): string {
    const answer = draft.answers[field];
    return typeof answer === 'string' ? answer : '';
  }
  const day = (field: string): string =>
    typed(field) && format.day(typed(field), 'dated');

  function wordsOf(): Words {
    if ('formId' in draft) {
      return formWords(draft, names, format);
    }
    if (draft.kind === 'document') {
      return [
        typed('label'),
        day('expiresOn') &&
          t('auth.closed.expires', { date: day('expiresOn') }),
      ];
    }
    const category = EXPENSE_CATEGORIES.find(
      each => each === typed('category'),
    );
    return [
      typed('basis') === 'distance'
        ? `${t('expenses.distanceIn.unknown')}: ${typed('distance')}`
        : typed('amount') && `${typed('amount')} ${typed('currency')}`,
      category && t(`expenses.categories.${category}`),
      day('date'),
      names[typed('shiftId')],
      typed('note'),
    ];
  }

  const [subject, ...facts] = wordsOf();
  const kind = 'formId' in draft ? 'form' : draft.kind;
  return {
    id: draftKey(draft),
    title: [t(`outbox.kinds.${kind}`), subject].filter(Boolean).join(' · '),
    savedAt: t('auth.closed.draft'),
    facts: facts.flatMap(fact => fact || []),
    files: photosOf(draft),
  };
}
