import { copyFileSync } from 'node:fs';

import { limitsToday, waitingChanges } from '@/services/rules/plan';

import { life } from '../support/eachLife';
import { A, B, C, NOON } from '../support/Life';

// Each released format keeps a file here, written by that release and never regenerated.
test('a database of format 1 opens whole', async () => {
  copyFileSync('tests/fixtures/format-1.db', life.path);
  await life.launch({
    clock: { ...NOON, t: Date.parse('2027-03-06T13:00:00Z') },
    service: 'running',
  });

  const { plan, status } = life.snapshot;
  expect([life.problem, life.swipes, life.blocked, life.streak]).toEqual([null, 13, [B], [2, 2]]);
  expect(status).toMatchObject({
    consented: true,
    onboardingDone: true,
    trackingSince: '2027-03-01',
  });
  expect(limitsToday(plan)).toEqual({ swipes: 20, minutes: 30, own: new Map([[B, 10]]) });
  expect(waitingChanges(plan)).toEqual([
    { kind: 'swipes', limit: 200 },
    { kind: 'unpicked', packageName: C },
  ]);
  const week = life.tracker.week('2027-03-01');
  expect(week.days.map(({ swipes }) => swipes)).toEqual([5, 20, 0, 0, 0, 13, null]);
  expect(week.apps).toEqual([
    { packageName: A, swipes: 28, foregroundMs: 27_000 },
    { packageName: B, swipes: 10, foregroundMs: 129_000 },
  ]);
  expect(await life.value(`SELECT count(*) FROM ScrollEvent WHERE kind = 'swipe'`)).toBe(38);
});
