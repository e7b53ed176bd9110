import type { Agency, AuditEntry, Permission } from '@callmark/contract';

/** The settings that rules need, read with the token so that they cost no query. */
export type AgencyRules = Omit<
  Agency,
  'name' | 'slug' | 'phone' | 'email' | 'updatedAt'
>;

export interface TalentCaller {
  kind: 'talent';
  agency: AgencyRules;
  talentId: string;
  sessionId: string;
}

/** A program with the agency's API key, or an admin command on the server. */
export interface AgencyCaller {
  kind: 'api_key' | 'admin';
  agency: AgencyRules;
}

export type Caller = TalentCaller | AgencyCaller;

export interface Authenticators {
  talent: (accessToken: string) => Promise<TalentCaller | undefined>;
  agency: (apiKey: string) => Promise<AgencyCaller | undefined>;
}

interface Rights {
  allows: (permission: Permission) => boolean;
  /** The one person whose records the caller may reach, or null for the whole agency's. */
  onlyTalentId: string | null;
  /** What the audit trail calls the caller. */
  actor: AuditEntry['actor'];
}

const isOwnRecords: Rights['allows'] = permission =>
  permission === 'own_records';
const isAgencyWork: Rights['allows'] = permission =>
  permission !== 'own_records';

/** There is no default: a new kind of caller fails the type check until it is given its rights here. */
export function rightsOf(caller: Caller): Rights {
  switch (caller.kind) {
    case 'talent':
      return {
        allows: isOwnRecords,
        onlyTalentId: caller.talentId,
        actor: 'talent',
      };
    case 'api_key':
      return { allows: isAgencyWork, onlyTalentId: null, actor: 'agency' };
    case 'admin':
      return { allows: isAgencyWork, onlyTalentId: null, actor: 'admin' };
  }
}
