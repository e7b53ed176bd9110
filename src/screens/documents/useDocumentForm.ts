import {
  DOCUMENT_TYPES,
  type Fault,
  LIMITS,
  newDocumentSchema,
  type Qualification,
} from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { type DraftedForm, useDraftedForm } from '../../hooks/useDraftedForm';
import type { MediaSource } from '../../hooks/useMediaUri';
import { useServices } from '../../hooks/useServices';
import {
  type DocumentView,
  isCorrectable,
} from '../../redux/selectors/documents';
import type { ShownDocument } from '../../redux/selectors/pending';
import { isKeptFile, type RecordDraftId } from '../../redux/types/outbox';

export interface DocumentOrigin {
  draftId: RecordDraftId;
  /** Gives the type and the name to start from. */
  source: ShownDocument | undefined;
  /** A refused upload, which this one takes the place of. */
  mended: ShownDocument | undefined;
  replaced: DocumentView | undefined;
  /** What the person came to prove. */
  wanted: Qualification | undefined;
}

const uploadSchema = newDocumentSchema
  .pick({ type: true, label: true, expiresOn: true, qualificationId: true })
  .extend({
    file: z
      .custom<MediaSource | null>()
      .pipe(z.custom<MediaSource>(Boolean, 'file_required' satisfies Fault)),
  });

export function useDocumentForm(
  { draftId, source, mended, replaced, wanted }: DocumentOrigin,
  onSaved: () => void,
): DraftedForm<z.input<typeof uploadSchema>, z.output<typeof uploadSchema>> {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const corrected =
    replaced && isCorrectable(replaced.document)
      ? replaced.document
      : undefined;
  // A renewal has a new date. Another try at the same paper does not.
  const samePaper = mended || corrected || replaced?.standing === 'rejected';
  const likelyType =
    wanted &&
    (DOCUMENT_TYPES.find(
      type =>
        t(`documents.types.${type}`).toLowerCase() ===
        wanted.name.toLowerCase(),
    ) ??
      'certification');
  const initial = {
    type: source?.type ?? likelyType,
    label: source?.label ?? wanted?.name ?? '',
    qualificationId: source?.qualificationId ?? wanted?.id ?? null,
    expiresOn: samePaper ? source?.expiresOn : null,
    file: mended?.entry?.file ?? corrected?.fileKey ?? null,
  };
  return useDraftedForm(
    draftId,
    uploadSchema,
    initial,
    async upload => {
      const { file } = upload;
      const fileName = isKeptFile(file)
        ? file.originalName?.slice(-LIMITS.nameLength)
        : source?.fileName;
      await outbox.addDocument(
        { ...upload, fileName, replacesId: replaced?.id },
        mended?.id,
      );
    },
    onSaved,
  );
}
