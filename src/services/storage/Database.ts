export type SqlValue = string | number | null;

/** The part of expo-sqlite's asynchronous API in use. Tests and tools supply it from Node. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<Database>;
  remove(): Promise<void>;
}

/** expo-sqlite's own helper reports a full disk as a failed rollback, which hides the cause. */
export async function inTransaction(db: Database, work: () => Promise<void>): Promise<void> {
  try {
    await db.execAsync('BEGIN');
    await work();
    await db.execAsync('COMMIT');
  } catch (error) {
    if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
    throw error;
  }
}
