import {
  button,
  expect,
  hold,
  openTab,
  pinchOpen,
  radio,
  restartOffline,
  storeRecords,
  subscribe,
  swipe,
  test,
} from '../support/browser';

test('the index filters by dynasty and finds titles, and pages run right to left', async ({ page }) => {
  await page.goto('/rubbings');
  await radio(page, 'Han').click();
  await expect(button(page, /^Test Hand/)).toHaveCount(1);
  await button(page, /^Test Hand 2/).click();
  await button(page, /^Test letter/).click();
  await swipe(page.getByTestId('page'), 160);
  await expect(page.getByText('2 / 2')).toBeVisible();
  await page.goto('/rubbings');
  for (const typed of ['测试帖三', '測試帖三', 'ceshitie san']) {
    await page.getByRole('searchbox').fill(typed);
    await expect(button(page, /^Test /)).toHaveText([/^Test tablet/]);
  }
});

test('a glyph’s source is marked, and a long press finds it again', async ({ page }) => {
  await page.goto('/glyph/stele-6-vector');
  await button(page, 'Open the source').click();
  await expect(page.getByText('Test Hand 1 · 2 / 2')).toBeVisible();
  await hold(page, { x: 8, y: 80 });
  await expect(page.getByText('No character is labelled here.')).toBeVisible();
  await button(page, 'Cancel').click();
  const { x, y, width, height } = await page.getByTestId('mark').boundingBox();
  await hold(page, { x: x + width / 2, y: y + height / 2 });
  await button(page, 'Find this character').click();
  await expect(page.getByRole('searchbox')).toHaveValue('山');
});

test.describe(() => {
  test.use({ timezoneId: 'Asia/Shanghai' });

  test('check 5: the push two minutes ahead names the local date’s work, and opens it', async ({
    page,
    request,
  }) => {
    await page.clock.install({ time: new Date('2027-01-06T07:30+08:00') });
    await page.addInitScript(() => {
      window.shown = [];
      window.Notification = Object.assign(
        function (title, { body }) {
          window.shown.push(Object.assign(this, { title, body, close() {} }));
        },
        { permission: 'granted', requestPermission: async () => 'granted' },
      );
    });
    await page.goto('/me');
    await page.getByLabel('Push time').fill('07:32');
    await Promise.all([
      page.waitForResponse(/from=2027-01-06/),
      page.getByRole('switch', { name: 'Daily push' }).click(),
    ]);
    await page.clock.runFor(60_000);
    expect(await page.evaluate(() => window.shown.length)).toBe(0);
    await page.clock.runFor(70_000);
    const { work } = await (await request.get('/daily?date=2027-01-06')).json();
    expect(await page.evaluate(() => window.shown.map(({ title, body }) => [title, body]))).toEqual([
      ["Today's rubbing", expect.stringContaining(work.titles.en)],
    ]);
    await page.evaluate(() => window.shown[0].onclick());
    await expect(page).toHaveURL(new RegExp(`/rubbing/${work.id}`));
  });
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('check 10: a fourth download asks to upgrade or remove one, and then reads offline at 1:1', async ({
    page,
  }) => {
    for (const id of ['stele', 'letter', 'tablet', 'handscroll']) {
      await page.goto(`/rubbing/${id}`);
      await button(page, 'Download for offline').click();
      if (id === 'handscroll') {
        await expect(button(page, 'Upgrade')).toBeVisible();
        await button(page, 'Remove the download of Test letter').click();
      }
      await expect(button(page, 'Downloaded')).toBeVisible();
    }
    await restartOffline(page, '/rubbing/handscroll');
    await pinchOpen(page.getByTestId('page'));
    const images = () =>
      page
        .getByTestId('page')
        .locator('img')
        .evaluateAll((all) =>
          all.map((image) => [image.naturalWidth, Math.round(image.getBoundingClientRect().height)]),
        );
    await expect.poll(images).toEqual(
      expect.arrayContaining([
        [2048, 880],
        [4880 - 4 * 1024, 880],
      ]),
    );
  });

  test('check 11: an entitlement unverified for eight days shows ads and locks, offline', async ({
    page,
  }) => {
    await page.goto('/rubbing/locked');
    await button(page, 'Upgrade').click();
    await subscribe(page);
    await button(page, 'Download for offline').click();
    await expect(button(page, 'Downloaded')).toBeVisible();
    await page.clock.setSystemTime(Date.now() + 8 * 86_400_000);
    await restartOffline(page, '/rubbing/locked');
    await expect(page.getByText('This work is for members.')).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByTestId('ad-banner')).toBeVisible();
  });
});

test('check 12: Restore finds the subscription after a reinstall', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Remove ads').click();
  await subscribe(page);
  await expect(page).toHaveURL('/');
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key !== 'local-store-ledger' && localStorage.removeItem(key)),
  );
  await page.reload();
  await expect(page.getByTestId('ad-banner')).toBeVisible();
  await openTab(page, 'Me');
  await button(page, 'Restore purchases').click();
  await expect(button(page, /^Membership, Member on trial/)).toBeVisible({ timeout: 10_000 });
});

test('the fifth glyph detail shows an interstitial', async ({ page }) => {
  await storeRecords(page, {
    settings: {
      dailyPushEnabled: false,
      dailyPushTime: '08:00',
      language: 'zh-Hant',
      defaultLibrary: 'vector',
      grid: 'rice',
      adCounter: 4,
    },
  });
  await page.goto('/glyph/stele-1-vector');
  await expect(page.getByRole('dialog')).toContainText('廣告位');
});
