import { Skia } from '@shopify/react-native-skia';
import { Kit } from './draw/kit';

export const kit = new Kit(Skia, 'gpu');
