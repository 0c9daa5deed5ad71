import { FlashList } from '@shopify/flash-list';
import { handOf, joined } from '../../store/model/text/common';
import { me } from '../../store/model/text/me';
import { useWorksQuery } from '../../store/rubbings';
import { Failed, Loading } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';

export function SourcesScreen() {
  const { data, error, refetch } = useWorksQuery();
  return (
    <Screen title={me.sources}>
      <FlashList
        tabIndex={0}
        data={data}
        renderItem={({ item: work }) => (
          <Row
            title={joined(' · ', handOf(work), work.titles)}
            detail={[work.note, work.rights, work.source].filter(Boolean).join('\n')}
          />
        )}
        ListEmptyComponent={error ? <Failed error={error} onRetry={refetch} /> : <Loading />}
      />
    </Screen>
  );
}
