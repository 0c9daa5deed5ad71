export { CaptureScreen as default } from '../components/frame/CaptureScreen';
