import Columns2 from 'lucide-react-native/icons/columns-2';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useCalligraphersQuery } from '../../store/library';
import { FORMATS, ScriptChoice } from '../../store/model/glyph';
import type { Calligrapher } from '../../store/model/library';
import { cleanQuery } from '../../store/model/query';
import { common, libraryNames, scriptNames } from '../../store/model/text/common';
import { dictionary } from '../../store/model/text/dictionary';
import { searched, selectSearch } from '../../store/search';
import { Chip, ChipRow } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Failed, Loading } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { space } from '../ui/tokens';
import { BuildProgress } from './BuildProgress';
import { CompareBar } from './CompareBar';
import { MasterChips } from './MasterChips';
import { Results } from './Results';
import { SearchBox } from './SearchBox';
import { useResults } from './useResults';
import { useSelection } from './useSelection';
import { Welcome } from './Welcome';

function QueryNotice() {
  const text = useAppSelector((state) => state.search.text);
  const { chars, truncated } = cleanQuery(text);
  if (!truncated && (chars.length > 0 || text.trim() === '')) return null;
  return (
    <Text role="alert" preset="label" tone="accent" style={styles.notice}>
      {truncated ? dictionary.truncated : dictionary.noChinese}
    </Text>
  );
}

const ScriptChips = memo(function ScriptChips() {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => state.search.script);
  return (
    <ChipRow>
      {ScriptChoice.options.map((script) => (
        <Chip
          key={script}
          label={scriptNames[script]}
          selected={script === chosen}
          onPress={() => dispatch(searched({ script }))}
        />
      ))}
    </ChipRow>
  );
});

const NOBODY: Calligrapher[] = [];

export function DictionaryScreen() {
  const dispatch = useAppDispatch();
  const search = useAppSelector(selectSearch);
  const { results, error, refetch } = useResults(search);
  const { data: directory = NOBODY } = useCalligraphersQuery();
  const selection = useSelection();

  function body() {
    if (!search.query) return <Welcome />;
    if (results)
      return <Results {...results} directory={directory} selection={selection} onRetry={refetch} />;
    return error ? <Failed error={error} onRetry={refetch} offline={dictionary.offline} /> : <Loading />;
  }

  const actions = (
    <>
      <Segmented
        label={dictionary.library}
        options={FORMATS.map((value) => ({ value, label: libraryNames[value] }))}
        value={search.library}
        onChange={(library) => dispatch(searched({ library }))}
      />
      <IconButton
        icon={Columns2}
        label={dictionary.select}
        tone={selection.glyphs ? 'accent' : 'text'}
        disabled={!results && !selection.glyphs}
        onPress={selection.glyphs ? selection.end : selection.begin}
      />
    </>
  );

  return (
    <Screen tab title={common.dictionary} actions={actions}>
      <SearchBox />
      <QueryNotice />
      <ScriptChips />
      {search.query !== '' && <MasterChips lookups={results?.lookups} directory={directory} />}
      <BuildProgress />
      {body()}
      {selection.glyphs && <CompareBar glyphs={selection.glyphs} onCancel={selection.end} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
