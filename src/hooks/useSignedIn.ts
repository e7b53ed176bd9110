import type { Agency, Profile } from '@callmark/contract';
import { selectAgency, selectProfile } from '../redux/selectors/session';
import { useAppSelector } from './useAppSelector';

/** For the screens behind sign-in, which are mounted only while both are known. */
export function useSignedIn(): { agency: Agency; profile: Profile } {
  const agency = useAppSelector(selectAgency);
  const profile = useAppSelector(selectProfile);
  if (!agency || !profile) {
    throw new Error('This screen needs someone to be signed in');
  }
  return { agency, profile };
}
