import { router } from 'expo-router';
import { isRefusal } from '../../store/model/failure';
import { common } from '../../store/model/text/common';
import { rubbings } from '../../store/model/text/rubbings';
import { Button } from '../ui/Button';
import { Failed, Loading, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';

export const BrowseButton = () => (
  <Button label={rubbings.browse} onPress={() => router.dismissTo('/rubbings')} />
);

interface Query {
  data?: unknown;
  error?: unknown;
  refetch: () => void;
}

/** A screen whose subject is on its way, out of reach, or not in the library. */
export function Absent({ query: { data, error, refetch } }: { query: Query }) {
  const gone = (
    <Notice title={rubbings.gone}>
      <BrowseButton />
    </Notice>
  );
  return (
    <Screen title={common.rubbings}>
      {data || isRefusal(error) ? gone : error ? <Failed error={error} onRetry={refetch} /> : <Loading />}
    </Screen>
  );
}
