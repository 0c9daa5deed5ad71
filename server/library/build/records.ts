import { SCRIPTS } from '../../../store/model/glyph';
import type { Calligrapher, RubbingPage, Work } from '../../../store/model/library';
import { dynastyOf } from '../../../store/model/dynasty';
import { imageUrl } from '../catalogue';
import { namesOf, pinyinOf, plainPinyin, romanised } from '../names';
import type { Row } from '../pack/rows';
import type { MadePage } from './jobs';
import { boxOf, type Task } from './plan';

/** With no works yet. */
export function calligrapherOf(row: Row<'calligraphers'>): Calligrapher {
  const pinyin = plainPinyin(row.pinyin || pinyinOf(row.name));
  return {
    id: row.id,
    name: row.name,
    names: namesOf(row.name, row.name_hans, row.name_en || romanised(pinyin)),
    pinyin,
    dynasty: dynastyOf(row.dynasty).names.hant,
    scripts: [],
    workCount: 0,
    rubbingCount: 0,
    typeface: false,
  };
}

export function withWorks(calligrapher: Calligrapher, works: Work[]): Calligrapher {
  const weight = (script: string) =>
    works.reduce((sum, work) => sum + (work.script === script ? 1 + work.glyphCount : 0), 0);
  return {
    ...calligrapher,
    scripts: SCRIPTS.filter(weight).sort((a, b) => weight(b) - weight(a)),
    workCount: works.length,
    rubbingCount: works.filter(({ pageCount }) => pageCount > 0).length,
    typeface: works.every(({ typeface }) => typeface),
  };
}

/** With no pages or glyphs yet. */
export function workOf(row: Row<'works'>, master: Calligrapher): Work {
  return {
    id: row.id,
    calligrapherId: master.id,
    title: row.title,
    titles: namesOf(row.title, row.title_hans, row.title_en),
    pinyin: plainPinyin(pinyinOf(row.title)),
    master: master.names,
    dynasty: master.dynasty,
    script: row.script,
    pageCount: 0,
    glyphCount: 0,
    coverUrl: '',
    isVipOnly: row.vip_only,
    attributed: row.attributed,
    typeface: row.medium === 'typeface',
    rights: row.rights,
    source: row.source,
    note: row.note,
  };
}

export function pageOf({ work, page, glyphs }: Task, made: MadePage): RubbingPage {
  return {
    workId: work.id,
    index: page?.index ?? 0,
    imageUrl: imageUrl(made.preview),
    width: made.width,
    height: made.height,
    tileUrl: made.tiles && imageUrl(made.tiles),
    marks: made.marks ?? glyphs.map((glyph) => ({ char: glyph.char, ...boxOf(glyph) })),
  };
}
