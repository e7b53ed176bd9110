import { createSelector } from '@reduxjs/toolkit';
import { selectNotifications } from './records';

export const selectInbox = createSelector([selectNotifications], all =>
  [...all].sort((a, b) => (a.createdAt > b.createdAt ? -1 : 1)),
);

export const selectUnreadIds = createSelector([selectNotifications], all =>
  all.filter(({ read }) => !read).map(({ id }) => id),
);
