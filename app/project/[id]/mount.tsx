import { StudioStep } from '../../../components/frame/steps';
import { mount } from '../../../store/model/text/mount';

export default function MountRoute() {
  return <StudioStep name="MountScreen" title={mount.title} />;
}
