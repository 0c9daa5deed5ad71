import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { color, space } from './tokens';
import { Touchable } from './Touchable';
import { useWords, type Label } from './useWords';

interface Props {
  title: Label;
  detail?: Label;
  lead?: ReactNode;
  /** A value or a control of its own, at the end of the row. */
  trail?: ReactNode;
  onPress?: () => void;
}

/** A line of a list. */
export function Row({ title, detail, lead, trail, onPress }: Props) {
  const say = useWords();
  const body = (
    <>
      {lead}
      <View style={styles.words}>
        <Text preset="heading">{title}</Text>
        {detail ? (
          <Text preset="label" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress && !trail && <ChevronRight size={18} strokeWidth={1.6} color={color.outline} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={detail ? `${say(title)}, ${say(detail)}` : title}
          onPress={onPress}
          style={styles.body}
        >
          {body}
        </Touchable>
      ) : (
        <View style={styles.body}>{body}</View>
      )}
      {trail}
    </View>
  );
}

/** The small heading over a group of rows, chips or tiles. */
export function SectionTitle({ title, children }: { title: Label; children?: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} preset="caption" tone="muted" style={styles.words}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: color.rule,
  },
  body: {
    flex: 1,
    minHeight: 54,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
  section: {
    minHeight: 36,
    marginTop: space.md,
    paddingHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
