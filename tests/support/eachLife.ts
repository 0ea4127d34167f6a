import { Life } from './Life';

/** A fresh phone for each test of the file that imports it. */
export let life;

beforeEach(() => {
  life = new Life();
});

afterEach(async () => {
  await life.tracker.settled();
  life.end();
});
