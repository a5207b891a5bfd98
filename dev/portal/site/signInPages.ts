import { escapeHtml } from '../../../contract/html';
import { TEST_LOGINS } from '../logins';
import { page } from './page';

/** `refusedName` is the name of an attempt that has just failed. */
export function loginPage(refusedName?: string) {
  const logins = TEST_LOGINS.map(
    ({ name, password }) =>
      `<li><code>${escapeHtml(name)}</code> / <code>${escapeHtml(password)}</code></li>`,
  );
  return page(
    'Welcome back',
    `${refusedName === undefined ? '' : '<p role="alert">Wrong username or password.</p>'}
    <form method="post">
      <label for="name">Username</label>
      <input id="name" name="name" value="${escapeHtml(refusedName ?? '')}"
        autocomplete="username" autocapitalize="none" required>
      <label for="password">Password</label>
      <input id="password" name="password" type="password" autocomplete="current-password" required>
      <button>Log in</button>
    </form>
    <footer>Test logins:<ul>${logins.join('')}</ul></footer>`,
  );
}

export const consentPage = (name: string) =>
  page(
    'Hollowlog asks for access',
    `<p>You are logged in as <b>${escapeHtml(name)}</b>. The app will be able to read your notes,
    finds and watchlist, and to post logs in your name.</p>
    <form method="post">
      <button name="authorization_result" value="granted">Allow</button>
      <button name="authorization_result" value="denied" class="secondary">Decline</button>
    </form>`,
  );

export const expiredPage = () =>
  page('This request has expired', '<p>Go back to the app and start signing in again.</p>');
