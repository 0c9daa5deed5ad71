import { useLocalSearchParams } from 'expo-router';
import { GlyphDetail } from '../../components/glyph/GlyphDetail';

export default function GlyphRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GlyphDetail id={id} />;
}
