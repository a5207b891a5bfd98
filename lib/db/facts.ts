/** Single values that must change in the same transaction as the rows that they describe. */
import type { Reader, Transaction } from './database';

type Fact = 'marksAccountId' | 'refreshStartedAt';

export async function readFact(db: Reader, name: Fact): Promise<string | undefined> {
  const [row] = await db.all<{ value: string }>('SELECT value FROM facts WHERE name = ?', name);
  return row?.value;
}

export async function writeFact(tx: Transaction, name: Fact, value: string | null): Promise<void> {
  await (value === null
    ? tx.run('DELETE FROM facts WHERE name = ?', name)
    : tx.run('REPLACE INTO facts VALUES (?, ?)', name, value));
}
