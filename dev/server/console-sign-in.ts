import { STAFF_ROLES, staffEndpoints } from '@callmark/contract';
import { sendRequest } from '@callmark/contract/client';
import type { Connect } from 'vite';
import { CONSOLE_PATH } from '../../server/src/platform/http/console';
import { PASSWORD, STAFF } from '../sample/people';

/** Answers `/ROLE/PAGE` by signing in as that role and leading to that page. A cookie holds for every port of its host. */
export function signInToConsole(url: string): Connect.NextHandleFunction {
  return (request, response, next) => {
    const [, asked, page = ''] = request.url?.split('/') ?? [];
    const role = STAFF_ROLES.find(each => each === asked);
    if (!role) {
      next();
      return;
    }
    const body = { email: STAFF[role].email, password: PASSWORD };
    sendRequest({ url }, staffEndpoints.login, { body })
      .then(({ headers }) => {
        response.writeHead(303, {
          'Set-Cookie': headers.getSetCookie(),
          Location: `${url}${CONSOLE_PATH}/${page}`,
        });
        response.end();
      })
      .catch(next);
  };
}
