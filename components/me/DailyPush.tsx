import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { rubbings } from '../../store/model/text/rubbings';
import { notifications } from '../../store/services/notifications';
import { settingsChanged } from '../../store/settings';
import { Row } from '../ui/Row';
import { SettingsButton } from '../ui/SettingsButton';
import { Toggle } from '../ui/Toggle';
import { space } from '../ui/tokens';
import { useOnWake } from '../ui/useOnWake';
import { TimeField } from './TimeField';

export function DailyPush() {
  const dispatch = useAppDispatch();
  const { dailyPushEnabled, dailyPushTime } = useAppSelector((state) => state.settings);
  const [permission, setPermission] = useState<Awaited<ReturnType<typeof notifications.permission>>>();
  useOnWake(useCallback(() => notifications.permission().then(setPermission), []));
  const denied = permission === 'denied';
  const on = dailyPushEnabled && permission === 'granted';

  async function toggle(wanted: boolean) {
    const granted = wanted && (await notifications.ask());
    if (wanted) setPermission(granted ? 'granted' : 'denied');
    dispatch(settingsChanged({ dailyPushEnabled: granted }));
  }

  return (
    <>
      <Row
        title={rubbings.push}
        detail={denied ? rubbings.pushDenied : undefined}
        trail={<Toggle label={rubbings.push} value={on} onChange={toggle} />}
      />
      {denied ? (
        <View style={{ padding: space.lg }}>
          <SettingsButton />
        </View>
      ) : (
        <Row
          title={rubbings.pushTime}
          trail={
            <TimeField
              label={rubbings.pushTime}
              value={dailyPushTime}
              onChange={(time) => dispatch(settingsChanged({ dailyPushTime: time }))}
            />
          }
        />
      )}
    </>
  );
}
