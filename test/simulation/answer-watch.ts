import { STATUS_BY_CODE } from '@callmark/contract';
import type { AxiosAdapter } from 'axios';

/** These say nothing about the entry, and the app sends it again. */
const PASSING: number[] = [
  STATUS_BY_CODE.unauthenticated,
  STATUS_BY_CODE.unavailable,
];

/**
 * Notes each internal error, and each repeat of an accepted id that the server refuses. A retry or
 * the next sync would hide such a fault, but the person would have been told of it.
 */
export function watchAnswers(carry: AxiosAdapter) {
  const accepted = new Set<string | undefined>();
  const wrongAnswers: string[] = [];

  const adapter: AxiosAdapter = async config => {
    const { method, url = '', data } = config;
    const response = await carry(config);
    const { status } = response;
    const id = typeof data === 'string' && JSON.parse(data).id;
    if (status === STATUS_BY_CODE.internal) {
      wrongAnswers.push(`${method} ${url} met an internal error`);
    } else if (method === 'delete') {
      accepted.delete(url.split('/').at(-1));
    } else if (id && status < 300) {
      accepted.add(id);
    } else if (accepted.has(id) && !PASSING.includes(status)) {
      wrongAnswers.push(`a repeat of ${url} was refused: ${response.data}`);
    }
    return response;
  };
  return { adapter, wrongAnswers };
}
