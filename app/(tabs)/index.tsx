export { DictionaryScreen as default } from '../../components/dictionary/DictionaryScreen';
