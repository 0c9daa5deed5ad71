import { StudioStep } from '../../../components/frame/steps';
import { frame } from '../../../store/model/text/frame';

export default function EditRoute() {
  return <StudioStep name="EditScreen" title={frame.edit} />;
}
