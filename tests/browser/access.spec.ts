import AxeBuilder from '@axe-core/playwright';
import { button, expect, openTab, search, test } from '../support/browser';
import { toCrop } from '../support/frame-flow';

test.use({ viewport: { width: 320, height: 640 } });

async function expectSound(page) {
  await page.waitForTimeout(400);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(serious.map(({ id, nodes }) => `${page.url()} ${id}: ${nodes[0].html.slice(0, 160)}`))
    .toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
}

test('the reading screens have no serious fault of access, and fit at 320 pt', async ({ page }) => {
  for (const path of [
    '/glyph/stele-1-hd',
    '/compare?ids=stele-1-vector,seal-1-hd',
    '/rubbings',
    '/calligrapher/hand-1',
    '/rubbing/stele',
    '/me',
    '/favourites',
    '/downloads',
    '/sources',
    '/membership',
    '/capture',
    '/',
  ]) {
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
    await expectSound(page);
  }
  await search(page, '永');
  await button(page, 'Find a master').waitFor();
  await expectSound(page);
  await button(page, 'Find a master').click();
  await expectSound(page);
});

test('nor have the framing screens', async ({ page }) => {
  await toCrop(page);
  await expectSound(page);
  await button(page, 'Confirm').click();
  await button(page, 'Next').waitFor();
  await expectSound(page);
  await button(page, 'Next').click();
  for (const tab of ['Suggested', 'Filter', 'Mat', 'Wall']) {
    await openTab(page, tab);
    await expectSound(page);
  }
  await page.goto('/frame');
  await expectSound(page);
});
