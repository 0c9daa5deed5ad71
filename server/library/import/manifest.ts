import type { InternationalString, Manifest } from '@iiif/presentation-3';
import { SCRIPTS, type Box, type Script } from '../../../store/model/glyph';
import { ideographsOf } from '../../../store/model/query';
import { scriptNames } from '../../../store/model/text/common';

/** The parts of an annotation's body, target or service that are read here. Publishers give one or a list of each. */
interface Resource {
  id?: string;
  '@id'?: string;
  type?: string;
  '@type'?: string;
  value?: string;
  chars?: string;
  items?: Resource[];
  body?: Resource | Resource[];
  target?: string | Resource;
  selector?: Resource | Resource[];
  service?: Resource | Resource[];
}

const listOf = <Item>(value: Item | Item[] | undefined): Item[] => [value ?? []].flat() as Item[];
const withoutTags = (text: string) => text.replace(/<[^>]*>/g, '').trim();

/** In Chinese where it is given in Chinese. */
export function textOf(text?: InternationalString | null): string {
  const languages = Object.keys(text ?? {});
  return withoutTags(
    text?.[languages.find((tag) => tag.startsWith('zh')) ?? languages[0] ?? '']?.join('; ') ?? '',
  );
}

const field = ({ metadata = [] }: Manifest, key: RegExp) =>
  textOf(metadata.find(({ label }) => key.test(Object.values(label).flat().join()))?.value);

/** From free text such as `(唐)魏徵撰; (唐)歐陽詢書`: the one who wrote it out, not the one who composed it. */
export function handIn(manifest: Manifest): { master: string; dynasty?: string } | undefined {
  const credits = field(manifest, /[责責]任者|[书書][家者]|作者|calligrapher|artist|creator|author|people/i)
    .split(/[;；,，、]/)
    .map((credit) => credit.trim());
  const writer = /(?:正|[篆隶隸楷行草])?(?:[并並]篆[额額]|[书書]丹?(?:[并並].*)?)$/;
  const credit =
    credits.find((each) => writer.test(each)) ??
    (credits.length === 1 && !/[撰刻]$/.test(credits[0] ?? '') ? credits[0] : undefined);
  const [, dynasty, master] =
    /^(?:[(（[〔【](.+?)[)）\]〕】])?\s*(.+)$/.exec(
      credit?.replace(/(?:撰[并並])?/g, '').replace(writer, '') ?? '',
    ) ?? [];
  return master ? { master, dynasty } : undefined;
}

export function scriptIn(manifest: Manifest): Script | undefined {
  const text = JSON.stringify(manifest.metadata ?? '')
    .replace(/正[书書]/g, '楷書')
    .toLowerCase();
  const named = SCRIPTS.filter((script) =>
    [scriptNames[script].hans, scriptNames[script].hant, `${script} script`].some((name) =>
      text.includes(name),
    ),
  );
  return named.length === 1 ? named[0] : undefined;
}

export const rightsIn = (manifest: Manifest): string =>
  [manifest.rights, textOf(manifest.requiredStatement?.value), field(manifest, /licen[cs]e|rights|版[权權]/i)]
    .filter(Boolean)
    .join('; ');

/** The address of a canvas's whole image. A body's own id may be a thumbnail, or a service and no image at all. */
export function imageOn(canvas: object): string | undefined {
  const [painted] = listOf((canvas as Resource).items?.[0]?.items?.[0]?.body);
  const body = painted?.items?.[0] ?? painted;
  const [service] = listOf(body?.service);
  const base = service?.id ?? service?.['@id'];
  if (!base) return body?.id;
  const size = (service?.type ?? service?.['@type']) === 'ImageService3' ? 'max' : 'full';
  return `${base.replace(/\/(info\.json)?$/, '')}/full/${size}/0/default.jpg`;
}

/** An annotation of one Chinese character on a rectangle, in the canvas's units. */
export function markOf(
  annotation: object,
  canvas: { width: number; height: number },
): ({ char: string } & Box) | undefined {
  const { body, target } = annotation as Resource;
  const chars = listOf(body).flatMap(({ value, chars: text }) =>
    ideographsOf(withoutTags(value ?? text ?? '')),
  );
  const fragment =
    typeof target === 'string'
      ? target
      : [target?.id, ...listOf(target?.selector).map(({ value }) => value)].join();
  const [, unit, numbers] = /xywh=(pixel:|percent:)?([\d.]+,[\d.]+,[\d.]+,[\d.]+)/.exec(fragment) ?? [];
  const [char] = chars;
  if (!numbers || !char || chars.length > 1) return undefined;
  const [x = 0, y = 0, w = 0, h = 0] = numbers
    .split(',')
    .map(
      (value, at) =>
        Number(value) * (unit === 'percent:' ? (at % 2 ? canvas.height : canvas.width) / 100 : 1),
    );
  return { char, x, y, w, h };
}
