import { toMs } from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import { selectNotifications } from './records';

export const selectInbox = createSelector([selectNotifications], all =>
  [...all].sort((a, b) => toMs(b.createdAt) - toMs(a.createdAt)),
);

export const selectUnreadIds = createSelector([selectNotifications], all =>
  all.filter(({ read }) => !read).map(({ id }) => id),
);
