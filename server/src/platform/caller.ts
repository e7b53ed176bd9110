import {
  type Agency,
  type AuditEntry,
  type Permission,
  ROLE_PERMISSIONS,
  type StaffRole,
} from '@callmark/contract';

/** The settings that rules need, read with the token so that they cost no query. */
export type AgencyRules = Omit<
  Agency,
  'name' | 'slug' | 'phone' | 'email' | 'requireAuthenticator' | 'updatedAt'
>;

export interface TalentCaller {
  kind: 'talent';
  agency: AgencyRules;
  talentId: string;
  sessionId: string;
  /** Set when a locked phone calls, without the access token. */
  token?: 'background';
}

/** Someone signed in to the console. */
export interface StaffCaller {
  kind: 'staff';
  agency: AgencyRules;
  staffId: string;
  sessionId: string;
  role: StaffRole;
  eventIds: string[];
  mustAddAuthenticator: boolean;
}

/** A program with the agency's API key, or an admin command on the server. */
interface ProgramCaller {
  kind: 'api_key' | 'admin';
  agency: AgencyRules;
}

export type AgencyCaller = StaffCaller | ProgramCaller;
export type Caller = TalentCaller | AgencyCaller;

export const BACKGROUND_TOKEN_PREFIX = 'cmb';

export interface Authenticators {
  talent: (accessToken: string) => Promise<TalentCaller | undefined>;
  background: (token: string) => Promise<TalentCaller | undefined>;
  staff: (sessionToken: string) => Promise<StaffCaller | undefined>;
  agency: (apiKey: string) => Promise<ProgramCaller | undefined>;
}

interface Rights {
  allows: (permission: Permission) => boolean;
  /** The one person whose records the caller may reach, or null for the whole agency's. */
  onlyTalentId: string | null;
  /** The events whose rosters the caller may reach, or null for no such limit. */
  onlyEventIds: string[] | null;
  /** What the audit trail calls the caller. */
  actor: AuditEntry['actor'];
  staffId: string | null;
}

function allowing(permissions: readonly Permission[]): Rights['allows'] {
  return permission => permissions.includes(permission);
}

const AS_OWNER = {
  allows: allowing(ROLE_PERMISSIONS.owner),
  onlyTalentId: null,
  onlyEventIds: null,
  staffId: null,
};

/** There is no default: a new kind of caller fails the type check until it is given its rights here. */
export function rightsOf(caller: Caller): Rights {
  switch (caller.kind) {
    case 'talent':
      return {
        allows: allowing(
          caller.token === 'background'
            ? ['background']
            : ['background', 'own_records'],
        ),
        onlyTalentId: caller.talentId,
        onlyEventIds: null,
        actor: 'talent',
        staffId: null,
      };
    case 'staff':
      return {
        allows: allowing(['own_account', ...ROLE_PERMISSIONS[caller.role]]),
        onlyTalentId: null,
        onlyEventIds: caller.role === 'supervisor' ? caller.eventIds : null,
        actor: 'staff',
        staffId: caller.staffId,
      };
    case 'api_key':
      return { ...AS_OWNER, actor: 'agency' };
    case 'admin':
      return { ...AS_OWNER, actor: 'admin' };
  }
}
