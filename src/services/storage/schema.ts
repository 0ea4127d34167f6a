import { inTransaction, type Database } from './Database';
import { NewerFormatError } from './problems';

/** Step n leads from format n to n + 1. A released step never changes. Times are epoch ms. */
const MIGRATIONS = [
  `CREATE TABLE MonitoredApp (
     packageName TEXT PRIMARY KEY,
     label TEXT NOT NULL,
     enabled INTEGER NOT NULL,
     addedAt INTEGER NOT NULL,
     stopsTomorrow INTEGER NOT NULL
   ) STRICT;
   CREATE TABLE LimitRule (
     id TEXT PRIMARY KEY,
     scope TEXT NOT NULL,
     swipeLimit INTEGER NOT NULL,
     minutesLimit INTEGER,
     updatedAt INTEGER,
     heldSet INTEGER
   ) STRICT;
   CREATE TABLE ScrollEvent (
     id TEXT NOT NULL,
     packageName TEXT NOT NULL,
     occurredAt INTEGER NOT NULL,
     kind TEXT NOT NULL,
     PRIMARY KEY (occurredAt, id)
   ) STRICT, WITHOUT ROWID;
   CREATE TABLE DailyStat (
     date TEXT NOT NULL,
     packageName TEXT NOT NULL,
     swipes INTEGER NOT NULL,
     foregroundMs INTEGER NOT NULL,
     foregroundSeconds INTEGER GENERATED ALWAYS AS (foregroundMs / 1000),
     blockedAt INTEGER,
     PRIMARY KEY (date, packageName)
   ) STRICT, WITHOUT ROWID;
   CREATE TABLE DayResult (
     date TEXT PRIMARY KEY,
     totalSwipes INTEGER NOT NULL,
     totalMinutes INTEGER NOT NULL,
     underLimit INTEGER NOT NULL,
     closed INTEGER NOT NULL,
     trackingOff INTEGER NOT NULL,
     reachedSwipes INTEGER NOT NULL,
     reachedMinutes INTEGER NOT NULL
   ) STRICT, WITHOUT ROWID;
   CREATE TABLE Streak (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     current INTEGER NOT NULL,
     best INTEGER NOT NULL,
     lastCountedDate TEXT
   ) STRICT;
   CREATE TABLE AppState (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     accessibilityEnabled INTEGER NOT NULL,
     overlayPermission INTEGER NOT NULL,
     onboardingDone INTEGER NOT NULL,
     wallActive INTEGER NOT NULL,
     wallDate TEXT,
     consented INTEGER NOT NULL,
     overlaySkipped INTEGER NOT NULL,
     today TEXT NOT NULL,
     trackingSince TEXT,
     lastHeardOn TEXT,
     heldOn TEXT
   ) STRICT;`,
];

/** Brings the file to the present format. One from a newer version is refused before any write. */
export async function prepareSchema(db: Database): Promise<void> {
  await db.execAsync('PRAGMA synchronous = FULL; PRAGMA secure_delete = ON');
  const [header] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  const format = header?.user_version ?? 0;
  if (format > MIGRATIONS.length) throw new NewerFormatError(`Database format ${format}`);
  await db.execAsync('PRAGMA journal_mode = WAL');
  if (format === MIGRATIONS.length) return;
  await inTransaction(db, () =>
    db.execAsync(
      `${MIGRATIONS.slice(format).join('\n')} PRAGMA user_version = ${MIGRATIONS.length}`,
    ),
  );
}
