import { DAY_MS } from '@/native/localTime';
import { limitsToday } from '@/services/rules/plan';

import { life } from '../support/eachLife';
import { A, B, HOUR, MINUTE, NOON } from '../support/Life';

const frozenDates = async () =>
  (await life.rows('SELECT date FROM DayResult WHERE trackingOff')).map(({ date }) =>
    date.slice(8),
  );

describe('minutes', () => {
  test('are split at local midnight', async () => {
    await life.setUp();
    life.phone.setClock({ utcOffsetMinutes: 11 * 60 + 58 });
    life.watch(A, 5 * MINUTE);
    expect(await life.rows('SELECT date, foregroundSeconds AS seconds FROM DailyStat')).toEqual([
      { date: '2027-03-01', seconds: 120 },
      { date: '2027-03-02', seconds: 180 },
    ]);
  });

  test('are split there even when the wake-up never comes', async () => {
    await life.setUp();
    life.phone.requestWake = async () => {};
    life.phone.set({ clock: { ...NOON, utcOffsetMinutes: 11 * 60 + 58 } });
    life.watch(A, 5 * MINUTE);
    expect(life.seconds).toBe(180);
  });

  test('ignore a change of the clock', async () => {
    await life.setUp();
    life.phone.set({ front: A });
    life.phone.pass(7000);
    life.moveClock(3);
    life.watch(A, 4000);
    expect(life.seconds).toBe(4);
    life.moveClock(-3);
    expect(life.seconds).toBe(7);
  });

  test('lose at most 15 s to a killed process', async () => {
    await life.setUp();
    life.phone.set({ front: A });
    life.phone.pass(59_999);
    await life.tracker.settled();
    await life.restart();
    expect(life.seconds).toBe(45);
  });

  test('ask for one wake-up in a day with no monitored app in front', async () => {
    await life.setUp();
    const requestWake = jest.spyOn(life.phone, 'requestWake');
    for (let hour = 0; hour < 24; hour++) {
      life.watch('org.example.other', HOUR);
      await life.tracker.refresh();
    }
    expect(requestWake).toHaveBeenCalledTimes(1);
  });
});

describe('the streak', () => {
  test('starts with the first day of tracking', async () => {
    await life.launch({ clock: NOON });
    await life.tracker.giveConsent();
    await life.pick(A);
    life.sleep(3);
    life.phone.set({ service: 'running' });
    life.sleep();
    expect(life.streak).toEqual([1, 1]);
  });

  test('counts days with the phone off as unused', async () => {
    await life.setUp();
    await life.restart({ awayMs: 4 * DAY_MS, bootedAgo: MINUTE });
    expect(life.streak).toEqual([4, 4]);
  });

  test('is frozen on each day with the service off', async () => {
    await life.setUp();
    life.sleep();
    life.phone.set({ service: 'off' });
    life.sleep(2);
    life.phone.set({ service: 'running' });
    life.sleep(2);
    expect([life.streak, await frozenDates()]).toEqual([
      [2, 2],
      ['02', '03', '04'],
    ]);
  });

  test('is reset by a limit reached before the service went off', async () => {
    await life.setUp({ swipes: 10 });
    life.sleep();
    life.scroll(A, 10);
    life.phone.set({ service: 'off' });
    life.sleep();
    expect(life.streak).toEqual([0, 1]);
  });

  test('is frozen since the service was last heard from, if found off with no notice', async () => {
    await life.setUp();
    life.sleep();
    await life.tracker.settled();
    await life.restart({ awayMs: 2 * DAY_MS, bootedAgo: MINUTE, service: 'off' });
    expect([life.streak, await frozenDates()]).toEqual([
      [1, 1],
      ['02', '03', '04'],
    ]);
  });

  test('is frozen on whole days since boot in which the service was not running', async () => {
    await life.setUp();
    await life.restart({ awayMs: 5 * DAY_MS, bootedAgo: 3 * DAY_MS });
    expect([life.streak, await frozenDates()]).toEqual([
      [3, 3],
      ['04', '05'],
    ]);
  });

  test('is not frozen by a service that is dead for a moment, but is by a whole day', async () => {
    await life.setUp();
    await life.restart({ service: 'stalled' });
    life.phone.set({ service: 'running' });
    life.sleep();
    life.phone.set({ service: 'stalled' });
    life.sleep(2);
    expect([life.streak, await frozenDates()]).toEqual([[2, 2], ['03']]);
  });

  test('falls when a wrong clock is put right, and those days can still be earned', async () => {
    await life.setUp();
    life.phone.set({ service: 'off' });
    life.moveClock(10);
    life.moveClock(-10);
    life.phone.set({ service: 'running' });
    life.sleep(3);
    expect(life.streak).toEqual([2, 2]);
    life.moveClock(100);
    life.moveClock(-100);
    expect(life.streak).toEqual([2, 2]);
  });

  test('gains nothing from a clock that starts in 1970', async () => {
    await life.setUp();
    life.sleep();
    life.moveClock(-20_000);
    life.moveClock(20_000);
    expect(life.streak).toEqual([1, 1]);
  });

  test('grows after a set-up under a clock that ran ahead', async () => {
    await life.setUp();
    life.moveClock(-400);
    life.sleep(2);
    expect(life.streak).toEqual([2, 2]);
  });
});

describe('when the date moves back', () => {
  test('the Wall stays until the next midnight, without failing the earlier day', async () => {
    await life.setUp({ swipes: 10 });
    life.scroll(A, 4);
    life.sleep();
    life.scroll(A, 10);
    life.phone.setClock({ utcOffsetMinutes: -13 * 60 });
    await life.tracker.settled();
    await life.restart();
    expect([life.phone.state.order.date, life.blocked, life.swipes]).toEqual([
      '2027-03-01',
      [A, B],
      4,
    ]);

    life.sleep();
    expect([life.blocked, life.swipes, life.streak]).toEqual([[A, B], 10, [1, 1]]);
    life.sleep();
    expect([life.blocked, life.streak]).toEqual([[], [0, 1]]);
  });

  test('meeting the Wall there does not judge that day by a later, lower limit', async () => {
    await life.setUp();
    life.scroll(A, 20);
    life.sleep();
    await life.limit({ swipes: 10 });
    life.scroll(A, 10);
    life.moveClock(-1);
    life.watch(A, MINUTE);
    life.sleep();
    expect(life.streak).toEqual([1, 1]);
  });

  test('a limit reached before the first day still ends the streak', async () => {
    await life.setUp({ swipes: 10 });
    life.moveClock(-3);
    life.sleep(2);
    life.scroll(A, 10);
    life.sleep();
    expect(life.streak).toEqual([0, 2]);
  });

  test('the blocks of a date that returns come back', async () => {
    await life.setUp({ swipes: 10 });
    life.scroll(A, 10);
    life.moveClock(30);
    await life.limit({ swipes: 500 });
    await life.restart();
    life.moveClock(-30);
    expect([life.blocked, life.swipes, life.health]).toEqual([[A, B], 10, 0]);
  });

  test('and forward again, a raise is still waiting', async () => {
    await life.setUp({ swipes: 10 });
    life.scroll(A, 9);
    await life.limit({ swipes: 500 });
    life.moveClock(-1);
    life.moveClock(1);
    expect(limitsToday(life.snapshot.plan).swipes).toBe(10);
  });

  test('a late event is not taken for that', async () => {
    await life.setUp({ swipes: 10 });
    life.scroll(A, 10);
    const stale = { type: 'swipe', packageName: B, ...life.phone.state.clock };
    life.sleep();
    jest.spyOn(life.phone, 'drainEvents').mockReturnValueOnce([stale]);
    await life.tracker.refresh();
    expect([life.blocked, life.swipes]).toEqual([[], 1]);
  });
});

describe('retention', () => {
  test('events go after 35 days', async () => {
    await life.setUp();
    life.scroll(A, 1);
    life.sleep(35);
    expect(await life.value('SELECT count(*) FROM ScrollEvent')).toBe(3);
    life.sleep();
    expect(await life.value('SELECT count(*) FROM ScrollEvent')).toBe(0);
  });

  test('stats go after a year, at most seven dates a night, and never on a jump', async () => {
    await life.setUp();
    for (let day = 0; day < 10; day++) {
      life.scroll(A, 1);
      life.sleep();
    }
    const oldest = () => life.value('SELECT min(date) FROM DailyStat');
    life.moveClock(355);
    life.sleep();
    expect([life.snapshot.today.date, await oldest()]).toEqual(['2028-03-01', '2027-03-01']);
    life.sleep();
    expect(await oldest()).toBe('2027-03-02');
    life.moveClock(1000);
    expect(await oldest()).toBe('2027-03-02');
    life.sleep();
    expect(await oldest()).toBe('2027-03-09');
    expect(await life.value('SELECT total(totalSwipes) FROM DayResult')).toBe(10);
  });
});
