// All that imports Skia is reached through this file, and it is only ever imported lazily.
export { MountScreen } from '../mount/MountScreen';
export { EditScreen } from './EditScreen';
