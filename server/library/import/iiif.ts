import { upgrade } from '@iiif/parser/upgrader';
import type { Canvas, Collection, Manifest } from '@iiif/presentation-3';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import sharp from 'sharp';
import { messageOf } from '../../errors';
import { download, Gone, patiently, sha256Of } from '../download';
import { scriptNamed, type Row } from '../pack/rows';
import type { Draft } from './draft';
import { handIn, imageOn, markOf, rightsIn, scriptIn, textOf } from './manifest';

export interface IiifOptions extends Pick<Row<'works'>, 'medium'> {
  /** Between requests, which go one at a time. */
  delay: number;
  /** These win over what a manifest says. */
  calligrapher?: string;
  script?: string;
  rights?: string;
}

async function fetchJson(url: string, { delay }: IiifOptions) {
  await pause(delay);
  return patiently(url, (reply) => reply.json());
}

async function annotationsOn(draft: Draft, canvas: Canvas, options: IiifOptions): Promise<object[]> {
  const annotations = [];
  // Museums often link to annotations that do not exist. A failure that may pass still stops the import.
  const skipIfGone = (error: unknown) => {
    if (!(error instanceof Gone)) throw error;
    draft.skipped.push(error.message);
    return {};
  };
  for (const page of canvas.annotations ?? []) {
    const fetched = page.items?.length ? page : await fetchJson(page.id, options).catch(skipIfGone);
    // Presentation 2 lists annotations as resources, and calls their parts `resource` and `on`.
    const older = fetched.resources?.map(({ resource, on }: Record<string, unknown>) => ({
      body: resource,
      target: on,
    }));
    annotations.push(...(older ?? fetched.items ?? []));
  }
  return annotations;
}

async function importCanvas(draft: Draft, work: string, canvas: Canvas, index: number, options: IiifOptions) {
  const url = imageOn(canvas);
  if (!url) return void draft.skipped.push(`${canvas.id}: the canvas has no image`);
  const file = `${work}/${sha256Of(url).slice(0, 16)}.jpg`;
  const saved = path.join(draft.folder, file);
  if (!fs.existsSync(saved)) await pause(options.delay);
  await download(url, saved);
  const { autoOrient: size } = await sharp(saved)
    .metadata()
    .catch(() => {
      fs.rmSync(saved);
      throw new Error(`${url} is not an image`);
    });
  draft.rows.pages.push({ work, index, file });

  const { width = size.width, height = size.height } = canvas;
  (await annotationsOn(draft, canvas, options)).forEach((annotation, place) => {
    const mark = markOf(annotation, { width, height });
    if (!mark) return;
    // A canvas has units of its own, and its image may be served at another size.
    const [x, y] = [Math.round((mark.x * size.width) / width), Math.round((mark.y * size.height) / height)];
    const [w, h] = [
      Math.min(size.width - x, Math.round((mark.w * size.width) / width)),
      Math.min(size.height - y, Math.round((mark.h * size.height) / height)),
    ];
    if (w > 0 && h > 0)
      draft.rows.glyphs.push({
        work,
        n: index * 10_000 + place + 1,
        char: mark.char,
        page: index,
        x,
        y,
        w,
        h,
      });
  });
}

async function importManifest(draft: Draft, manifest: Manifest, url: string, options: IiifOptions) {
  const hand = options.calligrapher ? { master: options.calligrapher } : handIn(manifest);
  const script = options.script ? scriptNamed(options.script) : scriptIn(manifest);
  if (!hand) throw new Error(`${url} names no calligrapher. Give one with --calligrapher.`);
  if (!script) throw new Error(`${url} names no one script. Give it with --script.`);
  const rights = options.rights ?? (rightsIn(manifest) || 'The source states no rights');
  const work = draft.work(url, {
    ...hand,
    title: textOf(manifest.label) || url,
    script,
    medium: options.medium,
    rights,
    source: url,
  });
  // Canvases are listed in reading order, whichever way the book opens.
  for (const [index, canvas] of manifest.items.entries())
    await importCanvas(draft, work, canvas, index, options);
}

/** Imports a manifest, or every manifest under a collection. Images already in the pack are not fetched again. */
export async function importIiif(
  draft: Draft,
  url: string,
  options: IiifOptions,
  visited = new Set<string>(),
): Promise<void> {
  if (visited.has(url)) return;
  visited.add(url);
  const json = await fetchJson(url, options);
  let resource: Manifest | Collection;
  try {
    resource = upgrade(json);
    if (!Array.isArray(resource.items) || !['Manifest', 'Collection'].includes(resource.type))
      throw new Error('it lists no items');
  } catch (error) {
    throw new Error(`${url} is no IIIF manifest or collection: ${messageOf(error)}`);
  }
  if (resource.type === 'Manifest') return importManifest(draft, resource, url, options);
  for (const { id } of resource.items) await importIiif(draft, id, options, visited);
}
