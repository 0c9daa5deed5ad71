import Search from 'lucide-react-native/icons/search';
import { memo, useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Calligrapher } from '../../store/model/library';
import { masterChoices, type Lookup, type MasterChoice } from '../../store/model/lookup';
import { namesMatch } from '../../store/model/query';
import { common, joined } from '../../store/model/text/common';
import { dictionary } from '../../store/model/text/dictionary';
import { searched } from '../../store/search';
import { Chip, ChipCloud, ChipRow } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';

/** More masters than this can be searched. */
const MANY = 6;
/** The most chips drawn at once; the search reaches the rest. */
const MOST_CHIPS = 40;

export const masterLabel = ({ names, typeface }: Calligrapher) =>
  typeface ? joined(' · ', names, common.typeface) : names;

/** The chosen master and those with the most glyphs, still in dynasty order. */
export function foremost(choices: MasterChoice[], most: number, chosenId?: string | null): MasterChoice[] {
  const kept = new Set([...choices].sort((a, b) => b.count - a.count).slice(0, most));
  return choices.filter((choice) => kept.has(choice) || choice.master.id === chosenId);
}

export const MasterChips = memo(function MasterChips({
  lookups,
  directory,
}: {
  lookups?: Lookup[];
  directory: Calligrapher[];
}) {
  const dispatch = useAppDispatch();
  const chosenId = useAppSelector((state) => state.search.calligrapherId);
  const [typed, setTyped] = useState<string | null>(null);
  const choices = useMemo(
    () => masterChoices(lookups?.flatMap(({ page }) => page ?? []) ?? [], directory, chosenId),
    [chosenId, directory, lookups],
  );

  function choose(calligrapherId: string | null) {
    setTyped(null);
    dispatch(searched({ calligrapherId }));
  }
  const chipsOf = (shown: MasterChoice[]) =>
    foremost(shown, MOST_CHIPS, chosenId).map(({ master, count }) => (
      <Chip
        key={master.id}
        label={masterLabel(master)}
        count={count}
        selected={master.id === chosenId}
        onPress={() => choose(master.id === chosenId ? null : master.id)}
      />
    ));
  const matches =
    typed === null ? [] : choices.filter(({ master }) => namesMatch(typed, master.names, master.pinyin));

  return (
    <>
      <ChipRow>
        {choices.length > MANY && (
          <Chip icon={Search} iconOnly label={dictionary.findMaster} onPress={() => setTyped('')} />
        )}
        <Chip label={dictionary.allMasters} selected={chosenId === null} onPress={() => choose(null)} />
        {chipsOf(choices)}
      </ChipRow>
      {typed !== null && (
        <Dialog title={dictionary.findMaster} onClose={() => setTyped(null)}>
          <Field search autoFocus label={dictionary.masterPrompt} value={typed} onChangeText={setTyped} />
          <ChipCloud>{chipsOf(matches)}</ChipCloud>
          {matches.length === 0 && <Text tone="muted">{dictionary.noMaster}</Text>}
        </Dialog>
      )}
    </>
  );
});
