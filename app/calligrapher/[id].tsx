import { useLocalSearchParams } from 'expo-router';
import { CalligrapherScreen } from '../../components/rubbings/CalligrapherScreen';

export default function CalligrapherRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CalligrapherScreen id={id} />;
}
