import type { Page } from '@playwright/test';
import fs from 'node:fs';
import sharp from 'sharp';
import { button, expect } from './browser';
import { deskScene } from './desk-scene';

export async function choosePhoto(page: Page, buffer: Buffer, name = 'photo.jpg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (
    await chooser
  ).setFiles({ name, mimeType: name.endsWith('png') ? 'image/png' : 'image/jpeg', buffer });
}

export async function toCrop(page: Page, seed = 102) {
  const scene = await deskScene(seed);
  await page.goto('/frame');
  await choosePhoto(page, scene.image);
  await expect(button(page, 'Confirm')).toBeEnabled();
  return scene;
}

export async function toMount(page: Page) {
  await toCrop(page);
  await button(page, 'Confirm').click();
  await button(page, 'Next').click();
  await expect(page.getByTestId('preview')).toBeVisible();
}

export async function download(page: Page, label = 'Save') {
  const arriving = page.waitForEvent('download');
  await button(page, label).click();
  return sharp(fs.readFileSync(await (await arriving).path()));
}

export const storedProjects = (page: Page) =>
  page.evaluate(() =>
    Object.entries(localStorage).flatMap(([key, text]) =>
      key.startsWith('projects/') ? JSON.parse(text).data : [],
    ),
  );

/** All the app's files, in base64. */
export const storedFiles = (page: Page): Promise<Record<string, string>> =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await done(indexedDB.open('calligraphy-dictionary')))
      .transaction('files')
      .objectStore('files');
    const [paths, blobs] = await Promise.all([store.getAllKeys(), store.getAll()].map(done));
    return Object.fromEntries(
      await Promise.all(paths.map(async (path, at) => [path, (await blobs[at].bytes()).toBase64()])),
    );
  });

export const previewPixels = async (page: Page) =>
  Buffer.from(
    (
      await page
        .getByTestId('preview')
        .locator('canvas')
        .first()
        .evaluate((canvas) => canvas.toDataURL())
    ).split(',')[1],
    'base64',
  );
