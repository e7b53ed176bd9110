import { useMemo } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useNow } from '../../hooks/useNow';
import {
  type PayCheck,
  selectPayCheckAt,
} from '../../redux/selectors/pay-check';

export function usePayCheck(): PayCheck {
  const now = useNow();
  const payCheckAt = useAppSelector(selectPayCheckAt);
  return useMemo(() => payCheckAt(now), [payCheckAt, now]);
}
