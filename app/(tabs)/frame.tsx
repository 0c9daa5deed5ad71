export { MyWorks as default } from '../../components/frame/MyWorks';
