export const en = {
  appName: 'Scroll Limit Blocker',
  common: {
    back: 'Back',
    cancel: 'Cancel',
    save: 'Save',
    retry: 'Try again',
    loading: 'Loading',
    step: 'Step %{step} of %{steps}',
    listSeparator: ', ',
  },
  units: {
    swipes: { one: '1 swipe', other: '%{count} swipes' },
    minutes: { one: '1 minute', other: '%{count} minutes' },
    days: { one: '1 day', other: '%{count} days' },
    apps: { one: '1 app', other: '%{count} apps' },
  },
  dateFormats: { weekday: '%A', weekdayShort: '%a', dayMonth: '%-d %b' },
  wall: {
    title: 'Limit reached. Back tomorrow.',
    totals: 'Today: %{swipes}, %{minutes}',
    button: 'Go to home screen',
  },
  service: {
    description:
      'Counts your swipes in the apps you pick, and covers those apps when you reach your daily limit. It reads which app is in front, and that something in it scrolled or changed. It never reads text, messages or what you type, and nothing leaves your phone.',
  },
};
