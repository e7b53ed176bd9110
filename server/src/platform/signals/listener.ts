import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Context } from '../context';
import { unwrapped } from '../db/errors';
import { type Signal, SIGNAL_CHANNEL } from './signal';

const PROBE_MS = 10_000;
const END_TIMEOUT_MS = 1000;
const FIRST_RETRY_MS = 50;
const MAX_RETRY_MS = 500;

interface SignalHandler {
  onSignal: (signal: Signal) => void;
  /** Signals sent while the connection was down are gone for good. */
  catchUp: () => Promise<void>;
}

/** Receives every process's signals, on a connection of its own. Resolves once listening, with a way to stop. */
export async function listen(
  { pool, log }: Context,
  { onSignal, catchUp }: SignalHandler,
): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  let retryMs = FIRST_RETRY_MS;

  /** Rejects when the connection is lost, or on stopping. */
  async function connection(onListening: () => unknown): Promise<never> {
    const client = new pg.Client({
      connectionString: pool.options.connectionString,
      application_name: 'callmark-listener',
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    const lost = new AbortController();
    const signal = AbortSignal.any([lost.signal, stopping.signal]);
    client.on('error', error => lost.abort(error));
    client.on('notification', ({ payload = '' }) => {
      try {
        onSignal(JSON.parse(payload) as Signal);
      } catch (err) {
        log.warn({ err }, 'a signal could not be read');
      }
    });
    try {
      await client.connect();
      await client.query(`listen ${SIGNAL_CHANNEL}`);
      await onListening();
      retryMs = FIRST_RETRY_MS;
      // A connection that a network drops in silence fails only when it is used.
      for (;;) {
        await sleep(PROBE_MS, null, { signal });
        await client.query(`listen ${SIGNAL_CHANNEL}`);
      }
    } catch (error) {
      throw lost.signal.reason ?? error;
    } finally {
      // If the network has gone silent, `end` never resolves.
      await Promise.race([
        client.end(),
        sleep(END_TIMEOUT_MS, null, { ref: false }),
      ]);
    }
  }

  async function reconnectAfter(firstError: unknown): Promise<void> {
    const { signal } = stopping;
    for (let error = firstError; !signal.aborted;) {
      log.warn({ err: unwrapped(error) }, 'the listener lost the database');
      error = await sleep(retryMs, null, { signal })
        .then(() => connection(catchUp))
        .catch((next: unknown) => next);
      retryMs = Math.min(retryMs * 2, MAX_RETRY_MS);
    }
  }

  return new Promise((resolve, reject) => {
    const first: Promise<never> = connection(() => {
      const stopped = first.catch(reconnectAfter);
      resolve(() => {
        stopping.abort();
        return stopped;
      });
    });
    first.catch(reject);
  });
}
