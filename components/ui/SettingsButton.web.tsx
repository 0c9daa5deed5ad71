import { common } from '../../store/model/text/common';
import { Text } from './Text';

/** A page cannot open the browser's settings, so it says where they are. */
export const SettingsButton = () => (
  <Text preset="label" tone="muted" center>
    {common.browserSettings}
  </Text>
);
