import { useState } from 'react';
import { joined } from '../../store/model/text/common';
import { Text } from '../ui/Text';
import { space } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { TimePicker, type TimeFieldProps } from './TimePicker';

/** Android's picker is a dialog, which opens when it is rendered. */
export function TimeField(props: TimeFieldProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        label={joined(', ', props.label, props.value)}
        onPress={() => setOpen(true)}
        style={{ padding: space.md }}
      >
        <Text tone="accent">{props.value}</Text>
      </Touchable>
      {open && <TimePicker {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
