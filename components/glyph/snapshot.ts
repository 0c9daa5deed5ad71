import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** The address of a PNG of the view. On iOS, view-shot gives a bare path. */
export const snapshot = async (view: RefObject<View | null>): Promise<string> =>
  (await captureRef(view, { format: 'png' })).replace(/^\//, 'file:///');
