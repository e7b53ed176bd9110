import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import pLimit, { type LimitFunction } from 'p-limit';
import { type Caller, rightsOf } from '../caller';
import { Refusal, refuseIf } from '../refusal';

const SMALL_BYTES = 64 * 1024;
const MAX_BYTES = 2 * 1024 * 1024;
/** The largest form has 20,600, and a thousand shifts sent back whole have 36,000. */
const MAX_VALUES = 50_000;
const MAX_DEPTH = 16;
const LARGE_AT_ONCE = 4;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_MAP, CLOSE_MAP] =
  Buffer.from('"\\,[]{}');

/** Parsed and checked, a body of tiny values takes a hundred times its size. */
function checkJsonLimits(json: Buffer): void {
  let values = 0;
  let depth = 0;
  let inText = false;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      inText = !inText;
    } else if (inText) {
      at += Number(byte === BACKSLASH);
    } else {
      const opens = byte === OPEN_LIST || byte === OPEN_MAP;
      const closes = byte === CLOSE_LIST || byte === CLOSE_MAP;
      depth += Number(opens) - Number(closes);
      values += Number(opens || byte === COMMA);
      if (depth > MAX_DEPTH || values > MAX_VALUES) {
        throw new Refusal('body_too_large');
      }
    }
  }
}

function readerUpTo(
  limit: number,
): (request: Request, response: Response) => Promise<void> {
  return promisify(
    express.json({
      limit,
      type: () => true,
      // Otherwise 2 kB on the wire could take 2 MB here.
      inflate: false,
      verify(_request, _response, json, charset) {
        refuseIf(charset === 'utf-8' ? null : 'unreadable_body');
        checkJsonLimits(json);
      },
    }),
  );
}

const readSmall = readerUpTo(SMALL_BYTES);
const readLarge = readerUpTo(MAX_BYTES);

const queues = new Map<string, { limit: LimitFunction; size: number }>();

/** Waits for one of the sender's slots, and keeps it until the answer is sent. */
function waitForSlot(sender: string, response: Response): Promise<void> {
  const queue = queues.get(sender) ?? { limit: pLimit(LARGE_AT_ONCE), size: 0 };
  queues.set(sender, queue);
  queue.size++;
  return new Promise(begin =>
    queue.limit(async () => {
      begin();
      await finished(response).catch(() => {});
      if (--queue.size === 0) {
        queues.delete(sender);
      }
    }),
  );
}

/** Sets `request.body`. Only a known caller may send large bodies, which are read a few at a time. */
export async function readJson(
  request: Request,
  response: Response,
  caller: Caller | undefined,
): Promise<void> {
  if (!caller || Number(request.headers['content-length']) <= SMALL_BYTES) {
    return readSmall(request, response);
  }
  await waitForSlot(
    rightsOf(caller).onlyTalentId ?? caller.agency.id,
    response,
  );
  return readLarge(request, response);
}
