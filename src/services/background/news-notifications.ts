import { createFormat, notificationText } from '@callmark/contract';
import type { LocalNotification } from '../../device/local-notifications';
import { translatorFor } from '../../i18n/i18n';
import { selectHasOtherAgency } from '../../redux/selectors/agencies';
import { selectShiftIdOfNotification } from '../../redux/selectors/inbox';
import { selectLanguage } from '../../redux/selectors/preferences';
import { selectNotificationsById } from '../../redux/selectors/records';
import { selectUnlockEnabled } from '../../redux/selectors/session';
import type { RootState } from '../../redux/store/store';
import type { Account } from '../../redux/types/cache';

/** More than these at once, as when a month's work is booked, are one notification. */
const MAX_SEPARATE = 4;

/** What the phone shows for the news with these ids, in order. */
export function notificationsFor(
  ids: string[],
  state: RootState,
  { agency, profile }: Account,
  now: number,
): LocalNotification[] {
  const language = selectLanguage(state);
  const t = translatorFor(language);
  const summary = { id: `news-${profile.id}`, at: now, shiftId: null };

  if (selectUnlockEnabled(state)) {
    const title = t('inbox.news.locked');
    return [{ ...summary, title, body: t('inbox.news.unlock') }];
  }
  if (ids.length > MAX_SEPARATE) {
    const body = t('inbox.news.many', { total: ids.length });
    return [{ ...summary, title: agency.name, body }];
  }
  const format = createFormat(language, agency.timezone, {
    namesOtherYears: true,
  });
  const from = selectHasOtherAgency(state) ? ` · ${agency.name}` : '';
  return ids
    .flatMap(id => selectNotificationsById(state)[id] ?? [])
    .map(news => {
      const { title, body } = notificationText(news, format);
      const shiftId = selectShiftIdOfNotification(state, news, now);
      return { id: news.id, at: now, title: title + from, body, shiftId };
    });
}
