import { type Fault, newDocumentSchema } from '@callmark/contract';
import * as z from 'zod';
import type { KeptFile } from '../../device/files';
import { type SchemaForm, useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import type { DocumentView } from '../../redux/selectors/documents';
import type { ShownDocument } from '../../redux/selectors/pending';

export interface DocumentOrigin {
  /** Gives the type and the name to start from. */
  source: ShownDocument | undefined;
  /** A refused upload, which this one takes the place of. */
  mended: ShownDocument | undefined;
  replaced: DocumentView | undefined;
}

const uploadSchema = newDocumentSchema
  .pick({ type: true, label: true, expiresOn: true })
  .extend({
    file: z
      .custom<KeptFile | null>()
      .pipe(z.custom<KeptFile>(Boolean, 'file_required' satisfies Fault)),
  });

export function useDocumentForm(
  { source, mended, replaced }: DocumentOrigin,
  onSaved: () => void,
): SchemaForm<z.input<typeof uploadSchema>, z.output<typeof uploadSchema>> {
  const { outbox } = useServices();
  const initial = {
    type: source?.type,
    label: source?.label ?? '',
    expiresOn: mended?.expiresOn ?? null,
    file: mended?.entry?.file ?? null,
  };
  return useSchemaForm(
    uploadSchema,
    initial,
    async upload => {
      await outbox.addDocument(
        { ...upload, replacesId: replaced?.id },
        mended?.id,
      );
    },
    onSaved,
  );
}
