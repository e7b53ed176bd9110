import { DAY_MS, LIMITS } from '@callmark/contract';
import { parseCookie } from 'cookie';
import type { Request, Response } from 'express';
import { refuseIf } from '../refusal';
import type { Settings } from '../settings';

export interface StaffCookie {
  /** The session's token. A write that carries it is refused unless it comes from the server's own pages. */
  read: (request: Request) => string | undefined;
  /** Refuses a page of another site, which could otherwise sign its visitor in as somebody else. */
  refuseOtherSites: (request: Request) => void;
  set: (response: Response, token: string) => void;
  clear: (response: Response) => void;
}

export function createStaffCookie({ PUBLIC_URL }: Settings): StaffCookie {
  const { origin, protocol } = new URL(PUBLIC_URL);
  // Only a loopback address may be plain http.
  const secure = protocol === 'https:';
  // The prefix stops a sibling subdomain from setting the cookie.
  const name = secure ? '__Host-callmark_staff' : 'callmark_staff';
  const options = { httpOnly: true, sameSite: 'strict', secure } as const;

  function requireOwnOrigin({ headers }: Request): void {
    refuseIf(headers.origin === origin ? null : 'wrong_origin');
  }

  return {
    read(request) {
      const token = parseCookie(request.headers.cookie ?? '')[name];
      if (token && request.method !== 'GET' && request.method !== 'HEAD') {
        requireOwnOrigin(request);
      }
      return token;
    },
    refuseOtherSites(request) {
      if (request.headers.origin !== undefined) {
        requireOwnOrigin(request);
      }
    },
    set(response, token) {
      const maxAge = LIMITS.staffSessionDays * DAY_MS;
      response.cookie(name, token, { ...options, maxAge });
    },
    clear(response) {
      response.clearCookie(name, options);
    },
  };
}
