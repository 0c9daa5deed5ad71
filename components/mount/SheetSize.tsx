import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutMount } from '../../store/model/mount/layout';
import { SHEET_CM, type Recipe } from '../../store/model/mount/recipe';
import type { Rect } from '../../store/model/mount/rect';
import { SHEETS } from '../../store/model/mount/sheets';
import { common, joined } from '../../store/model/text/common';
import { mount } from '../../store/model/text/mount';
import { Chip, ChipCloud } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Slider } from '../ui/Slider';
import { Text } from '../ui/Text';
import { color, space, TOUCH } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

const centimetres = ({ width, height }: Rect) => `${width.toFixed(1)} × ${height.toFixed(1)} cm`;

interface Props {
  aspect: number;
  recipe: Recipe;
  onChange: (sheetCm: number) => void;
}

/** The finished size, which opens the choice of the sheet's own. */
export function SheetSize({ aspect, recipe, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const { work, finished } = layoutMount(aspect, recipe);
  const long = Math.round(Math.max(work.width, work.height));
  const total = mount.finished(centimetres(finished));
  return (
    <View style={styles.line}>
      <Touchable
        label={joined(', ', mount.sheetSize, total)}
        onPress={() => setOpen(true)}
        style={styles.size}
      >
        <Ruler size={16} strokeWidth={1.6} color={color.accent} />
        <Text preset="small">{total}</Text>
      </Touchable>
      <Text preset="small" tone="muted" numberOfLines={1} style={styles.hint}>
        {mount.hold}
      </Text>
      {open && (
        <Dialog
          title={mount.sheetSize}
          message={joined('\n', centimetres(work), total)}
          closeLabel={common.close}
          onClose={() => setOpen(false)}
        >
          <Slider
            label={mount.longSide}
            value={long}
            {...SHEET_CM}
            step={1}
            format={(value) => `${value} cm`}
            onChange={onChange}
          />
          <ChipCloud>
            {SHEETS.map((sheet) => (
              <Chip
                key={sheet.names.en}
                label={joined(' ', sheet.names, `${sheet.long}×${sheet.short}`)}
                onPress={() => onChange(sheet.long)}
              />
            ))}
          </ChipCloud>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  size: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  hint: { flexShrink: 1 },
});
