import { useAppSelector } from '../../hooks/useAppSelector';
import { useToday } from '../../hooks/useToday';
import {
  type QualificationView,
  selectQualificationViews,
} from '../../redux/selectors/qualifications';

/** By name, as they stand today. */
export function useQualifications(): QualificationView[] {
  const today = useToday();
  return useAppSelector(state => selectQualificationViews(state, today));
}
