import * as fc from 'fast-check';

import { dateOf, DAY_MS } from '@/native/localTime';
import { protectionGap } from '@/services/rules/snapshot';

import { A, B, C, HOUR, Life, MINUTE } from '../support/Life';

const LIVES = Number(process.env.LIVES ?? 200);
const SEED = Number(process.env.SEED ?? 20270301);
const NEVER_PICKED = 'org.example.never';

const app = fc.constantFrom(A, B, C, NEVER_PICKED);
const swipeLimit = fc.integer({ min: 10, max: 18 });
const kinds = {
  swipes: [
    8,
    { app, times: fc.integer({ min: 1, max: 15 }), gap: fc.constantFrom(100, 399, 400, 900, 2000) },
  ],
  open: [4, { app: fc.option(app, { freq: 3 }) }],
  wait: [4, { ms: fc.constantFrom(50, 20_000, 4 * MINUTE, HOUR) }],
  sleep: [1, { nights: fc.integer({ min: 1, max: 3 }) }],
  limits: [
    3,
    {
      swipes: swipeLimit,
      minutes: fc.option(fc.integer({ min: 5, max: 9 }), { freq: 2 }),
      own: fc.dictionary(fc.constantFrom(A, B, C), swipeLimit, { maxKeys: 2 }),
    },
  ],
  pick: [2, { apps: fc.subarray([A, B, C], { minLength: 1 }) }],
  erase: [1, {}],
  restart: [2, { reboots: fc.boolean() }],
  writes: [2, { fault: fc.constantFrom('none', 'none', 'beforeCommit', 'afterCommit') }],
  clock: [2, { days: fc.constantFrom(-3, -1, -0.3, 0.3, 1, 3) }],
  zone: [1, { utcOffsetMinutes: fc.constantFrom(-720, -300, 0, 345, 840) }],
  service: [1, { service: fc.constantFrom('running', 'running', 'running', 'off', 'stalled') }],
};
const action = fc.oneof(
  ...Object.entries(kinds).map(([kind, [weight, fields]]) => ({
    weight,
    arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
  })),
);

/** Lives one life, beside a count of its own that knows nothing of the tracker's workings. */
class Witness {
  counted = new Map();
  committed = new Map();
  lastSwipeAt = new Map();
  fault = 'none';
  earliestDate = '2027-03-01';

  constructor(life) {
    this.life = life;
  }

  get today() {
    return dateOf(this.life.phone.state.clock);
  }

  async do(step) {
    const { life } = this;
    const [blocked, date] = [life.blocked, this.today];
    await this[step.kind](step);
    await life.tracker.settled();
    if (this.today < this.earliestDate) this.earliestDate = this.today;
    if (this.fault !== 'beforeCommit') {
      await life.tracker.refresh();
      this.committed = new Map(this.counted);
    }
    // Nothing but a later date lifts a Wall.
    if (this.today <= date) expect(life.blocked).toEqual(expect.arrayContaining(blocked));
    await this.check();
  }

  async check() {
    const { life } = this;
    const { today, plan, streak } = life.snapshot;
    const { front, service } = life.phone.state;
    expect(today.date).toBe(this.today);
    expect(life.blocked).toEqual([...today.blocks.apps.keys()].sort());
    expect(life.phone.wall !== null).toBe(service === 'running' && today.blocks.apps.has(front));
    if (service !== 'running') expect(protectionGap(life.snapshot)).not.toBeNull();

    expect(life.swipes).toBe(this.counted.get(this.today) ?? 0);
    const byDate = 'SELECT date, sum(swipes) AS n FROM DailyStat GROUP BY date HAVING n > 0';
    expect(new Map((await life.rows(byDate)).map(({ date, n }) => [date, n]))).toEqual(
      this.committed,
    );
    const logged = await life.value(`SELECT count(*) FROM ScrollEvent WHERE kind = 'swipe'`);
    expect(logged).toBeLessThanOrEqual([...this.committed.values()].reduce((a, b) => a + b, 0));

    const names = 'SELECT packageName FROM ScrollEvent UNION SELECT packageName FROM DailyStat';
    expect(await life.rows(names)).not.toContainEqual({ packageName: NEVER_PICKED });
    expect(streak.current).toBeLessThanOrEqual(streak.best);
    expect(streak.best).toBeLessThanOrEqual(
      (Date.parse(this.today) - Date.parse(this.earliestDate)) / DAY_MS,
    );
    expect(plan.apps.some(({ enabled }) => enabled)).toBe(true);
  }

  swipes({ app, times, gap }) {
    const { phone } = this.life;
    for (let i = 0; i < times; i++) {
      const { monitored, service, clock } = phone.state;
      const isSeen = service === 'running' && monitored.includes(app);
      if (isSeen && clock.elapsed - (this.lastSwipeAt.get(app) ?? -Infinity) >= 400) {
        this.counted.set(this.today, (this.counted.get(this.today) ?? 0) + 1);
      }
      if (isSeen) this.lastSwipeAt.set(app, clock.elapsed);
      phone.swipe(app);
      if (isSeen) this.checkSwipeLimits(app);
      phone.pass(gap);
    }
  }

  /** Whatever else waits or holds, the limits as saved are never exceeded unblocked. */
  checkSwipeLimits(app) {
    const { today, plan } = this.life.snapshot;
    const swipesIn = (name) => today.usage.get(name)?.swipes ?? 0;
    const sum = this.life.phone.state.monitored.reduce((total, name) => total + swipesIn(name), 0);
    const { swipes: shared, own } = plan.limits;
    const isOver = swipesIn(app) >= own.get(app) || (sum >= shared && !(own.get(app) > shared));
    if (isOver) expect(this.life.phone.wall).not.toBeNull();
  }

  open = ({ app }) => this.life.phone.set({ front: app });
  wait = ({ ms }) => this.life.phone.pass(ms);
  limits = ({ kind: _kind, ...limits }) => this.life.limit(limits);
  pick = ({ apps }) => this.life.pick(...apps);
  clock = ({ days }) => this.life.moveClock(days);
  zone = ({ utcOffsetMinutes }) => this.life.phone.setClock({ utcOffsetMinutes });
  service = ({ service }) => this.life.phone.set({ service });

  sleep({ nights }) {
    this.life.phone.set({ front: null });
    this.life.sleep(nights);
  }

  async erase() {
    this.counted = new Map();
    expect(await this.life.tracker.deleteHistory()).toBe(this.fault === 'none');
  }

  restart({ reboots }) {
    this.counted = new Map(this.committed);
    this.lastSwipeAt.clear();
    return this.life.restart(reboots ? { bootedAgo: 0 } : {});
  }

  writes({ fault }) {
    this.fault = fault;
    this.life.mend();
    if (fault === 'beforeCommit') this.life.failWrites();
    if (fault === 'afterCommit') {
      this.life.afterSql = (sql) => {
        if (sql === 'COMMIT') throw new Error('The answer was lost');
      };
    }
  }
}

test(`${LIVES} random lives keep every promise`, async () => {
  let livesWithWall = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(action, { maxLength: 40, size: 'max' }), async (steps) => {
      const life = await new Life().setUp({ swipes: 10 });
      // The lives test logic; waiting for the disk would only make them slow.
      life.file.connection.pragma('synchronous = OFF');
      try {
        const witness = new Witness(life);
        for (const step of steps) await witness.do(step);
        if (life.wallCalls.some(Boolean)) livesWithWall += 1;
      } finally {
        life.end();
      }
    }),
    { numRuns: LIVES, seed: SEED },
  );
  expect(livesWithWall).toBeGreaterThan(LIVES / 5);
}, 3_600_000);
