import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from './Text';
import { color, radius, space, TOUCH } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  /** One primary button a screen. */
  kind?: 'primary' | 'secondary' | 'quiet';
  icon?: LucideIcon;
  busy?: boolean;
}

const TONE = { primary: 'inverse', secondary: 'text', quiet: 'accent' } as const;

export function Button({ kind = 'secondary', icon: Icon, busy, disabled, style, ...rest }: Props) {
  const tone = TONE[kind];
  return (
    <Touchable
      style={[styles.button, styles[kind], style]}
      disabled={disabled || busy}
      aria-busy={busy}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={color[tone]} />
      ) : (
        Icon && <Icon size={18} strokeWidth={1.75} color={color[tone]} />
      )}
      <Text tone={tone} center style={styles.text}>
        {rest.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: color.accent },
  secondary: { borderWidth: 1, borderColor: color.outline },
  quiet: { paddingHorizontal: space.sm },
  text: { flexShrink: 1 },
});
