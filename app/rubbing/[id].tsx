import { useLocalSearchParams } from 'expo-router';
import { ViewerScreen } from '../../components/rubbings/ViewerScreen';
import { parseBox } from '../../store/model/page-view';

export default function RubbingRoute() {
  const { id, page, mark } = useLocalSearchParams<{ id: string; page?: string; mark?: string }>();
  return <ViewerScreen id={id} pageIndex={Number(page)} mark={parseBox(mark)} />;
}
