import DateTimePicker from '@react-native-community/datetimepicker';
import { pickerProps, type TimeFieldProps } from './timePicker';

export const TimeField = (props: TimeFieldProps) => (
  <DateTimePicker testID="time-picker" themeVariant="light" {...pickerProps(props)} />
);
