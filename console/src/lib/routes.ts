import type { Permission } from '@callmark/contract';
import { createRootRoute, createRoute } from '@tanstack/react-router';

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
