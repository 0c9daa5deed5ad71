import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import type { Glyph } from '../../store/model/glyph';
import { COMPARE_LEAST } from '../../store/model/glyph-view';
import { common } from '../../store/model/text/common';
import { dictionary } from '../../store/model/text/dictionary';
import { openCompare } from '../glyph/openGlyph';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { color, space } from '../ui/tokens';

export function CompareBar({ glyphs, onCancel }: { glyphs: Glyph[]; onCancel: () => void }) {
  const dispatch = useAppDispatch();
  const enough = glyphs.length >= COMPARE_LEAST;
  return (
    <View style={styles.bar}>
      <Text preset="label" tone="muted" aria-live="polite" style={styles.hint}>
        {enough ? dictionary.selected(glyphs.length) : dictionary.selectHint}
      </Text>
      <Button kind="quiet" label={common.cancel} onPress={onCancel} />
      <Button
        kind="primary"
        label={dictionary.compare}
        disabled={!enough}
        onPress={() => dispatch(openCompare(glyphs))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: color.rule,
  },
  hint: { flex: 1 },
});
