import { useAppDispatch } from '../../store/hooks';
import { SCRIPTS, type GlyphPage } from '../../store/model/glyph';
import type { Calligrapher } from '../../store/model/library';
import { emptyCause, masterChoices } from '../../store/model/lookup';
import type { Search } from '../../store/model/search';
import { libraryNames, scriptNames } from '../../store/model/text/common';
import { dictionary, emptyMessages } from '../../store/model/text/dictionary';
import { searched } from '../../store/search';
import { Chip, ChipCloud } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { foremost, masterLabel } from './MasterChips';

const OFFERED_MASTERS = 8;

interface Props {
  page: GlyphPage;
  search: Search;
  directory: Calligrapher[];
}

/** Says which choice emptied the result, and offers each way to glyphs. */
export function EmptyResult({ page, search, directory }: Props) {
  const dispatch = useAppDispatch();
  const change = (changes: Partial<Search>) => () => dispatch(searched(changes));
  const cause = emptyCause(page, search);
  const scripts = SCRIPTS.filter((script) => page.scripts[script] > 0);
  const masters = foremost(masterChoices([page], directory, null), OFFERED_MASTERS);
  const other = search.library === 'hd' ? 'vector' : 'hd';

  return (
    <Notice title={emptyMessages[cause]}>
      <ChipCloud center>
        {scripts.length > 0 && <Chip label={dictionary.allScripts} onPress={change({ script: 'all' })} />}
        {masters.length > 0 && (
          <Chip label={dictionary.allMasters} onPress={change({ calligrapherId: null })} />
        )}
        {page.inLibrary > 0 && scripts.length + masters.length === 0 && (
          <Chip label={dictionary.everything} onPress={change({ script: 'all', calligrapherId: null })} />
        )}
        {(page.inOtherLibrary > 0 || cause === 'library') && (
          <Chip label={dictionary.tryLibrary(libraryNames[other])} onPress={change({ library: other })} />
        )}
      </ChipCloud>
      <ChipCloud center>
        {scripts.map((script) => (
          <Chip
            key={script}
            label={scriptNames[script]}
            count={page.scripts[script]}
            onPress={change({ script })}
          />
        ))}
        {masters.map(({ master, count }) => (
          <Chip
            key={master.id}
            label={masterLabel(master)}
            count={count}
            onPress={change({ calligrapherId: master.id })}
          />
        ))}
      </ChipCloud>
    </Notice>
  );
}
