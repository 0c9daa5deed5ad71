import { Screen } from '../../components/ui/Screen';
import { common } from '../../store/model/text/common';

export default function Route() {
  return (
    <Screen tab title={common.frame}>
      {null}
    </Screen>
  );
}
