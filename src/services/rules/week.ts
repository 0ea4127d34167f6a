import { addDays } from './calendar';
import { addUsage, NO_USAGE, totalUsage, type Day, type Usage } from './day';

export interface Week {
  /** Monday to Sunday. Days still to come have no count. */
  days: { date: string; swipes: number | null }[];
  /** Most swiped first. */
  apps: (Usage & { packageName: string })[];
  swipes: number;
}

export function weekOf(monday: string, today: string, dayOn: (date: string) => Day): Week {
  const dates = Array.from({ length: 7 }, (_, index) => addDays(monday, index));
  const byApp = new Map<string, Usage>();
  for (const date of dates.filter((each) => each <= today)) {
    dayOn(date).usage.forEach((usage, app) =>
      byApp.set(app, addUsage(byApp.get(app) ?? NO_USAGE, usage)),
    );
  }
  const apps = [...byApp]
    .map(([packageName, usage]) => ({ packageName, ...usage }))
    .filter((app) => app.swipes > 0)
    .sort((a, b) => b.swipes - a.swipes || (a.packageName < b.packageName ? -1 : 1));
  return {
    days: dates.map((date) => ({
      date,
      swipes: date <= today ? totalUsage(dayOn(date)).swipes : null,
    })),
    apps,
    swipes: apps.reduce((sum, app) => sum + app.swipes, 0),
  };
}
