import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Label } from '../ui/useWords';

export interface TimeFieldProps {
  label: Label;
  /** HH:mm. */
  value: string;
  onChange: (value: string) => void;
}

export const TimePicker = ({ value, onChange, onClose }: TimeFieldProps & { onClose?: () => void }) => (
  <DateTimePicker
    testID="time-picker"
    mode="time"
    themeVariant="light"
    value={parseISO(`2000-01-01T${value}`)}
    onDismiss={onClose}
    onValueChange={(_, date) => {
      onClose?.();
      onChange(format(date, 'HH:mm'));
    }}
  />
);
