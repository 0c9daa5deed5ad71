import sharp from 'sharp';
import type { Box } from '../../../store/model/glyph';
import { PAGE_PREVIEW_SIDE, PAGE_TILE_SIDE } from '../../../store/model/library';
import { ideographsOf } from '../../../store/model/query';
import { messageOf } from '../../errors';
import { sha256Of } from '../download';
import { groundOf, traceGlyph, type Raster } from '../trace';
import { openTypeface, typefaceOutline, typeset } from '../typefaces';
import type { Job, Made, MadeGlyph, MadePage, Output } from './jobs';

sharp.cache(false);
sharp.concurrency(1);

const COVER = { width: 360, height: 480 };
const MODEL_TEXT = '天地玄黄宇宙洪荒日月盈昃辰宿列张寒来暑往秋收冬藏';

type Files = Output['files'];

const hashOf = (content: Uint8Array) => sha256Of(content).slice(0, 20);

function keep(files: Files, content: Uint8Array, extension: string): string {
  const name = `${hashOf(content)}.${extension}`;
  files.push([name, content]);
  return name;
}

async function decode(input: string | Buffer): Promise<Raster> {
  const image = sharp(input).autoOrient().flatten({ background: '#fff' }).toColourspace('srgb');
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

const imageOf = ({ data, width, height }: Raster) =>
  sharp(data, { raw: { width, height, channels: 3 }, limitInputPixels: false });
const cutOf = (raster: Raster, { x, y, w, h }: Box) =>
  imageOf(raster).extract({ left: x, top: y, width: w, height: h });

/** Each level is half the one before, down to the size that the preview covers. */
async function makeTiles(page: Raster, files: Files): Promise<string> {
  const name = hashOf(page.data);
  for (let level = 0, raster = page; Math.max(raster.width, raster.height) > PAGE_PREVIEW_SIDE; level++) {
    for (let y = 0; y < raster.height; y += PAGE_TILE_SIDE) {
      for (let x = 0; x < raster.width; x += PAGE_TILE_SIDE) {
        const box = {
          x,
          y,
          w: Math.min(PAGE_TILE_SIDE, raster.width - x),
          h: Math.min(PAGE_TILE_SIDE, raster.height - y),
        };
        const tile = await cutOf(raster, box).jpeg({ quality: 88 }).toBuffer();
        files.push([`${name}-${level}-${x / PAGE_TILE_SIDE}-${y / PAGE_TILE_SIDE}.jpg`, tile]);
      }
    }
    const half = { width: Math.ceil(raster.width / 2), height: Math.ceil(raster.height / 2) };
    raster = {
      ...half,
      data: await imageOf(raster)
        .resize({ ...half, fit: 'fill' })
        .raw()
        .toBuffer(),
    };
  }
  return `${name}-{level}-{column}-{row}.jpg`;
}

async function makePage(raster: Raster, files: Files): Promise<MadePage> {
  const { width, height } = raster;
  const preview = imageOf(raster).resize(PAGE_PREVIEW_SIDE, PAGE_PREVIEW_SIDE, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  // A handscroll's ends are mounting and colophons; its middle is more often the work.
  const cover = imageOf(raster).resize(COVER);
  return {
    width,
    height,
    preview: keep(files, await preview.jpeg({ quality: 88 }).toBuffer(), 'jpg'),
    cover: keep(files, await cover.jpeg({ quality: 80 }).toBuffer(), 'jpg'),
    tiles: Math.max(width, height) > PAGE_PREVIEW_SIDE ? await makeTiles(raster, files) : null,
  };
}

async function makeGlyphs(raster: Raster, boxes: Box[], hd: boolean, files: Files): Promise<MadeGlyph[]> {
  const fits = ({ x, y, w, h }: Box) => x + w <= raster.width && y + h <= raster.height;
  const ground = groundOf(raster, boxes.filter(fits));
  const glyphs: MadeGlyph[] = [];
  for (const box of boxes) {
    const glyph: MadeGlyph = { width: box.w, height: box.h, quality: 0 };
    glyphs.push(glyph);
    if (!fits(box)) {
      glyph.fault = `the box leaves its page of ${raster.width} × ${raster.height} px`;
      continue;
    }
    const traced = traceGlyph(raster, box, ground);
    if (traced)
      Object.assign(glyph, {
        outline: keep(files, Buffer.from(traced.outline), 'svg'),
        quality: traced.quality,
      });
    if (hd)
      glyph.cut = keep(
        files,
        await cutOf(raster, box).png({ compressionLevel: 3, adaptiveFiltering: true }).toBuffer(),
        'png',
      );
  }
  return glyphs;
}

async function make(job: Job, files: Files): Promise<Made> {
  if (job.kind === 'image') {
    const raster = await decode(job.file);
    const boxes = job.boxes ?? [{ x: 0, y: 0, w: raster.width, h: raster.height }];
    return {
      glyphs: await makeGlyphs(raster, boxes, job.hd, files),
      page: job.boxes ? await makePage(raster, files) : undefined,
    };
  }
  const font = openTypeface(job.file);
  if (job.kind === 'model-sheet') {
    const { width, height, marks, paths } = typeset(font, MODEL_TEXT, 6, 280, 90);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="#f3ecdc"/>${paths}</svg>`;
    return { glyphs: [], page: { ...(await makePage(await decode(Buffer.from(svg)), files)), marks } };
  }
  const chars = new Set(ideographsOf(job.chars ?? String.fromCodePoint(...font.characterSet)));
  const glyphs = [...chars].flatMap((char) => {
    const outline = typefaceOutline(font, char);
    return outline
      ? { char, outline: keep(files, Buffer.from(outline), 'svg'), width: 0, height: 0, quality: 1 }
      : [];
  });
  return { glyphs };
}

export default async function work(jobs: Job[]): Promise<Output[]> {
  const outputs: Output[] = [];
  for (const job of jobs) {
    const files: Files = [];
    const result = await make(job, files).catch((error) => ({
      glyphs: [],
      fault: `the image cannot be read: ${messageOf(error)}`,
    }));
    // A small Buffer is a view of a shared pool, all of which would be copied to the other thread.
    outputs.push({ result, files: files.map(([name, content]) => [name, new Uint8Array(content)]) });
  }
  return outputs;
}
