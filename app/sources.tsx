export { SourcesScreen as default } from '../components/me/SourcesScreen';
