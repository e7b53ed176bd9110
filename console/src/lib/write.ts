import type { Endpoint } from '@callmark/contract';
import { useRef, useState } from 'react';
import * as z from 'zod';
import { call, queryClient, type Reply, type Request } from '../api';
import { useProblem } from './problems';
import { toastDone, toastProblem } from './toast';

/** How long a finished write waits for the page to show it, before saying that it is done. */
const REFRESH_WAIT_MS = 600;

function refresh(): Promise<unknown> {
  return Promise.race([
    queryClient.invalidateQueries({
      predicate: ({ meta }) => meta?.dependsOn?.length !== 0,
    }),
    new Promise(resolve => setTimeout(resolve, REFRESH_WAIT_MS)),
  ]);
}

/**
 * Makes a call that changes something, and then refetches what is on screen: after a refusal
 * too, which often means that the screen was behind. `id` and `seen` join the body if the
 * endpoint takes them and the request has none.
 */
export async function write<E extends Endpoint>(
  endpoint: E,
  request: Request<E>,
  marks: { id?: string; seen?: string } = {},
): Promise<Reply<E>> {
  const shape = endpoint.body instanceof z.ZodObject ? endpoint.body.shape : {};
  const taken = Object.entries(marks).filter(([name]) => name in shape);
  const { body } = request as { body?: object };
  try {
    return await call(
      endpoint,
      taken.length > 0
        ? { ...request, body: { ...Object.fromEntries(taken), ...body } }
        : request,
    );
  } finally {
    await refresh();
  }
}

export interface Write<E extends Endpoint> {
  /** Resolves with the answer, or with undefined once it has told the reader why it failed. */
  run: (request: Request<E>) => Promise<Reply<E> | undefined>;
  isPending: boolean;
}

/** For a write behind one click. A form uses `useApiForm`, and many rows `useBulk`. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  done?: string | ((reply: Reply<E>) => string),
): Write<E> {
  const problemOf = useProblem();
  const [pending, setPending] = useState(0);
  // A request keeps its id until it succeeds, so trying again after a lost reply creates nothing twice.
  const ids = useRef(new Map<string, string>()).current;

  async function run(request: Request<E>): Promise<Reply<E> | undefined> {
    const key = JSON.stringify(request);
    const id = ids.get(key) ?? crypto.randomUUID();
    ids.set(key, id);
    setPending(count => count + 1);
    try {
      const reply = await write(endpoint, request, { id });
      ids.delete(key);
      if (done) {
        toastDone(typeof done === 'string' ? done : done(reply));
      }
      return reply;
    } catch (error) {
      toastProblem(problemOf(error));
      return undefined;
    } finally {
      setPending(count => count - 1);
    }
  }

  return { run, isPending: pending > 0 };
}
