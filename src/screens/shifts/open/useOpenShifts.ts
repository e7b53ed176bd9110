import { type Shift, shiftStatusAt } from '@callmark/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import {
  selectApplicationByShift,
  selectShiftsByCallTime,
} from '../../../redux/selectors/shifts';
import { applyFilters, type Filters } from './filters';

interface OpenShifts {
  all: readonly Shift[];
  shown: readonly Shift[];
  filters: Filters;
  setFilters: (filters: Filters) => void;
  /** Keeps a shift listed though it has closed, so that its refusal can be read. */
  hold: (shiftId: string) => void;
}

export function useOpenShifts(): OpenShifts {
  const { zone } = useFormat();
  const now = useNow();
  const shifts = useAppSelector(selectShiftsByCallTime);
  const applications = useAppSelector(selectApplicationByShift);
  const [filters, setFilters] = useState<Filters>({});
  const [heldId, hold] = useState<string>();
  useFocusEffect(useCallback(() => () => hold(undefined), []));

  const all = useMemo(
    () =>
      shifts.filter(
        shift =>
          applications[shift.id]?.status !== 'booked' &&
          (shift.id === heldId || shiftStatusAt(shift, now) === 'open'),
      ),
    [shifts, applications, heldId, now],
  );
  const shown = useMemo(
    () => applyFilters(all, filters, zone),
    [all, filters, zone],
  );
  return { all, shown, filters, setFilters, hold };
}
