import { api } from './api';
import { listOf } from './model/api';
import { Calligrapher, LibraryStatus } from './model/library';

export const libraryApi = api.injectEndpoints({
  endpoints: (build) => ({
    libraryStatus: build.query<LibraryStatus, void>({
      query: () => ({ url: '/library', keepAt: 'replies/library.json' }),
      responseSchema: LibraryStatus,
      async onQueryStarted(_, { dispatch, getCacheEntry, queryFulfilled }) {
        const before = getCacheEntry().data?.version;
        const after = await queryFulfilled.then(({ data }) => data.version).catch(() => before);
        if (before && after !== before) dispatch(api.util.invalidateTags(['Library']));
      },
    }),
    calligraphers: build.query<Calligrapher[], void>({
      query: () => ({ url: '/calligraphers', keepAt: 'replies/calligraphers.json' }),
      transformResponse: (reply) => listOf(Calligrapher).parse(reply).items,
      providesTags: ['Library'],
    }),
  }),
});

export const { useLibraryStatusQuery, useCalligraphersQuery } = libraryApi;
