import { life } from '../support/eachLife';
import { A, B } from '../support/Life';

const storedSwipes = () =>
  life.rows(`SELECT (SELECT total(swipes) FROM DailyStat) AS counted,
    (SELECT count(*) FROM ScrollEvent WHERE kind = 'swipe') AS logged`);

test('a swipe is one transaction of two rows', async () => {
  await life.setUp();
  life.phone.swipe(A);
  life.phone.pass(1000);
  await life.tracker.settled();
  const sent = [];
  life.beforeSql = (sql) => sent.push(sql.split(' (')[0]);
  life.phone.swipe(A);
  await life.tracker.settled();
  expect(sent).toEqual(['BEGIN', 'REPLACE INTO ScrollEvent', 'REPLACE INTO DailyStat', 'COMMIT']);
});

test('the Wall does not wait for storage that hangs', async () => {
  await life.setUp({ swipes: 10 });
  let release;
  const hang = new Promise((resolve) => (release = resolve));
  life.beforeSql = () => hang;
  life.scroll(A, 1);
  await new Promise(setImmediate);
  life.scroll(A, 9);
  expect(life.blocked).toEqual([A, B]);
  release();
  expect(await storedSwipes()).toEqual([{ counted: 10, logged: 10 }]);
});

test('counting and blocking go on while writes fail, and the next event stores it all once', async () => {
  await life.setUp({ swipes: 10 });
  life.failWrites();
  life.scroll(A, 10);
  expect(await storedSwipes()).toEqual([{ counted: 0, logged: 0 }]);
  expect([life.swipes, life.blocked, life.problem]).toEqual([10, [A, B], 'failing']);
  life.mend();
  life.scroll(A, 1);
  expect(await storedSwipes()).toEqual([{ counted: 11, logged: 11 }]);
  expect(life.problem).toBeNull();
});

test('a Wall whose commit was lost survives a restart, and still fails the day', async () => {
  await life.setUp({ swipes: 10 });
  life.failWrites();
  life.scroll(A, 10);
  await life.tracker.settled();
  life.mend();
  await life.restart();
  expect([life.swipes, life.health, life.blocked]).toEqual([0, 0, [A, B]]);
  life.sleep();
  expect(life.streak).toEqual([0, 0]);
});

test('an order that the phone rejects is reported, and sent again', async () => {
  await life.setUp({ swipes: 10 });
  life.scroll(A, 9);
  jest.spyOn(life.phone, 'showWall').mockRejectedValueOnce(new Error('No context'));
  life.phone.swipe(A);
  await life.tracker.settled();
  expect([life.blocked, life.snapshot.wallUnavailable]).toEqual([[], true]);
  await life.tracker.refresh();
  expect([life.blocked, life.snapshot.wallUnavailable]).toEqual([[A, B], false]);
});
