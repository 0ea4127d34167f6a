import { rmSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import type { Database, DatabaseFile } from '@/services/storage/Database';

/** expo-sqlite has no Node back end, so tests and tools run the app's SQL on better-sqlite3. */
export class NodeDatabaseFile implements DatabaseFile {
  private handle: Sqlite.Database | null = null;

  constructor(readonly path: string) {}

  get connection(): Sqlite.Database {
    this.handle ??= new Sqlite(this.path, { timeout: 0 });
    return this.handle;
  }

  async open(): Promise<Database> {
    const db = await call(() => this.connection);
    return {
      execAsync: (sql) => call(() => void db.exec(sql)),
      runAsync: (sql, params) => call(() => db.prepare(sql).run(params)),
      getAllAsync: <Row>(sql: string) => call(() => db.prepare<[], Row>(sql).all()),
      isInTransactionAsync: () => call(() => db.inTransaction),
      closeAsync: () => call(() => this.close()),
    };
  }

  async remove(): Promise<void> {
    rmSync(this.path);
  }

  close(): void {
    this.handle?.close();
    this.handle = null;
  }
}

async function call<Result>(work: () => Result): Promise<Result> {
  try {
    return work();
  } catch (error) {
    // Like expo-sqlite, pass on the message alone.
    throw new Error((error as Error).message);
  }
}
