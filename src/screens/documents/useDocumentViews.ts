import { useAppSelector } from '../../hooks/useAppSelector';
import { useToday } from '../../hooks/useToday';
import {
  type DocumentView,
  selectDocumentViews,
} from '../../redux/selectors/documents';

export function useDocumentViews(): DocumentView[] {
  const today = useToday();
  return useAppSelector(state => selectDocumentViews(state, today));
}
