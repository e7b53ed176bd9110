import type { SignInResult } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import { calendarFeeds } from '../calendar/tables';
import type { Accounts } from './accounts';
import { endSessionsOf, startSession } from './sessions';

export const NOT_INVITED = { agency: null, profile: null } as const;

export const talentAccounts: Accounts<SignInResult> = {
  kind: 'talent',
  startSession,
  endSessions: endSessionsOf,
  async afterReset(tx, id) {
    await tx.delete(calendarFeeds).where(eq(calendarFeeds.talentId, id));
  },
  answerClosed: (talentId, agencyName) => ({
    ...NOT_INVITED,
    closed: { talentId, agencyName },
  }),
};
