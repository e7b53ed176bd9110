import { daysBetween } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import {
  type DocumentView,
  selectFirstShiftAfter,
} from '../../redux/selectors/documents';

interface DocumentWords {
  name: string;
  /** Left out where it already serves as the name. */
  type: string | undefined;
  expiry: string;
  /** Why it is about to matter. Only for a document that is expiring. */
  warning: string | undefined;
}

export function useDocumentWords({
  document,
  expiring,
}: DocumentView): DocumentWords {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { label, expiresOn } = document;
  const shift = useAppSelector(state =>
    expiring && expiresOn ? selectFirstShiftAfter(state, expiresOn) : undefined,
  );
  const type = t(`documents.types.${document.type}`);
  const names = { name: label || type, type: label ? type : undefined };
  if (!expiresOn) {
    return {
      ...names,
      expiry: t('documents.expiry.never'),
      warning: undefined,
    };
  }

  const count = daysBetween(today, expiresOn);
  function warn(): string {
    if (shift) {
      return t('documents.expiry.beforeShift', {
        date: format.date(shift.callTime, 'bare'),
      });
    }
    return count === 0
      ? t('documents.expiry.today')
      : t('documents.expiry.soon', { count });
  }
  return {
    ...names,
    expiry: t(`documents.expiry.${count < 0 ? 'past' : 'on'}`, {
      date: format.day(expiresOn, 'dated'),
    }),
    warning: expiring ? warn() : undefined,
  };
}
