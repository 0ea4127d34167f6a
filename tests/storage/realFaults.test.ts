import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { life } from '../support/eachLife';
import { A, B, NOON } from '../support/Life';

const PAGE = 4096;

/** The database and its log. */
function bytesOnDisk() {
  const folder = path.dirname(life.path);
  return Buffer.concat(readdirSync(folder).map((name) => readFileSync(path.join(folder, name))));
}

async function alterClosedFile(alter) {
  await life.tracker.settled();
  life.file.close();
  const bytes = readFileSync(life.path);
  const altered = alter(bytes) ?? bytes;
  writeFileSync(life.path, altered);
  await life.restart();
  return altered;
}

async function wipeRootPageOf(table) {
  const page = await life.value(`SELECT rootpage FROM sqlite_schema WHERE name = '${table}'`);
  return (bytes) => bytes.fill(0xff, (page - 1) * PAGE, page * PAGE);
}

test.each([
  ['REPLACE INTO ScrollEvent', 20],
  ['REPLACE INTO DailyStat', 20],
  ['COMMIT', 21],
])('a process killed after %s leaves %i whole swipes', async (statement, swipes) => {
  const script = path.join(__dirname, 'swipeUntilKilled.ts');
  const { signal } = spawnSync(process.execPath, [
    '--import',
    'tsx',
    script,
    life.path,
    '20',
    statement,
  ]);
  expect(signal).toBe('SIGKILL');
  await life.launch({ clock: { ...NOON, t: NOON.t + 60_000 }, service: 'running' });
  expect([life.swipes, life.problem]).toEqual([swipes, null]);
  expect(await life.value(`SELECT count(*) FROM ScrollEvent WHERE kind = 'swipe'`)).toBe(swipes);
  expect(await life.value('PRAGMA integrity_check')).toBe('ok');
});

test('a full database is named as the cause, and loses nothing once there is room', async () => {
  await life.setUp({ swipes: 300 });
  life.file.connection.pragma('max_page_count = 1');
  life.scroll(A, 300);
  await life.tracker.settled();
  expect([life.problem, life.blocked]).toEqual(['full', [A, B]]);
  life.file.connection.pragma('max_page_count = 100000');
  await life.tracker.refresh();
  await life.restart();
  expect([life.problem, life.swipes]).toEqual([null, 300]);
});

describe('a file that cannot be read', () => {
  test.each([
    ['a wrecked header', async () => (bytes) => bytes.fill(7, 0, 16), 'damaged'],
    ['half a file', async () => (bytes) => bytes.subarray(0, 3 * PAGE + 100), 'damaged'],
    ['a wrecked table', () => wipeRootPageOf('DailyStat'), 'damaged'],
    ['a newer format', async () => (bytes) => void bytes.writeUInt32BE(99, 60), 'newer'],
  ])('%s is reported and untouched, and the Wall stands', async (_name, prepare, problem) => {
    await life.setUp({ swipes: 10 });
    life.scroll(A, 10);
    const bytes = await alterClosedFile(await prepare());
    life.wallCalls.length = 0;
    life.scroll(A, 2);
    await life.tracker.refresh();
    expect([life.problem, life.snapshot, life.wallCalls, life.blocked]).toEqual([
      problem,
      null,
      [],
      [A, B],
    ]);
    life.file.close();
    expect(readFileSync(life.path).equals(bytes)).toBe(true);
  });

  test('starting afresh gives a working file, and keeps the Wall', async () => {
    await life.setUp({ swipes: 10 });
    life.scroll(A, 10);
    await alterClosedFile((bytes) => bytes.fill(7));
    await life.tracker.startAfresh();
    await life.restart({ order: null });
    expect([life.problem, life.snapshot.status.consented, life.blocked]).toEqual([
      null,
      false,
      [A, B],
    ]);
  });

  test('a file from a newer version is never started afresh', async () => {
    await life.setUp();
    const bytes = await alterClosedFile((file) => void file.writeUInt32BE(99, 60));
    await life.tracker.startAfresh();
    expect(readFileSync(life.path).equals(bytes)).toBe(true);
  });

  test('a locked one is tried again at the next event, and the waiting swipes count', async () => {
    await life.setUp();
    life.file.close();
    const other = new Sqlite(life.path);
    other.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE');
    await life.restart();
    life.scroll(A, 3);
    await life.tracker.settled();
    expect(life.problem).toBe('inUse');
    other.close();
    life.scroll(A, 1);
    await life.tracker.settled();
    expect([life.problem, life.swipes]).toEqual([null, 4]);
  });
});

test('damage met by a write is reported, and starting afresh keeps what was read', async () => {
  await life.setUp({ swipes: 40 });
  life.scroll(A, 5);
  life.sleep();
  await alterClosedFile(await wipeRootPageOf('ScrollEvent'));
  life.scroll(A, 2);
  await life.tracker.settled();
  expect(life.problem).toBe('damaged');
  await life.tracker.startAfresh();
  await life.restart();
  expect([life.problem, life.tracker.week('2027-03-01').swipes, life.streak]).toEqual([
    null,
    7,
    [1, 1],
  ]);
  expect(life.snapshot.plan.limits.swipes).toBe(40);
});

describe('after a deletion', () => {
  async function fillHistory() {
    await life.setUp({ swipes: 2000 });
    for (let day = 0; day < 3; day++) {
      life.scroll(A, 400);
      await life.tracker.settled();
      life.sleep();
    }
    const ids = (await life.rows('SELECT id FROM ScrollEvent')).map(({ id }) => id);
    const traces = [...ids, `2027-03-02${A}`];
    const found = () => {
      const bytes = bytesOnDisk();
      return traces.filter((trace) => bytes.includes(trace)).length;
    };
    expect(found()).toBe(traces.length);
    return found;
  }

  test('no byte of it is left in the file or its log', async () => {
    const found = await fillHistory();
    await life.tracker.deleteHistory();
    expect(found()).toBe(0);
  });

  test('nor when it was asked for while writes were failing', async () => {
    const found = await fillHistory();
    life.failWrites();
    life.scroll(B, 5);
    expect(await life.tracker.deleteHistory()).toBe(false);
    life.scroll(A, 1);
    await life.tracker.settled();
    life.mend();
    await life.tracker.refresh();
    expect(found()).toBe(0);
    expect(await life.rows('SELECT DISTINCT packageName FROM ScrollEvent')).toEqual([
      { packageName: A },
    ]);
    expect(await life.rows('SELECT packageName, swipes FROM DailyStat')).toEqual([
      { packageName: A, swipes: 1 },
    ]);
  });

  test('nor when the process died before the log was emptied', async () => {
    const found = await fillHistory();
    life.afterSql = (sql) => sql === 'COMMIT' && new Promise(() => {});
    void life.tracker.deleteHistory();
    await new Promise(setImmediate);
    // The old connection stays open, since closing it would tidy up as a killed process does not.
    const killed = life.file;
    life.mend();
    await life.launch(life.phone.state);
    expect(found()).toBe(0);
    killed.close();
  });
});
