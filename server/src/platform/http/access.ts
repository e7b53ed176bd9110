import type { Access, Endpoint } from '@callmark/contract';
import type { Request } from 'express';
import { BACKGROUND_TOKEN_PREFIX, type Caller, rightsOf } from '../caller';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { withoutConfidential } from './confidential';
import { toJson } from './json-text';
import { createStaffCookie } from './staff-cookie';

/** False where confidential fields are left out of the caller's answers. */
export function seesAll({ access }: Endpoint, caller?: Caller): boolean {
  return (
    !caller || access !== 'agency' || rightsOf(caller).allows('confidential')
  );
}

function authorize(endpoint: Endpoint, caller: Caller): void {
  const { access, permission, produces } = endpoint;
  if (
    access === 'agency' &&
    caller.kind === 'staff' &&
    caller.mustAddAuthenticator
  ) {
    throw new Refusal('authenticator_required');
  }
  // Nothing can be left out of an export. An uploaded file is judged by the record that names it.
  const isExport = produces && permission !== 'files.read';
  if (
    !rightsOf(caller).allows(permission) ||
    (isExport && !seesAll(endpoint, caller))
  ) {
    throw new Refusal('forbidden');
  }
}

/** Finds who is calling, and refuses unless they may use the endpoint. */
export function createIdentify({
  authenticate,
  settings,
}: Context): (
  endpoint: Endpoint,
  request: Request,
) => Promise<Caller | undefined> {
  const cookie = createStaffCookie(settings);

  function findCaller(
    access: Exclude<Access, 'public'>,
    request: Request,
  ): Promise<Caller | undefined> | undefined {
    const bearer = /^Bearer +(\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    if (access === 'talent' && bearer?.startsWith(BACKGROUND_TOKEN_PREFIX)) {
      return authenticate.background(bearer);
    }
    if (bearer && access !== 'staff') {
      return authenticate[access](bearer);
    }
    const session = access !== 'talent' && cookie.read(request);
    return session ? authenticate.staff(session) : undefined;
  }

  return async (endpoint, request) => {
    if (endpoint.access === 'public') {
      return undefined;
    }
    const caller = await findCaller(endpoint.access, request);
    if (!caller) {
      throw new Refusal('unauthenticated');
    }
    authorize(endpoint, caller);
    return caller;
  };
}

/** The JSON of as much of a reply as the caller may see. */
export function visibleJson(
  endpoint: Endpoint,
  caller: Caller | undefined,
  reply: unknown,
): string {
  const json = toJson(reply);
  return endpoint.response && !seesAll(endpoint, caller)
    ? toJson(withoutConfidential(endpoint.response).parse(JSON.parse(json)))
    : json;
}
