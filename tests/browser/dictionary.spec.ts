import {
  button,
  expect,
  openTab,
  pinchOpen,
  radio,
  restartOffline,
  search,
  swipe,
  test,
} from '../support/browser';
import { download } from '../support/frame-flow';

const tiles = (page) => page.getByTestId('glyph-tile');
const labels = (page) => tiles(page).evaluateAll((all) => all.map((tile) => tile.ariaLabel));

test.beforeEach(({ page }) => page.goto('/'));

test('check 1: the script filter, captions and the master filter, in one request and with no Skia', async ({
  page,
}) => {
  await radio(page, 'Regular').click();
  await expect(button(page, 'Look up 永')).toBeVisible();
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await search(page, '永');
  await expect(tiles(page)).toHaveCount(5);
  for (const label of await labels(page)) expect(label).toMatch(/^永, regular script, .+, .+/);
  await expect(tiles(page).filter({ hasText: 'Test Hand 7' })).toContainText('Test lockedQing');
  expect([asked, await page.evaluate(() => typeof CanvasKit)]).toEqual([['/glyphs'], 'undefined']);

  await radio(page, 'Test Hand 1, 2').click();
  await search(page, '永和');
  await expect
    .poll(() => labels(page))
    .toEqual([...'永永和'].map((char) => `${char}, regular script, Test Hand 1, Test stele`));
});

test('check 2: a vector glyph stops at three screen widths, still an outline', async ({ page }) => {
  await page.goto('/glyph/stele-1-vector');
  const inkSide = () =>
    page
      .getByTestId('glyph-ink')
      .evaluate(
        (path) =>
          Math.round(Math.max(path.getBoundingClientRect().width, path.getBoundingClientRect().height) / 10) *
          10,
      );
  await expect.poll(inkSide).toBeLessThan(300);
  for (let pinches = 0; pinches < 2; pinches++) await pinchOpen(page.getByTestId('glyph-stage'));
  await expect.poll(inkSide).toBe(3 * 390);
  expect(
    await page.getByTestId('glyph-ink').evaluate((path) => [path.tagName, path.ownerSVGElement.clientWidth]),
  ).toEqual(['path', 390]);
  await page.getByTestId('glyph-stage').dblclick({ delay: 30 });
  await expect.poll(inkSide).toBeLessThan(300);
});

test('check 3: an empty script offers the others', async ({ page }) => {
  await radio(page, 'Seal').click();
  await search(page, '鶴');
  await expect(page.getByText('No glyphs for this character in this script.')).toBeVisible();
  await button(page, 'Search all scripts').click();
  await expect(button(page, /^鶴, cursive script, attr. Test Hand 5/)).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('check 4: favourites and recents open after a restart offline', async ({ page }) => {
    await radio(page, 'HD').click();
    await search(page, '山');
    await tiles(page).first().click();
    await button(page, 'Add to favourites').click();
    await expect(button(page, 'Remove from favourites')).toBeVisible();
    await page.waitForTimeout(1000);

    await restartOffline(page, '/');
    await button(page, '山').click();
    await expect(tiles(page)).toHaveCount(3);
    await search(page, '水');
    await expect(page.getByText('Connect to search the full dictionary.')).toBeVisible();
    await openTab(page, 'Me');
    await button(page, /^Favourites/).click();
    await button(page, /^山, seal script/).click();
    await expect
      .poll(() =>
        page
          .getByTestId('glyph-ink')
          .locator('img')
          .first()
          .evaluate((image) => image.naturalWidth),
      )
      .toBeGreaterThan(100);
  });
});

test('a missing image says Offline', async ({ page }) => {
  await page.route('**/images/*', (route) => route.abort());
  await page.goto('/glyph/stele-1-hd');
  await expect(page.getByTestId('glyph-stage')).toContainText('Offline');
});

test('a late reply never replaces a newer search', async ({ page }) => {
  let release;
  await page.route(/char=%E6%B0%B8/, (route) => (release = () => route.continue()));
  await search(page, '永');
  await search(page, '鶴');
  await expect(tiles(page).first()).toHaveAccessibleName(/^[鶴鹤]/);
  await Promise.all([page.waitForResponse(/char=%E6%B0%B8/), release()]);
  await page.waitForTimeout(300);
  expect((await labels(page)).join()).not.toContain('永');
});

test('long queries are cut with a notice, and masters are found by pinyin', async ({ page }) => {
  await search(page, '永和九年歲在癸丑暮');
  await expect(page.getByText('Only the first 8 characters were searched.')).toBeVisible();
  await button(page, 'Find a master').click();
  await page.getByRole('searchbox', { name: 'Name or pinyin' }).fill('ceshi bing');
  await page.getByRole('dialog').getByRole('radio').click();
  await expect.poll(() => labels(page)).toEqual(['永, clerical script, Test Hand 3, Test tablet']);
});

test('results come 40 at a time, up to 200', async ({ page }) => {
  await radio(page, 'Regular').click();
  await search(page, '之');
  const reach = (target) =>
    expect(async () => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 4000);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass();
  for (let more = 0; more < 4; more++) {
    await reach(button(page, 'Show 40 more'));
    await Promise.all([
      page.waitForResponse(new RegExp(`offset=${40 * (more + 1)}`)),
      button(page, 'Show 40 more').click(),
    ]);
  }
  await reach(page.getByText('These are the first 200.'));
});

test('a swipe shows the next version, and the grid has three states', async ({ page }) => {
  await search(page, '永');
  await tiles(page).first().click();
  await expect(page).toHaveURL(/seal-1-vector/);
  await swipe(page.getByTestId('glyph-stage'), -160);
  await expect(page).toHaveURL(/tablet-1-vector/);
  await expect(page.getByTestId('grid-rice')).toBeVisible();
  await radio(page, 'Nine-square').click();
  await expect(page.getByTestId('grid-nine')).toBeVisible();
  await radio(page, 'No grid').click();
  await expect(page.getByTestId(/^grid-/)).toHaveCount(0);
});

test('selected tiles are compared, and saved as an image', async ({ page }) => {
  await search(page, '永');
  await button(page, 'Select to compare').click();
  await tiles(page).nth(0).click();
  await expect(button(page, 'Compare')).toBeDisabled();
  await tiles(page).nth(1).click();
  await button(page, 'Compare').click();
  await expect(page.getByTestId('grid-rice')).toHaveCount(2);
  const { data, info } = await (
    await download(page, 'Save as image')
  )
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(data.filter((level) => level < 60).length / (info.width * info.height)).toBeGreaterThan(0.04);
});
