import { openDatabase as openSqlite } from '@/lib/device/database';
import type { SqlConnection } from '@/lib/services';

/** Long enough for the page before a reload to let go. */
const PATIENCE_MS = 2_000;

/** SQLite in the browser serves one tab. The lock is held until this one closes. */
function claimDatabase(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(
        'database',
        { signal: AbortSignal.timeout(PATIENCE_MS) },
        () => new Promise(() => resolve()),
      )
      .catch(() => reject(new Error('Hollowlog is open in another tab. Close that one first.')));
  });
}

let connection: SqlConnection | undefined;

export async function openDatabase(): Promise<SqlConnection> {
  if (connection) return connection;
  await claimDatabase();
  return (connection = await openSqlite());
}
