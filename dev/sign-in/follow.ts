/** Does what the phone's sheet does, choosing `subject`, and stops short of the first address under `goal`. */
export async function followSignIn(
  start: Response,
  subject: string,
  goal: string,
): Promise<Record<string, string>> {
  const cookies = new Map<string, string>();
  for (let answer = start; ;) {
    const location = answer.headers.get('location');
    if (!location) {
      throw new Error(`${answer.url} answered ${answer.status}`);
    }
    const address = new URL(location, answer.url);
    if (address.href.startsWith(goal)) {
      return Object.fromEntries(address.searchParams);
    }
    answer = await fetch(address, {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
      ...(address.pathname.startsWith('/interaction/') && {
        method: 'POST',
        body: new URLSearchParams({ subject }),
      }),
    });
    for (const cookie of answer.headers.getSetCookie()) {
      cookies.set(cookie.replace(/[=].*/, ''), cookie.replace(/;.*/, ''));
    }
  }
}
