import type { Permission, StaffAccount } from '@callmark/contract';
import { queryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { api, call, queryClient, refusalOf } from '../api';

interface Session extends StaffAccount {
  /** The server has ended it. The page stays as it was until the same person signs in again. */
  hasEnded?: true;
}

const KEY = [api.getMe.path];

/** Loads the console afresh, so that nothing of one person's stays in memory for the next. */
export function restart(): void {
  location.replace(document.baseURI);
}

async function readSession(): Promise<Session | null> {
  const known = queryClient.getQueryData<Session | null>(KEY);
  try {
    const account = await call(api.getMe, {});
    // Somebody else may have signed in from another tab, which shares the cookie.
    return known && known.staff.id !== account.staff.id
      ? { ...known, hasEnded: true }
      : account;
  } catch (error) {
    if (refusalOf(error)?.code !== 'unauthenticated') {
      throw error;
    }
    return known ? { ...known, hasEnded: true } : null;
  }
}

/** Null when nobody has signed in. */
export const sessionQuery = queryOptions({
  queryKey: KEY,
  queryFn: readSession,
  refetchOnWindowFocus: 'always',
  meta: { dependsOn: ['account'] },
});

export const SessionContext = createContext<StaffAccount | null>(null);

/** Who is signed in, and their agency. */
export function useSession(): StaffAccount {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('Only a page under frameRoute has a session.');
  }
  return session;
}

/** A function that says whether this role has a permission, or may call an endpoint: `can(api.createVenue)`. */
export function useCan(): (
  needed: Permission | { permission: Permission },
) => boolean {
  const granted: Permission[] = useSession().permissions;
  return needed =>
    granted.includes(typeof needed === 'string' ? needed : needed.permission);
}
