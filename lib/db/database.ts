import { chunks, createQueue } from '../async';
import type { SqlConnection, SqlValue } from '../services';
import { migrate } from './migrate';

/** What a write may change. Screens that show a topic read it again after such a write. */
export const TOPICS = ['caches', 'notes', 'images', 'logs', 'refresh'] as const;
export type Topic = (typeof TOPICS)[number];

export interface Reader {
  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Reader {
  run(sql: string, ...params: SqlValue[]): ReturnType<SqlConnection['runAsync']>;
}

export interface Database extends Reader {
  /** All or nothing. The work must use `tx`: the database itself is waiting for it. */
  write<Result>(topics: Topic[], work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Rewrites the file, so that nothing of deleted rows stays in it. */
  compact(): Promise<void>;
}

/**
 * Overlapping transactions on one connection roll back each other's work, and a read in the middle
 * of one sees rows that may never be committed. So everything takes its turn in one queue.
 */
export async function openDatabase(
  connection: SqlConnection,
  onChange: (topics: Topic[]) => void,
): Promise<Database> {
  const inTurn = createQueue();
  const tx: Transaction = {
    all: (sql, ...params) => connection.getAllAsync(sql, params),
    run: (sql, ...params) => connection.runAsync(sql, params),
  };

  async function atomically<Result>(work: () => Promise<Result>): Promise<Result> {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await work();
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // After some errors, a full disk among them, SQLite has already rolled back.
      await connection.execAsync('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  await migrate(connection, atomically);

  return {
    all: (sql, ...params) => inTurn(() => tx.all(sql, ...params)),
    async write(topics, work) {
      const result = await inTurn(() => atomically(() => work(tx)));
      onChange(topics);
      return result;
    },
    compact: () => inTurn(() => connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}

export type Row = Record<string, SqlValue>;

const ROWS_PER_STATEMENT = 250;

/** Inserts rows that all have the same keys, many to a statement. `clause` follows the values. */
export async function insertRows(tx: Transaction, table: string, rows: Row[], clause = '') {
  const columns = Object.keys(rows[0] ?? {});
  const slots = `(${columns.map(() => '?').join()})`;
  for (const some of chunks(rows, ROWS_PER_STATEMENT)) {
    await tx.run(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${some.map(() => slots).join()} ${clause}`,
      ...some.flatMap((row) => Object.values(row)),
    );
  }
}

/** Inserts rows, or overwrites them where they exist, sparing the `kept` columns. */
export function upsertRows(tx: Transaction, table: string, rows: Row[], kept: string[]) {
  const updates = Object.keys(rows[0] ?? {})
    .filter((column) => !kept.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  return insertRows(tx, table, rows, `ON CONFLICT DO UPDATE SET ${updates.join()}`);
}

/** For `IN ${LIST}`, where the parameter is a JSON array of any length. */
export const LIST = '(SELECT value FROM json_each(?))';
