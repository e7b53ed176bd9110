import type { AxiosAdapter } from 'axios';

/**
 * Notes each repeat of an accepted id that the server refuses. The next sync
 * would hide such a fault, but the person would have been told of a refusal.
 */
export function watchRepeats(carry: AxiosAdapter) {
  const accepted = new Set<string | undefined>();
  const refusedRepeats: string[] = [];

  const adapter: AxiosAdapter = async config => {
    const { method, url = '', data } = config;
    const response = await carry(config);
    const id = typeof data === 'string' && JSON.parse(data).id;
    if (method === 'delete') {
      accepted.delete(url.split('/').at(-1));
    } else if (id && response.status < 300) {
      accepted.add(id);
    } else if (accepted.has(id) && response.status !== 401) {
      refusedRepeats.push(url);
    }
    return response;
  };
  return { adapter, refusedRepeats };
}
