import { useSelectorNow } from '../../hooks/useNow';
import { type PayCheck, selectPayCheck } from '../../redux/selectors/pay-check';

export function usePayCheck(): PayCheck {
  return useSelectorNow(selectPayCheck);
}
