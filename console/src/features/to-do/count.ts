import type { ToDoCounts } from '@callmark/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, type QueryMeta, queryOptions } from '../../api';
import { useCan } from '../../lib/session';

export const TO_DO_SOURCES: QueryMeta = {
  dependsOn: [
    'account',
    'talent',
    'timeOff',
    'documents',
    'qualifications',
    'qualificationChecks',
    'venues',
    'shifts',
    'applications',
    'offers',
    'timesheets',
    'hoursQueries',
    'expenses',
    'payRules',
  ],
};

/** Every open tab shows the count, and at a busy gate timesheets change each second. */
const COUNT_EVERY_MS = 5000;

export function useToDoCounts(): UseQueryResult<ToDoCounts> {
  return useQuery({
    ...queryOptions(
      api.getToDoCounts,
      {},
      { ...TO_DO_SOURCES, restMs: COUNT_EVERY_MS },
    ),
    enabled: useCan()(api.getToDoCounts),
  });
}

/** How many things wait for this person, which the navigation shows beside To do. */
export function useToDoCount(): number {
  return Object.values(useToDoCounts().data?.counts ?? {}).reduce(
    (sum, count) => sum + count,
    0,
  );
}
