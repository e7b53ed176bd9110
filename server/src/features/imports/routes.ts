import {
  agencyEndpoints,
  type ImportKind,
  type ImportProgress,
  type ImportReport,
  memoize,
  PROGRESS_TYPE,
} from '@callmark/contract';
import type { Request, Response } from 'express';
import pLimit from 'p-limit';
import type { AgencyCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { languageOf } from '../../platform/http/errors';
import type { Route } from '../../platform/http/route';
import { Refusal, refuseIf } from '../../platform/refusal';
import { countWaiting, inviteWaiting } from '../membership/waiting-invitations';
import { readFile } from './files/read-file';
import { runImport } from './run-import';
import { receiveSheet } from './upload';

const LISTED = 1000;
const PROGRESS_MS = 250;
const MAX_WAITING = 5;
/** A larger file may take hundreds of megabytes, so a process takes few of them at once. */
const SMALL_BYTES = 256 * 1024;
const LARGE_AT_ONCE = 2;

/** Sends the latest progress a few times a second, which also keeps a proxy from giving up. */
async function withProgress<Result>(
  request: Request,
  response: Response,
  work: (onProgress: (progress: ImportProgress) => void) => Promise<Result>,
): Promise<Result> {
  let latest: ImportProgress = { stage: 'reading', done: 0, total: 0 };
  function send(): void {
    if (!response.headersSent) {
      response.type(PROGRESS_TYPE).setHeader('X-Accel-Buffering', 'no');
    }
    response.write(`${JSON.stringify(latest)}\n`);
  }

  const isWanted = request.accepts('json', PROGRESS_TYPE) === PROGRESS_TYPE;
  const timer = isWanted ? setInterval(send, PROGRESS_MS) : undefined;
  return work(progress => {
    // Nobody would learn what was stored, or get its invitation codes.
    refuseIf(response.destroyed ? 'unreadable_body' : null);
    latest = progress;
  }).finally(() => clearInterval(timer));
}

interface Upload {
  caller: AgencyCaller;
  request: Request;
  response: Response;
}

export function importRoutes(
  route: Route,
  { db, mailer, admission }: Context,
): void {
  const delivery = mailer ? 'by_mail' : 'by_hand';
  const queueOf = memoize((_agencyId: string) => pLimit(1));
  const amongLarge = pLimit(LARGE_AT_ONCE);

  async function importUpload(
    kind: ImportKind,
    { caller, request, response }: Upload,
  ): Promise<ImportReport> {
    refuseIf(response.destroyed ? 'unreadable_body' : null);
    const { bytes, options } = await receiveSheet(request, response);
    const language = languageOf(request);
    const job = { kind, caller, options, language, listed: LISTED };
    return withProgress(request, response, onProgress => {
      const run = (): Promise<ImportReport> =>
        admission.write(caller, () =>
          runImport(db, {
            ...job,
            tables: readFile(bytes, options.encoding),
            delivery,
            onProgress,
          }),
        );
      return bytes.length > SMALL_BYTES ? amongLarge(run) : run();
    });
  }

  function inTurn(kind: ImportKind, upload: Upload): Promise<ImportReport> {
    const queue = queueOf(upload.caller.agency.id);
    if (queue.pendingCount >= MAX_WAITING) {
      throw new Refusal('too_many', { retryAfterS: 10 });
    }
    return queue(importUpload, kind, upload);
  }

  route(agencyEndpoints.importTalent, call => inTurn('talent', call), {
    takesOwnTurn: true,
  });
  route(agencyEndpoints.importShifts, call => inTurn('shifts', call), {
    takesOwnTurn: true,
  });
  route(agencyEndpoints.countWaitingInvitations, async ({ caller }) => ({
    waiting: await countWaiting(db, caller),
  }));
  route(agencyEndpoints.sendWaitingInvitations, ({ caller }) =>
    db.transaction(tx => inviteWaiting(tx, caller, delivery)),
  );
}
