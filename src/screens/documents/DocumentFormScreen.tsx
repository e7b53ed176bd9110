import type { ScreenProps } from '../../types/routes';
import { DocumentForm } from './DocumentForm';
import { MissingDocument } from './MissingDocument';
import { useDocumentViews } from './useDocumentViews';

export function DocumentFormScreen({
  route,
}: ScreenProps<'DocumentForm'>): React.JSX.Element {
  const { id, replacesId } = route.params ?? {};
  const views = useDocumentViews();
  const mended = views.find(view => view.id === id)?.document;
  const replaced = views.find(
    view => view.id === (replacesId ?? mended?.replacesId),
  );
  if ((id && !mended) || (replacesId && !replaced)) {
    return <MissingDocument />;
  }
  return (
    <DocumentForm
      key={id ?? replacesId}
      source={mended ?? replaced?.document}
      mended={mended}
      // If the old document no longer needs replacing, the upload is saved as a new document.
      replaced={replaced?.group === 'attention' ? replaced : undefined}
    />
  );
}
