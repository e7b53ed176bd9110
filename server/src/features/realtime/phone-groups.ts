import type { PhoneSocket } from './phone-socket';

export interface Phone extends PhoneSocket {
  agencyId: string;
  talentId: string;
  sessionId: string;
}

interface PhoneGroups {
  add: (phone: Phone) => void;
  remove: (phone: Phone) => void;
  /** Those that have a phone. */
  ids: () => string[];
  phonesOf: (id: string) => Phone[];
}

export function groupPhonesBy(field: 'agencyId' | 'talentId'): PhoneGroups {
  const groups = new Map<string, Set<Phone>>();
  return {
    add(phone) {
      const group = groups.get(phone[field]) ?? new Set();
      groups.set(phone[field], group.add(phone));
    },
    remove(phone) {
      const group = groups.get(phone[field]);
      if (group?.delete(phone) && group.size === 0) {
        groups.delete(phone[field]);
      }
    },
    ids: () => [...groups.keys()],
    phonesOf: id => [...(groups.get(id) ?? [])],
  };
}
