import { useCallback } from 'react';
import { useInSteps } from '../../../hooks/useInSteps';
import type { Filters } from '../../../redux/types/filters';
import { countRoles, matcherFor, type RoleCount } from './filters';
import { useOpenShifts } from './useOpenShifts';

/** Of the open shifts that pass the filters. Undefined until they have been counted. */
export function useRoleCounts(filters: Filters): RoleCount[] | undefined {
  const { shifts, isOpen, viewer } = useOpenShifts();
  return useInSteps(
    useCallback(() => {
      const matches = matcherFor(filters, viewer);
      return countRoles(shifts, shift => isOpen(shift) && matches(shift));
    }, [shifts, isOpen, viewer, filters]),
  );
}
