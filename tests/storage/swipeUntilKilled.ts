// Run by realFaults.test.ts in a process of its own: FILE SWIPES STATEMENT.
import { A, Life } from '../support/Life';

const [file, swipes, statement] = process.argv.slice(2);

async function main() {
  const life = await new Life(file).setUp();
  for (let i = 0; i < Number(swipes); i++) {
    life.scroll(A, 1);
    await life.tracker.settled();
  }
  life.phone.set({ front: A });
  await life.tracker.settled();
  life.afterSql = (sql) => sql.startsWith(statement) && process.kill(process.pid, 'SIGKILL');
  life.phone.swipe(A);
}

void main();
