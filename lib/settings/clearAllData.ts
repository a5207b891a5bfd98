import { TOPICS } from '../db/database';
import type { Runtime } from '../runtime';

/** Leaves no row, file or token. Work under way is stopped first, so that it can add none back. */
export async function clearAllData({ db, jobs, images, session, settings, services }: Runtime) {
  await jobs.cancelAll();
  await db.write([...TOPICS], async (tx) => {
    await tx.run('PRAGMA defer_foreign_keys = ON');
    const tables = await tx.all<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    );
    for (const { name } of tables) await tx.run(`DELETE FROM ${name}`);
  });
  await images.start();
  services.baseMap?.clearTiles();
  await settings.reset();
  // With no way to the server the phone is still cleared, and nobody can use the server's copy.
  await session.signOut().catch(session.forget);
  await db.compact();
}
