import { Linking } from 'react-native';
import { common } from '../../store/model/text/common';
import { Button } from './Button';

export const SettingsButton = () => (
  <Button label={common.openSettings} onPress={() => Linking.openSettings()} />
);
