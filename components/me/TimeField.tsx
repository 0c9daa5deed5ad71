// On iOS the picker is a control that stays in its row.
export { TimePicker as TimeField } from './TimePicker';
