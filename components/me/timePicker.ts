import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Label } from '../ui/useWords';

export interface TimeFieldProps {
  label: Label;
  /** HH:mm. */
  value: string;
  onChange: (value: string) => void;
}

export const pickerProps = ({ value, onChange }: TimeFieldProps) => ({
  mode: 'time' as const,
  value: parseISO(`2000-01-01T${value}`),
  onValueChange: (_: unknown, date: Date) => onChange(format(date, 'HH:mm')),
});
