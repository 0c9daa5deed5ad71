import sharp from 'sharp';
import { startBackend } from '../support/backend';
import {
  button,
  expect,
  hold,
  openTab,
  pinchOpen,
  radio,
  subscribe,
  swipe,
  test,
  touch,
} from '../support/browser';
import { overlapOf } from '../support/desk-scene';
import {
  choosePhoto,
  download,
  previewPixels,
  storedFiles,
  storedProjects,
  toCrop,
  toMount,
} from '../support/frame-flow';

const project = async (page) => (await storedProjects(page))[0];
const storedImage = async (page, field) =>
  sharp(Buffer.from((await storedFiles(page))[(await project(page))[field]], 'base64'));

test('check 6: a work on a cluttered desk is found and straightened', async ({ page }) => {
  const scene = await toCrop(page);
  await button(page, 'Confirm').click();
  await expect(button(page, 'Next')).toBeVisible();
  expect(overlapOf((await project(page)).corners, scene.corners)).toBeGreaterThan(0.95);
  const { width, height } = await (await storedImage(page, 'processedPath')).metadata();
  expect(Math.abs(width / height / scene.aspect - 1)).toBeLessThan(0.03);
});

test('check 7: a failing server gives Retry, and the original can still be edited', async ({ page }) => {
  const failing = await startBackend({ FRAME_ERROR_MODE: '1' });
  try {
    await page.route('**/frame/process', (route) => route.continue({ url: `${failing.url}/frame/process` }));
    await toCrop(page);
    const [reply] = await Promise.all([
      page.waitForResponse('**/frame/process'),
      button(page, 'Confirm').click(),
    ]);
    await expect(button(page, 'Retry')).toBeVisible();
    expect([reply.status(), (await project(page)).state]).toEqual([500, 'failed']);
    await button(page, 'Use the original').click();
    await button(page, 'Rotate 90°').click();
    await expect.poll(() => project(page)).toMatchObject({ rotation: 90, processedPath: null });
  } finally {
    await failing.stop();
  }
});

test('check 8: edit, mount, save, and reopen with the same settings and pixels', async ({ page }) => {
  await toCrop(page);
  await button(page, 'Confirm').click();
  for (const tool of ['Rotate 90°', 'Flip vertically', 'Undo', 'Flip horizontally', 'Next'])
    await button(page, tool).click();
  await openTab(page, 'Frame');
  await radio(page, 'Pale oak').click();
  await openTab(page, 'Mat');
  await radio(page, 'Two-colour').click();
  await swipe(page.getByRole('slider', { name: 'Width' }), -80);
  await button(page, 'Undo').click();
  await expect(page.getByRole('slider', { name: 'Width' })).toHaveAttribute('aria-valuenow', '14');
  await page.waitForTimeout(500);
  const preview = await previewPixels(page);

  const saved = await download(page);
  const { width, height, format } = await saved.metadata();
  expect([Math.max(width, height), format]).toEqual([2000, 'png']);
  const [small, large] = await Promise.all(
    [sharp(preview), saved].map((image) =>
      image.resize(80, 80, { fit: 'fill' }).removeAlpha().raw().toBuffer(),
    ),
  );
  expect(small.reduce((sum, value, at) => sum + Math.abs(value - large[at]), 0) / small.length).toBeLessThan(
    3,
  );

  await expect(page).toHaveURL('/frame');
  await page.reload();
  await button(page, /, Saved$/).click();
  await expect.poll(async () => (await previewPixels(page)).equals(preview)).toBe(true);
  expect(await project(page)).toMatchObject({
    rotation: 90,
    flipH: true,
    flipV: false,
    frameId: 'oak',
    matId: 'silk-two-colour',
    state: 'ready',
  });
});

test.describe(() => {
  test.use({ deviceScaleFactor: 2.75 });

  test('check 9: a VIP frame opens Membership, applies after a purchase, exports at 4000 px, and locks at a lapse', async ({
    page,
  }) => {
    await toMount(page);
    await openTab(page, 'Frame');
    await radio(page, 'Pale oak').hover();
    await expect(async () => {
      await page.mouse.wheel(300, 0);
      await expect(radio(page, 'Zitan, for members')).toBeVisible({ timeout: 500 });
    }).toPass();
    await radio(page, 'Zitan, for members').click();
    await expect(page.getByText('This build charges no money')).toBeVisible();
    await subscribe(page);
    await expect(radio(page, 'Zitan')).toBeChecked();
    const { width, height } = await (await download(page)).metadata();
    expect(Math.max(width, height)).toBe(4000);
    await openTab(page, 'Dictionary');
    await expect(page.getByRole('searchbox')).toBeVisible();
    await expect(page.getByTestId('ad-banner')).toHaveCount(0);

    await page.evaluate(() => localStorage.removeItem('local-store-ledger'));
    await page.goto('/frame');
    await button(page, /, Saved$/).click();
    await expect(page.getByText('editing it is locked')).toBeVisible();
    await openTab(page, 'Wall');
    await radio(page, 'Plaster').click();
    await expect(page).toHaveURL('/membership');
    expect(await project(page)).toMatchObject({
      frameId: 'zitan',
      wallColor: '#e9e4da',
      exportPath: expect.any(String),
    });
  });
});

test('holding the preview shows the original, and a pinch draws it afresh', async ({ page }) => {
  await toMount(page);
  const filtered = await previewPixels(page);
  await hold(page, { x: 195, y: 300 }, () =>
    expect.poll(async () => (await previewPixels(page)).equals(filtered)).toBe(false),
  );
  await expect.poll(async () => (await previewPixels(page)).equals(filtered)).toBe(true);
  await pinchOpen(page.getByTestId('preview'));
  await expect(page.getByTestId('preview-detail')).toBeVisible();
});

test('corners are dragged but never crossed, and a work is renamed, duplicated and deleted', async ({
  page,
}) => {
  await page.goto('/frame');
  await expect(page.getByText('Frame your first work')).toBeVisible();
  const upright = sharp({
    create: { width: 4000, height: 3000, channels: 3, background: '#ddd' },
  }).withMetadata({ orientation: 6 });
  await choosePhoto(
    page,
    await upright
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 12/1 0/1' } })
      .jpeg()
      .toBuffer(),
  );
  await expect(page.getByText('Adjust corners manually.')).toBeVisible();
  const source = await (await storedImage(page, 'sourcePath')).metadata();
  expect([source.width, source.height, source.exif]).toEqual([2250, 3000, undefined]);

  await touch(button(page, 'Top left corner'), [
    { x: 0, y: 0 },
    { x: 330, y: 440 },
  ]);
  await button(page, 'Confirm').click();
  await expect(button(page, 'Next')).toBeVisible();
  const [x, y] = (await project(page)).corners[0];
  expect([x > 0.2, x + y < 1]).toEqual([true, true]);

  await page.goto('/frame');
  for (const name of [/^Options for/, 'Rename']) await button(page, name).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('<b>蘭亭</b>');
  for (const name of ['Save', 'Options for <b>蘭亭</b>', 'Duplicate']) await button(page, name).click();
  await expect(page.getByTestId('project')).toHaveCount(2);
  await button(page, /^Options for/)
    .first()
    .click();
  for (const name of ['Delete', 'Delete']) await button(page, name).click();
  await expect(page.getByTestId('project')).toHaveCount(1);
  await expect
    .poll(
      async () => Object.keys(await storedFiles(page)).filter((path) => path.startsWith('projects/')).length,
    )
    .toBe(2);
});

test('a file that cannot be taken in is named for what it is, and transparency becomes paper', async ({
  page,
}) => {
  await page.goto('/frame');
  for (const [bytes, message] of [
    ['\0\0\0\x18ftypheic\0\0\0\0', 'HEIC images cannot'],
    ['hello', 'not an image'],
    ['\xff\xd8\xff\xe0', 'damaged'],
  ]) {
    await choosePhoto(page, Buffer.from(bytes, 'latin1'));
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await choosePhoto(
    page,
    await sharp({ create: { width: 90, height: 60, channels: 4, background: '#0000' } })
      .png()
      .toBuffer(),
    'clear.png',
  );
  await expect(button(page, 'Confirm')).toBeVisible();
  expect((await (await storedImage(page, 'sourcePath')).stats()).channels[0].min).toBe(255);
});

test.describe(() => {
  test.use({ permissions: ['camera'], deviceScaleFactor: 3 });

  test('a photograph from the camera is exported at 2000 px on a dense screen', async ({ page }) => {
    await page.goto('/frame');
    for (const name of ['Take a photo', 'Capture', 'Confirm', 'Next']) await button(page, name).click();
    const saved = await download(page);
    const { width, height } = await saved.metadata();
    expect([Math.max(width, height), (await saved.stats()).entropy > 3]).toEqual([2000, true]);
  });
});
