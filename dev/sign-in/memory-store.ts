import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Holds one kind of the provider's records. Its built-in store prints a warning at every start. */
export function createMemoryStore(): Adapter {
  const records = new Map<string, AdapterPayload>();
  const having = (field: string, value: string): [string, AdapterPayload][] =>
    [...records].filter(([, record]) => record[field] === value);

  return {
    find: async id => records.get(id),
    findByUid: async uid => having('uid', uid)[0]?.[1],
    findByUserCode: async code => having('userCode', code)[0]?.[1],
    async upsert(id, record) {
      records.set(id, record);
    },
    async consume(id) {
      records.set(id, { ...records.get(id), consumed: true });
    },
    async destroy(id) {
      records.delete(id);
    },
    async revokeByGrantId(grantId) {
      having('grantId', grantId).forEach(([id]) => records.delete(id));
    },
  };
}
