import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { encode } from '../../store/persistence/format';

export { expect };

/** Any uncaught error in the page fails the test. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await run(page);
    expect(errors).toEqual([]);
  },
});

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const radio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: typeof name === 'string' });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

/** Stores records, by key, before the app first starts. */
export async function storeRecords(page: Page, records: Record<string, unknown>) {
  const entries = Object.entries(records).map(([key, data]) => [key, encode(data)]);
  await page.addInitScript((all) => {
    for (const [key, text] of all) if (localStorage.getItem(key) === null) localStorage.setItem(key, text);
  }, entries);
}

export const storedRecord = (page: Page, key: string) =>
  page.evaluate((name) => JSON.parse(localStorage.getItem(name) ?? 'null')?.data, key);

/** Needs `test.use({ serviceWorkers: 'allow' })`. */
export async function restartOffline(page: Page, path: string) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  // The service worker's own requests do not follow setOffline.
  await page
    .context()
    .route('**/*', (route) => (route.request().serviceWorker() ? route.abort() : route.fallback()));
  await page.goto(path);
}

type Point = { x: number; y: number };

/** Moves fingers from their starts to their ends, all given from the centre of the target. */
export async function touch(target: Locator, ...fingers: [from: Point, to: Point][]) {
  const box = await target.boundingBox();
  const session = await target.page().context().newCDPSession(target.page());
  const at = (share: number) =>
    fingers.map(([from, to], id) => ({
      id,
      x: box.x + box.width / 2 + from.x + (to.x - from.x) * share,
      y: box.y + box.height / 2 + from.y + (to.y - from.y) * share,
    }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 12; step++) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / 12) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export const pinchOpen = (target: Locator) =>
  touch(
    target,
    [
      { x: -15, y: 0 },
      { x: -170, y: 0 },
    ],
    [
      { x: 15, y: 0 },
      { x: 170, y: 0 },
    ],
  );

export const swipe = (target: Locator, dx: number) =>
  touch(target, [
    { x: -dx / 2, y: 0 },
    { x: dx / 2, y: 0 },
  ]);

export async function search(page: Page, text: string) {
  await page.getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
}

export async function hold(page: Page, { x, y }: Point, whileHeld = () => page.waitForTimeout(900)) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await whileHeld();
  await page.mouse.up();
}

export async function subscribe(page: Page) {
  await radio(page, /^Monthly/).click();
  await button(page, 'Subscribe').click();
}
