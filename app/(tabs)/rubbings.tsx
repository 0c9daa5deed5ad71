export { RubbingsScreen as default } from '../../components/rubbings/RubbingsScreen';
