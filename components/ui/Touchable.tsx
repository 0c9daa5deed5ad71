import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { disabledStyle, pressedStyle } from './tokens';
import { useWords, type Label } from './useWords';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: Label;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it is named, and it shows that it was pressed. */
export function Touchable({ label, style, role = 'button', ...rest }: TouchableProps) {
  const say = useWords();
  return (
    <Pressable
      role={role}
      aria-label={say(label)}
      style={({ pressed }) => [style, pressed && pressedStyle, rest.disabled && disabledStyle]}
      {...rest}
    />
  );
}
