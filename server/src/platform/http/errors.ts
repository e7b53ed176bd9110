import {
  type Language,
  LANGUAGES,
  STATUS_BY_CODE,
  wordRefusal,
} from '@callmark/contract';
import type { ErrorRequestHandler, Request } from 'express';
import { isOutage, unwrapped } from '../db/errors';
import { Refusal } from '../refusal';

export function languageOf(request: Request): Language {
  const best = request.acceptsLanguages(...LANGUAGES);
  return LANGUAGES.find(language => language === best) ?? 'en';
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  // Express and its body parser mark the caller's faults with a status.
  const status = error instanceof Error && 'status' in error && error.status;
  if (status === 413) {
    return new Refusal('body_too_large');
  }
  if (status === 400 || status === 415) {
    return new Refusal('unreadable_body');
  }
  return new Refusal(isOutage(error) ? 'unavailable' : 'internal');
}

export const answerError: ErrorRequestHandler = (
  error: unknown,
  request,
  response,
  _next,
) => {
  const { cause, details } = refusalFor(error);
  const body = wordRefusal(cause, languageOf(request), details.faults);
  const status = STATUS_BY_CODE[body.code];
  if (status >= 500) {
    request.log.error({ err: unwrapped(error) }, 'request failed');
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (details.retryAfterS) {
    response.setHeader('Retry-After', details.retryAfterS);
  }
  response.status(status).json({
    ...body,
    agencies: details.agencies,
    talentIds: details.talentIds,
  });
};
