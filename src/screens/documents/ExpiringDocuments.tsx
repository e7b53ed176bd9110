import {
  addDays,
  type Day,
  daysBetween,
  type Shift,
  startOfDay,
  toMs,
} from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { ExpiryHint } from './ExpiryHint';
import { useDocumentViews } from './useDocumentViews';

/** A lapsed document may no longer matter, and cannot be deleted, so its reminder stops after this many days. */
const DAYS_AFTER_EXPIRY = 30;
const MAX_HINTS = 2;

interface ExpiringDocumentsProps {
  /** Narrows the hints to documents that will not last through this shift. */
  shift?: Shift;
}

/** A reminder about the documents that expire first. It blocks nothing. */
export function ExpiringDocuments({
  shift,
}: ExpiringDocumentsProps): React.JSX.Element[] {
  const { t } = useTranslation();
  const format = useFormat();
  const earliest = addDays(useToday(), -DAYS_AFTER_EXPIRY);
  const lapsesTooSoon = (day: Day): boolean =>
    !shift || toMs(shift.endTime) > startOfDay(addDays(day, 1), format.zone);

  return (
    useDocumentViews()
      .filter(
        ({ group, expiring, standing }) =>
          group !== 'past' && (expiring || standing === 'expired'),
      )
      // A shift says for itself which qualifications it needs.
      .filter(({ document }) => !(shift && document.qualificationId))
      .map(view => ({ view, day: view.document.expiresOn ?? '' }))
      .filter(({ day }) => day >= earliest && lapsesTooSoon(day))
      .sort((a, b) => daysBetween(b.day, a.day))
      .slice(0, MAX_HINTS)
      .map(({ view, day }) => (
        <ExpiryHint
          key={view.id}
          view={view}
          message={
            shift && view.expiring
              ? t('documents.expiry.beforeThisShift', {
                  date: format.day(day, 'bare'),
                })
              : undefined
          }
        />
      ))
  );
}
