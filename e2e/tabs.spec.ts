import { version } from '../package.json';
import { expect, test, TIKTOK } from './support/user';

test('the brain passes through four colours and three cracks', async ({ user }) => {
  await user.setUp({ limits: { 'Daily swipe limit': 100 } });
  const shown = () =>
    user.app
      .getByTestId(/^brain-/)
      .evaluateAll((layers) =>
        layers
          .filter((layer) => getComputedStyle(layer).opacity !== '0')
          .map((layer) => layer.dataset.testid.slice(6)),
      );
  for (const [swipes, layers] of [
    [24, 'green'],
    [1, 'green crack-1'],
    [25, 'yellow crack-1 crack-2'],
    [25, 'orange crack-1 crack-2 crack-3'],
    [25, 'red crack-1 crack-2 crack-3'],
  ]) {
    await user.scrollFor(TIKTOK, swipes);
    await expect.poll(shown).toEqual(layers.split(' '));
  }
});

for (const [reducedMotion, fades] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test.describe(`with reduced motion at "${reducedMotion}"`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test(`a crack ${fades ? 'fades in' : 'appears at once'}`, async ({ user, page }) => {
      await user.setUp();
      const crack = user.app.getByTestId('brain-crack-1');
      await crack.evaluate((layer) => {
        globalThis.opacities = [];
        new MutationObserver(() => opacities.push(Number(layer.style.opacity))).observe(layer, {
          attributes: true,
        });
      });
      await user.scrollFor(TIKTOK, 40);
      await expect(crack).toHaveCSS('opacity', '1');
      expect(await page.evaluate(() => opacities.some((value) => value > 0 && value < 1))).toBe(
        fades,
      );
    });
  });
}

test('one banner shows at a time, and the Dashboard never looks protected under it', async ({
  user,
  page,
}) => {
  await user.setUp({ limits: { 'Daily swipe limit': 10 } });
  await page.evaluate(() => (pretendPhone.showWall = async () => 'unavailable'));
  await user.scrollFor(TIKTOK, 10);
  for (const [service, text] of [
    ['running', /^Blocking is inactive/],
    ['stalled', /^The service is on but not working/],
    ['off', /^Tracking off.*blocking is inactive/],
  ]) {
    await user.setPhone({ service });
    await expect(user.banner).toHaveCount(1);
    await expect
      .poll(async () => (await user.banner.textContent()).replace(/^\W+/, ''))
      .toMatch(text);
    await user.sees('Not protected');
    await user.isOn('Over the limit, but not being blocked');
  }
});

test('a failing write shows on the Dashboard, and counting goes on', async ({ user }) => {
  await user.setUp();
  await user.setDiskBroken(true);
  await user.scrollFor(TIKTOK, 3);
  await expect(user.banner).toContainText('Storage error');
  await user.sees('3/150');
  await user.setDiskBroken(false);
  await user.tap('Try again');
  await expect(user.banner).toBeHidden();
  await user.launch();
  await user.sees('3/150');
});

test('the arrows move between weeks, and not into the future', async ({ user }) => {
  await user.setUp();
  await user.scrollFor(TIKTOK, 12);
  for (let day = 0; day < 7; day++) await user.skipToTomorrow();
  await user.tab('Trends');
  await user.sees('No scrolling recorded this week');
  await expect(user.app.getByRole('button', { name: 'Next week' })).toBeDisabled();
  await user.tap('Previous week');
  await user.sees('1 Mar – 7 Mar');
  await expect(user.app.getByRole('img', { name: /Monday 12,.*Sunday 0\./ })).toBeVisible();
  await user.tap('Next week');
  await user.sees('This week');
});

test('Settings shows the permissions, leads to a missing one, and names the version', async ({
  user,
}) => {
  await user.setUp();
  await user.flip('Display over other apps');
  await user.tab('Settings');
  await user.sees(`Version ${version}`);
  await expect(user.app.getByRole('button', { name: 'Accessibility service On' })).toBeVisible();
  await user.tap('Display over other apps Off');
  await user.tap('Open overlay settings');
  await user.flip('Display over other apps');
  await user.isOn('Today');
  await user.tab('Settings');
  await expect(user.app.getByRole('button', { name: 'Display over other apps On' })).toBeVisible();
});
