import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../ui/Text';
import { color, radius, space } from '../ui/tokens';

/** The lock on a members' item. */
export function VipBadge({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.badge, style]}>
      <Lock size={10} strokeWidth={2.25} color={color.inverse} />
      <Text preset="small" tone="inverse" style={styles.text}>
        VIP
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    backgroundColor: color.text,
  },
  text: { fontSize: 10 },
});
