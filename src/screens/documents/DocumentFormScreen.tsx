import { useState } from 'react';
import { useHadDraft } from '../../hooks/useDraftedForm';
import { isCorrectable } from '../../redux/selectors/documents';
import type { ScreenProps } from '../../types/routes';
import { DocumentForm } from './DocumentForm';
import { MissingDocument } from './MissingDocument';
import { useDocumentViews } from './useDocumentViews';
import { useQualifications } from './useQualifications';

export function DocumentFormScreen({
  route,
}: ScreenProps<'DocumentForm'>): React.JSX.Element {
  const { id, replacesId, qualificationId } = route.params ?? {};
  const key = id ?? replacesId ?? qualificationId;
  const draftId = {
    kind: 'document',
    params: { id, replacesId, qualificationId },
  } as const;
  const hadDraft = useHadDraft(draftId);
  const views = useDocumentViews();
  const wanted = useQualifications().find(each => each.id === qualificationId);
  const mended = views.find(view => view.id === id)?.document;
  const old = views.find(({ document, group }) =>
    wanted
      ? document.qualificationId === wanted.id &&
        group === 'attention' &&
        !document.entry
      : document.id === (replacesId ?? mended?.replacesId),
  );

  // A form that has opened stays, with what was typed, though the document behind it goes.
  const [opened, setOpened] = useState(hadDraft ? key : undefined);
  if (opened !== key) {
    if ((id && !mended) || (replacesId && !old)) {
      return <MissingDocument />;
    }
    setOpened(key);
  }

  return (
    <DocumentForm
      key={key}
      draftId={draftId}
      source={mended ?? old?.document}
      mended={mended}
      wanted={wanted}
      // If the old document no longer needs replacing, the upload is saved as a new document.
      replaced={
        old && (old.group === 'attention' || isCorrectable(old.document))
          ? old
          : undefined
      }
    />
  );
}
