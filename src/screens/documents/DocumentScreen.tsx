import { useLeaveWhenGone } from '../../hooks/useLeaveWhenGone';
import type { ScreenProps } from '../../types/routes';
import { DocumentDetail } from './DocumentDetail';
import { MissingDocument } from './MissingDocument';
import { useDocumentViews } from './useDocumentViews';

export function DocumentScreen({
  route,
}: ScreenProps<'Document'>): React.JSX.Element {
  const views = useDocumentViews();
  const view = useLeaveWhenGone(views.find(({ id }) => id === route.params.id));
  return view ? (
    <DocumentDetail key={view.id} view={view} />
  ) : (
    <MissingDocument />
  );
}
