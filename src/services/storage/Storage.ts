import type { Changes } from './Changes';
import { inTransaction, type Database, type DatabaseFile } from './Database';
import { loadRecords, type Records } from './load';
import { prepareSchema } from './schema';
import { statementsFor, type Memory } from './statements';

/** One connection and one queue, since overlapping transactions would break each other. */
export class Storage {
  private connection: Database | null = null;
  private isPrepared = false;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly file: DatabaseFile) {}

  load(): Promise<Records | null> {
    return this.enqueue(async () => {
      const db = await this.connect();
      const records = await loadRecords(db);
      // The process may have died straight after a deletion. A full disk must not stop the start.
      await emptyLog(db).catch(() => {});
      return records;
    });
  }

  /** Stores, in one transaction, the changed records as they are at the moment of the call. */
  save(changes: Changes, memory: Memory): Promise<void> {
    const statements = statementsFor(changes, memory);
    return this.enqueue(async () => {
      const db = await this.connect();
      await inTransaction(db, async () => {
        for (const [sql, params] of statements) await db.runAsync(sql, params);
      });
      if (changes.erase) await emptyLog(db);
    });
  }

  /** Throws a damaged file away. The next call starts a new one. */
  discard(): Promise<void> {
    return this.enqueue(async () => {
      const damaged = this.connection;
      this.connection = null;
      this.isPrepared = false;
      await damaged?.closeAsync();
      await this.file.remove();
    });
  }

  private enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(work, work);
    this.queue = result;
    return result;
  }

  private async connect(): Promise<Database> {
    this.connection ??= await this.file.open();
    if (!this.isPrepared) await prepareSchema(this.connection);
    this.isPrepared = true;
    return this.connection;
  }
}

/** Until then, deleted rows live on in the write-ahead log and in the pages that it will replace. */
async function emptyLog(db: Database): Promise<void> {
  const [result] = await db.getAllAsync<{ busy: number }>('PRAGMA wal_checkpoint(TRUNCATE)');
  if (result?.busy) throw new Error('database is locked');
}
