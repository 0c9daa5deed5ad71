import { router } from 'expo-router';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { common } from '../store/model/text/common';

export default function NotFoundRoute() {
  return (
    <Screen title={common.appName}>
      <Notice title={common.notFound}>
        <Button label={common.goHome} onPress={() => router.dismissTo('/')} />
      </Notice>
    </Screen>
  );
}
