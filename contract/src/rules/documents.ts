import { FILE_TYPES, type FileType, LIMITS } from '../limits';
import type { Cause } from '../refusals';
import type { TalentDocument } from '../schemas/document';
import { type Day, daysBetween } from './agency-time';

export const EXPIRING_WITHIN_DAYS = 30;

type DocumentState = Pick<TalentDocument, 'status' | 'expiresOn'>;

/** A document is valid through its last day. No write marks it expired. */
export function documentStatusOn(
  { status, expiresOn }: DocumentState,
  today: Day,
): TalentDocument['status'] {
  return expiresOn !== null && expiresOn < today ? 'expired' : status;
}

/** Still valid, but for 30 days at most, or not through the last booked shift. */
export function isExpiring(
  { expiresOn }: Pick<TalentDocument, 'expiresOn'>,
  today: Day,
  lastBookedDay: Day | null,
): boolean {
  return (
    expiresOn !== null &&
    expiresOn >= today &&
    (daysBetween(today, expiresOn) <= EXPIRING_WITHIN_DAYS ||
      expiresOn < (lastBookedDay ?? today))
  );
}

export function whyNotReplace(
  document: DocumentState,
  today: Day,
  lastBookedDay: Day | null,
): Cause | null {
  const status = documentStatusOn(document, today);
  return status === 'rejected' ||
    status === 'expired' ||
    isExpiring(document, today, lastBookedDay)
    ? null
    : 'document_not_replaceable';
}

/** By the review and not the status, since an unreviewed document may show as expired. */
export function whyNotDeleteDocument({
  reviewedAt,
}: Pick<TalentDocument, 'reviewedAt'>): Cause | null {
  return reviewedAt === null ? null : 'document_reviewed';
}

export function isFileType(mimeType: string): mimeType is FileType {
  return FILE_TYPES.some(type => type === mimeType);
}

export function whyNotUpload(file: {
  size: number;
  mimeType: string;
}): Cause | null {
  if (file.size === 0) {
    return 'file_empty';
  }
  if (!isFileType(file.mimeType)) {
    return 'wrong_type';
  }
  return file.size > LIMITS.fileBytes ? 'too_large' : null;
}
