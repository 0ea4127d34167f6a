import { limitsToday, waitingChanges } from '@/services/rules/plan';

import { life } from '../support/eachLife';
import { A, B, C, MINUTE } from '../support/Life';

const waiting = () => waitingChanges(life.snapshot.plan);

describe('limits', () => {
  test('150 applies before any limit is saved, and nothing before consent', async () => {
    await life.launch();
    await life.pick(A);
    life.scroll(A, 5);
    expect([life.swipes, life.phone.state.monitored]).toEqual([0, []]);
    await life.tracker.giveConsent();
    life.scroll(A, 149);
    expect([life.blocked, life.health]).toEqual([[], 1]);
    life.scroll(A, 1);
    expect([life.blocked, life.health]).toEqual([[A], 0]);
  });

  test('the shared limit is the sum across apps', async () => {
    await life.setUp({ swipes: 10 });
    life.scroll(A, 6);
    life.scroll(B, 4);
    expect(life.blocked).toEqual([A, B]);
  });

  test('an own limit blocks that app alone, and fails the day', async () => {
    await life.setUp({ swipes: 100, own: { [A]: 10 } });
    life.scroll(A, 10);
    expect([life.blocked, life.health]).toEqual([[A], 90]);
    life.sleep();
    expect(life.streak).toEqual([0, 0]);
  });

  test('at or below the shared limit, both apply', async () => {
    await life.setUp({ swipes: 20, own: { [A]: 20 } });
    life.scroll(B, 20);
    expect(life.blocked).toEqual([A, B]);
  });

  test('above it, an own limit overrides, and its swipes still count for the others', async () => {
    await life.setUp({ swipes: 10, own: { [A]: 15 } });
    life.scroll(A, 14);
    expect([life.blocked, life.health]).toEqual([[B], 0]);
    life.scroll(A, 1);
    expect(life.blocked).toEqual([A, B]);
  });

  test('minutes trip on time with no swipe, block every app, and stop behind the Wall', async () => {
    await life.setUp({ swipes: 10, minutes: 5, own: { [B]: 500 } });
    life.watch(A, 2 * MINUTE + 700);
    life.phone.set({ front: B });
    life.phone.pass(3 * MINUTE - 701);
    expect(life.blocked).toEqual([]);
    life.phone.pass(1);
    expect(life.blocked).toEqual([A, B]);
    life.phone.pass(10 * MINUTE);
    await life.tracker.refresh();
    expect(life.seconds).toBe(300);
  });

  test('a limit out of range, or no app, is refused with nothing changed', async () => {
    await life.setUp();
    const { plan } = life.snapshot;
    for (const bad of [{ swipes: 9 }, { swipes: 10.5 }, { minutes: 601 }, { own: { [A]: NaN } }]) {
      await expect(life.limit(bad)).rejects.toThrow(/must be a whole number from/);
    }
    await expect(life.pick()).rejects.toThrow('At least one app');
    expect(life.snapshot.plan).toBe(plan);
  });
});

describe('changes', () => {
  test.each([
    [{ swipes: 12 }, [A, B]],
    [{ own: { [A]: 12 } }, [A]],
    [{ minutes: 5 }, [A, B]],
  ])('tightening to %j blocks at once', async (change, blocked) => {
    await life.setUp();
    life.scroll(A, 12);
    life.watch(B, 5 * MINUTE);
    await life.limit(change);
    expect(life.blocked).toEqual(blocked);
  });

  test('an app picked behind a shared Wall is blocked at once', async () => {
    await life.setUp({ swipes: 10 });
    life.scroll(A, 10);
    await life.tracker.deleteHistory();
    await life.pick(A, B, C);
    expect(life.blocked).toEqual([A, B, C]);
  });

  test('loosening applies at once until a swipe or a whole minute is counted', async () => {
    await life.setUp({ swipes: 10 });
    life.watch(A, MINUTE - 1);
    await life.limit({ swipes: 20 });
    expect(waiting()).toEqual([]);
    life.watch(A, 1);
    await life.limit({ swipes: 30 });
    expect(waiting()).toEqual([{ kind: 'swipes', limit: 30 }]);
  });

  test.each([
    ['a higher limit', { swipes: 10 }, { swipes: 500 }],
    ['a removed own limit', { own: { [A]: 10 } }, { own: {} }],
    ['an override', { swipes: 10 }, { own: { [A]: 50 } }],
    ['a higher limit with an own one under it', { swipes: 10 }, { swipes: 500, own: { [A]: 50 } }],
  ])('%s gains nothing today, and applies tomorrow', async (_name, before, after) => {
    await life.setUp(before);
    life.scroll(A, 9);
    await life.limit(after);
    await life.restart();
    expect(waiting()).not.toEqual([]);
    life.scroll(A, 1);
    expect(life.blocked).toContain(A);
    life.sleep();
    life.scroll(A, 49);
    expect(life.blocked).not.toContain(A);
    expect(waiting()).toEqual([]);
  });

  test('lowering the shared limit under an own one does not free that app today', async () => {
    await life.setUp({ swipes: 100, own: { [A]: 50 } });
    life.scroll(B, 30);
    await life.limit({ swipes: 20 });
    expect(life.blocked).toEqual([A, B]);
  });

  test('raising the shared limit over an override does not block that app', async () => {
    await life.setUp({ swipes: 10, own: { [A]: 50 } });
    life.scroll(A, 20);
    for (const swipes of [100, 50, 10]) await life.limit({ swipes });
    life.scroll(A, 1);
    expect([life.blocked, waiting()]).toEqual([[B], []]);
  });

  test('one save may tighten and loosen, and going back cancels the wait', async () => {
    await life.setUp({ swipes: 100, minutes: 30 });
    life.scroll(A, 1);
    await life.limit({ swipes: 50, minutes: null });
    expect(limitsToday(life.snapshot.plan)).toMatchObject({ swipes: 50, minutes: 30 });
    expect(waiting()).toEqual([{ kind: 'minutes', limit: null }]);
    await life.limit({ minutes: 30 });
    expect(waiting()).toEqual([]);
  });

  test('unpicking applies at once with no Wall, and tomorrow behind any', async () => {
    await life.setUp({ apps: [A, B, C], own: { [A]: 10 } });
    life.scroll(C, 5);
    await life.pick(A, B);
    expect([life.phone.state.monitored, life.health]).toEqual([[A, B], 100]);
    life.scroll(A, 10);
    await life.pick(A);
    await life.restart();
    expect([life.phone.state.monitored, waiting()]).toEqual([
      [A, B],
      [{ kind: 'unpicked', packageName: B }],
    ]);
    life.sleep();
    expect(life.phone.state.monitored).toEqual([A]);
  });
});

describe('deleting history', () => {
  test('keeps the Wall and the changes that wait, and the day still fails', async () => {
    await life.setUp({ swipes: 10 });
    life.scroll(A, 10);
    await life.limit({ swipes: 99 });
    await life.tracker.deleteHistory();
    expect(life.phone.state.order.totals).toBe('Today: 0 swipes, 0 minutes');
    await life.restart({ order: null });
    expect([life.swipes, life.health, life.blocked]).toEqual([0, 0, [A, B]]);
    expect(waiting()).toEqual([{ kind: 'swipes', limit: 99 }]);
    life.sleep();
    expect(life.streak).toEqual([0, 0]);
  });

  test('is no way to raise a limit today', async () => {
    await life.setUp({ swipes: 10 });
    life.scroll(A, 9);
    await life.tracker.deleteHistory();
    await life.limit({ swipes: 500 });
    expect(limitsToday(life.snapshot.plan).swipes).toBe(10);
  });
});
