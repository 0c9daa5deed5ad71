import { color, TOUCH, type } from '../ui/tokens';
import { useWords } from '../ui/useWords';
import type { TimeFieldProps } from './timePicker';

const style = {
  height: TOUCH,
  border: 0,
  background: 'none',
  color: color.accent,
  fontFamily: 'system-ui',
  fontSize: type.body.fontSize,
};

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const say = useWords();
  return (
    <input
      type="time"
      required
      aria-label={say(label)}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}
