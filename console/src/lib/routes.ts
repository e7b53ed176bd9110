import type { Agency, Permission } from '@callmark/contract';
import { createRootRoute, createRoute } from '@tanstack/react-router';
import type * as z from 'zod';
import { queryClient } from '../api';
import { sessionQuery } from './session';

declare module '@tanstack/react-router' {
  interface StaticDataRouteOption {
    /** Without it, the frame says that the page is not for this role. */
    permission?: Permission;
    /** The page to mark in the navigation, for an address that is not under it. */
    section?: string;
  }
}

export const rootRoute = createRootRoute();

/** The parent of every page that is shown in the frame, to someone signed in. */
export const frameRoute = createRoute({
  getParentRoute: () => rootRoute,
  id: 'frame',
});

/**
 * A loader that fetches a page's data once a link to it is pointed at, focused or touched. It leaves
 * a typed address to the page itself, since its reader may not be signed in or allowed there.
 */
export function onIntent<Filters>(
  filters: z.ZodType<Filters>,
  prefetch: (filters: Filters, agency: Agency) => Promise<void>,
): (match: { preload: boolean; location: { search: object } }) => void {
  return ({ preload, location }) => {
    const session = queryClient.getQueryData(sessionQuery.queryKey);
    if (preload && session) {
      // The page asks again for whatever failed, and says why.
      prefetch(filters.parse(location.search), session.agency).catch(() => {});
    }
  };
}
