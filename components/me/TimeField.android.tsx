import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { joined } from '../../store/model/text/common';
import { Text } from '../ui/Text';
import { space } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { pickerProps, type TimeFieldProps } from './timePicker';

/** Android's picker is a dialog. As a component it would go back to the saved time at every render. */
export const TimeField = (props: TimeFieldProps) => (
  <Touchable
    label={joined(', ', props.label, props.value)}
    onPress={() => DateTimePickerAndroid.open(pickerProps(props))}
    style={{ padding: space.md }}
  >
    <Text tone="accent">{props.value}</Text>
  </Touchable>
);
