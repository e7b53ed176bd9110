import type { ErrorEvent } from '@sentry/react-native';

/** Of the person, keeps the id alone, and drops the parts that record what they did. */
export function anonymousEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    user: event.user && { id: event.user.id },
    breadcrumbs: undefined,
    request: undefined,
    extra: undefined,
  };
}
