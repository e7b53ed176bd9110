import type {
  LocalNotification,
  Tapped,
} from '../../device/local-notifications';
import { translatorFor } from '../../i18n/i18n';
import { selectSlot } from '../../redux/selectors/agencies';
import { selectLanguage } from '../../redux/selectors/preferences';
import type { RootState } from '../../redux/store/store';

const ID_PREFIX = 'refused-';

/** One for all of an agency's refused work. It says nothing personal, so it also serves behind the lock. */
export function refusalNotification(
  state: RootState,
  now: number,
): LocalNotification {
  const t = translatorFor(selectLanguage(state));
  return {
    id: ID_PREFIX + selectSlot(state),
    at: now,
    title: t('inbox.news.refused'),
    body: t('inbox.news.seeWhy'),
    shiftId: null,
  };
}

export function isAboutRefusal({ id }: Tapped): boolean {
  return id.startsWith(ID_PREFIX);
}
