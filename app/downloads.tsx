export { DownloadsScreen as default } from '../components/rubbings/DownloadsScreen';
