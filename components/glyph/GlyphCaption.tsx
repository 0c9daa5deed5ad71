import { StyleSheet, View } from 'react-native';
import type { Caption } from '../../store/model/glyph';
import { handOf } from '../../store/model/text/common';
import { periodOf } from '../../store/model/text/dictionary';
import { Text } from '../ui/Text';
import { space } from '../ui/tokens';

export function GlyphCaption({ caption }: { caption: Caption }) {
  return (
    <View style={styles.caption}>
      <Text preset="caption" numberOfLines={2} center>
        {handOf(caption)}
      </Text>
      <Text preset="footnote" tone="muted" numberOfLines={2} center>
        {caption.work}
      </Text>
      <Text preset="footnote" tone="muted" numberOfLines={1} center>
        {periodOf(caption)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ caption: { paddingTop: space.xs } });
