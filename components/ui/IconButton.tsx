import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { color, TOUCH } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: LucideIcon;
  tone?: 'text' | 'muted' | 'accent' | 'inverse';
  filled?: boolean;
}

export function IconButton({ icon: Icon, tone = 'text', filled, style, ...rest }: Props) {
  return (
    <Touchable style={[styles.button, style]} {...rest}>
      <Icon size={22} strokeWidth={1.6} color={color[tone]} fill={filled ? color[tone] : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
