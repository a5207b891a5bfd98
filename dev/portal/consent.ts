import type { Login } from './logins';

/** Follows redirects inside the portal with its session cookie, and gives the address reached. */
function portalVisitor(portalOrigin: string) {
  let cookie = '';
  return async function visit(url: URL, form?: Record<string, string>): Promise<URL> {
    if (url.origin !== portalOrigin) return url;
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { cookie },
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    });
    await response.arrayBuffer();
    cookie = response.headers.get('set-cookie')?.split(';')[0] ?? cookie;
    const location = response.headers.get('location');
    return location ? visit(new URL(location)) : url;
  };
}

/** Walks the login and consent pages as a user would, and gives the callback address. */
export async function answerConsent(
  authorizeUrl: string | URL,
  { name, password }: Login,
  allow = true,
): Promise<URL> {
  const start = new URL(authorizeUrl);
  const visit = portalVisitor(start.origin);

  const afterLogin = await visit(await visit(start), { name, password });
  const callback = await visit(afterLogin, { authorization_result: allow ? 'granted' : 'denied' });
  if (callback.origin === start.origin) {
    throw new Error(`Signing in as ${name} stopped at ${callback.pathname}.`);
  }
  if (!allow && !callback.searchParams.has('error')) {
    throw new Error(`${name} has consented before, so the portal did not ask.`);
  }
  return callback;
}
