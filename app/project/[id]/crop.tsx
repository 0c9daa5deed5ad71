import { CropScreen } from '../../../components/frame/CropScreen';
import { ProjectStep } from '../../../components/frame/steps';

export default function CropRoute() {
  return <ProjectStep step={CropScreen} />;
}
