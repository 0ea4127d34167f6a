import { bandOf } from '@/services/rules/health';

import { life } from '../support/eachLife';
import { A, B, C } from '../support/Life';

test('3. ten swipes of 150 leave health 93, green', async () => {
  await life.setUp();
  life.scroll(A, 10);
  expect([life.swipes, life.health, bandOf(life.health)]).toEqual([10, 93, 'green']);
  expect(await life.rows('SELECT swipes, foregroundSeconds FROM DailyStat')).toEqual([
    { swipes: 10, foregroundSeconds: 10 },
  ]);
});

test.each([
  [[200], 1],
  [[399], 1],
  [[400], 2],
  [[300, 300], 1],
])('4. swipes %j ms apart count %i', async (gaps, count) => {
  await life.setUp();
  life.phone.swipe(A);
  for (const gap of gaps) {
    life.phone.pass(gap);
    life.phone.swipe(A);
  }
  expect(life.swipes).toBe(count);
});

test('4. the debounce is per app, and deaf to the wall clock', async () => {
  await life.setUp();
  life.phone.swipe(A);
  life.phone.swipe(B);
  life.moveClock(0.1);
  life.phone.swipe(A);
  expect(life.swipes).toBe(2);
});

test('5. nothing is counted or stored for an unmonitored app, even if the phone sends it', async () => {
  await life.setUp();
  life.scroll(C, 3);
  life.phone.set({ monitored: [C] });
  life.scroll(C, 3);
  expect(life.swipes).toBe(0);
  expect(await life.rows('SELECT id FROM ScrollEvent UNION SELECT date FROM DailyStat')).toEqual(
    [],
  );
});

test('6. the Wall is ordered in the turn of the tenth swipe', async () => {
  await life.setUp({ swipes: 10 });
  life.scroll(A, 9);
  expect(life.wallCalls).toEqual([]);
  life.phone.swipe(A);
  expect(life.phone.wall).toMatchObject({
    packages: [A, B],
    date: '2027-03-01',
    title: 'Limit reached. Back tomorrow.',
    totals: 'Today: 10 swipes, 0 minutes',
    button: 'Go to home screen',
  });
  expect(await life.rows('SELECT wallActive, wallDate FROM AppState')).toEqual([
    { wallActive: 1, wallDate: '2027-03-01' },
  ]);
  expect(await life.value('SELECT min(blockedAt) FROM DailyStat')).toBe(life.phone.state.clock.t);
});

test('7. raising the limit does not lift the Wall', async () => {
  await life.setUp({ swipes: 10 });
  life.scroll(A, 10);
  await life.limit({ swipes: 500 });
  await life.restart();
  life.phone.set({ front: A });
  expect(life.phone.wall).not.toBeNull();
});

test('8. past midnight the Wall clears, the day closes over the limit and the streak resets', async () => {
  await life.setUp({ swipes: 10 });
  life.sleep();
  life.scroll(A, 10);
  life.moveClock(0.51);
  expect(life.wallCalls.at(-1)).toBeNull();
  expect(life.streak).toEqual([0, 1]);
  expect(await life.rows('SELECT date, totalSwipes, underLimit, closed FROM DayResult')).toEqual([
    { date: '2027-03-01', totalSwipes: 0, underLimit: 1, closed: 1 },
    { date: '2027-03-02', totalSwipes: 10, underLimit: 0, closed: 1 },
  ]);
});

test('9. three days under the limit make a streak of 3', async () => {
  await life.setUp();
  for (const swipes of [149, 0, 20]) {
    life.scroll(A, swipes);
    life.sleep();
  }
  expect(await life.rows('SELECT current, best, lastCountedDate FROM Streak')).toEqual([
    { current: 3, best: 3, lastCountedDate: '2027-03-03' },
  ]);
});

test('12. deleting history empties it and keeps the settings', async () => {
  await life.setUp({ swipes: 40 });
  life.scroll(A, 5);
  life.sleep();
  life.scroll(B, 5);
  expect(await life.tracker.deleteHistory()).toBe(true);
  await life.restart();
  for (const table of ['ScrollEvent', 'DailyStat', 'DayResult', 'Streak']) {
    expect(await life.rows(`SELECT * FROM ${table}`)).toEqual([]);
  }
  expect([life.tracker.week('2027-03-01').swipes, ...life.streak]).toEqual([0, 0, 0]);
  expect([life.phone.state.monitored, life.snapshot.plan.limits.swipes]).toEqual([[A, B], 40]);
});
