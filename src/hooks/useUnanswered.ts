import { useState } from 'react';
import { UnreachableError } from '../services/api/errors';

/** Wraps a call, and says whether one went unanswered, so that the server may have acted on it. */
export function useUnanswered<Body>(
  call: (body: Body) => Promise<void>,
): [send: (body: Body) => Promise<void>, unanswered: boolean] {
  const [unanswered, setUnanswered] = useState(false);
  const send = (body: Body): Promise<void> =>
    call(body).catch((error: unknown) => {
      if (error instanceof UnreachableError) {
        setUnanswered(true);
      }
      throw error;
    });
  return [send, unanswered];
}
