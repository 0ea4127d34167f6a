import { expect, test, TIKTOK } from './support/user';

const SWIPES = 'Daily swipe limit';
const MINUTES = 'Daily minutes limit (optional)';

test('numbers are read as people type them', async ({ user }) => {
  await user.setUp({ limits: { [SWIPES]: '1,000', [MINUTES]: ' 150 ', TikTok: '٤٠' } });
  for (const reading of ['0/1,000', '0/150', '0/40']) await user.sees(reading);
});

test('a bad value gets a message at its field, and nothing is saved', async ({ user }) => {
  await user.setUp();
  await user.openSetting('Limits');
  for (const [name, text] of [
    [SWIPES, '50'],
    [MINUTES, '601'],
    ['TikTok', 'ten'],
  ])
    await user.field(name).fill(text);
  await user.tap('Save');
  const field = (name) => user.app.getByRole('group', { name, exact: true });
  await expect(field(MINUTES)).toContainText('Choose a number from 5 to 600.');
  await expect(field('TikTok')).toContainText('Use a whole number in digits, from 10 to 2,000.');
  await user.launch();
  await user.sees('0/150');
});

test('a raise shows as waiting, and a limit that would block says so first', async ({ user }) => {
  await user.setUp();
  await user.scrollFor(TIKTOK, 30);
  await user.openSetting('Limits');
  await user.field(SWIPES).fill('300');
  await user.sees('300 from tomorrow');
  await user.field(SWIPES).fill('30');
  await expect(user.banner).toContainText('Saving blocks 1 app at once');
  await user.tap('Save and block now');
  await user.isOn('Blocked until tomorrow');
  await user.open('TikTok');
  await expect(user.wall).toBeVisible();
});

test('a minutes limit raises the Wall with no swipe', async ({ user }) => {
  await user.setUp({ limits: { [MINUTES]: 5 } });
  await user.open('TikTok');
  await user.wait(300_000);
  await expect(user.wall).toContainText('0 swipes, 5 minutes');
  await user.sees('5/5');
});
