import { useLocalSearchParams } from 'expo-router';
import { CompareScreen } from '../components/glyph/CompareScreen';

export default function CompareRoute() {
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  return <CompareScreen ids={[...new Set(String(ids).split(','))]} />;
}
