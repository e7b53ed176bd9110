import type { Agency } from '@callmark/contract';

/** The settings that rules need, read with the token so that they cost no query. */
export type AgencyRules = Omit<Agency, 'name' | 'slug' | 'updatedAt'>;

export interface AgencyCaller {
  agency: AgencyRules;
}

export interface TalentCaller extends AgencyCaller {
  talentId: string;
  sessionId: string;
}

export interface Authenticators {
  talent: (accessToken: string) => Promise<TalentCaller | undefined>;
  agency: (apiKey: string) => Promise<AgencyCaller | undefined>;
}
