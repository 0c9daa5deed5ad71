import { Text as NativeText, type TextProps } from 'react-native';
import { color, type } from './tokens';
import { useWords, type Label } from './useWords';

interface Props extends Omit<TextProps, 'children'> {
  children: Label;
  preset?: keyof typeof type;
  tone?: 'text' | 'muted' | 'accent' | 'inverse';
  center?: boolean;
}

export function Text({ children, preset = 'body', tone = 'text', center, style, ...rest }: Props) {
  const say = useWords();
  return (
    <NativeText
      style={[type[preset], { color: color[tone] }, center && { textAlign: 'center' }, style]}
      {...rest}
    >
      {say(children)}
    </NativeText>
  );
}
