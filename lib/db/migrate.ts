import type { SqlConnection } from '../services';
import firstSchema from './migrations/001-first-schema';

/** A migration's place in this list is its number. A released one is never edited. */
const MIGRATIONS = [firstSchema];

export async function migrate(
  connection: SqlConnection,
  atomically: (work: () => Promise<void>) => Promise<void>,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error('Your caches were saved by a newer Hollowlog. Update the app to open them.');
  }
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await atomically(() => connection.execAsync(`${sql} PRAGMA user_version = ${index + 1};`));
  }
}
