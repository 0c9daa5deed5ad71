import type { AppThunk } from '.';
import { api, readJson, type Request } from './api';
import type { Failure } from './model/failure';
import { favouriteRecordPath } from './model/favourite';
import { Glyph, GlyphPage, type Script } from './model/glyph';
import type { Lookup } from './model/lookup';
import type { Search } from './model/search';
import { files } from './services/files';

const KEPT = 'lookups';
const folderOf = (char: string) => char.codePointAt(0)?.toString(16);

function pageRequest(char: string, { script, library, calligrapherId }: Search, offset = 0): Request {
  const name = [script, library, calligrapherId ?? '', offset].join('_');
  return {
    url: '/glyphs',
    params: { char, script, library, calligrapherId: calligrapherId ?? undefined, offset },
    keepAt: `${KEPT}/${folderOf(char)}/${name}.json`,
  };
}

const BAD_DATA: Failure = { kind: 'bad-data' };

export const glyphsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** A request a character. One that fails leaves the others standing. */
    lookUp: build.query<Lookup[], Search>({
      async queryFn(search, _context, _options, send) {
        const lookups = [...search.query].map(async (char): Promise<Lookup> => {
          const { data, error } = await send(pageRequest(char, search));
          const page = GlyphPage.safeParse(data).data;
          return page ? { char, page } : { char, failure: error ?? BAD_DATA };
        });
        const data = await Promise.all(lookups);
        const [first] = data;
        return first && !first.page && data.every(({ page }) => !page) ? { error: first.failure } : { data };
      },
      providesTags: ['Library'],
    }),

    moreGlyphs: build.mutation<GlyphPage, { search: Search; char: string; script: Script; offset: number }>({
      query: ({ search, char, script, offset }) => pageRequest(char, { ...search, script }, offset),
      responseSchema: GlyphPage,
      async onQueryStarted({ search, char }, { dispatch, queryFulfilled }) {
        const more = await queryFulfilled.then(({ data }) => data.items).catch(() => []);
        dispatch(
          glyphsApi.util.updateQueryData('lookUp', search, (lookups) => {
            const items = lookups.find((lookup) => lookup.char === char)?.page?.items ?? [];
            const shown = new Set(items.map(({ id }) => id));
            items.push(...more.filter(({ id }) => !shown.has(id)));
          }),
        );
      },
    }),

    glyph: build.query<Glyph, string>({
      async queryFn(id, _context, _options, send) {
        const favourite = await readJson(favouriteRecordPath('glyph', id), Glyph);
        if (favourite) return { data: favourite };
        const { data, error } = await send({ url: `/glyphs/${encodeURIComponent(id)}` });
        const glyph = Glyph.safeParse(data).data;
        return glyph ? { data: glyph } : { error: error ?? BAD_DATA };
      },
    }),
  }),
});

export const { useLookUpQuery, useMoreGlyphsMutation, useGlyphQuery } = glyphsApi;

/** Glyphs already on screen open without another request, and so offline too. */
export const glyphsKnown = (glyphs: Glyph[]) =>
  glyphsApi.util.upsertQueryEntries(glyphs.map((value) => ({ endpointName: 'glyph', arg: value.id, value })));

/** Replies are kept for the characters of recent searches alone. */
export const pruneKeptLookups = (): AppThunk<Promise<void>> => async (_, getState) => {
  const folders = await files.list(KEPT);
  const wanted = new Set(getState().recents.flatMap(({ query }) => [...query].map(folderOf)));
  await Promise.all(
    folders.filter((name) => !wanted.has(name)).map((name) => files.remove(`${KEPT}/${name}`)),
  );
};
