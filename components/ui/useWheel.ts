import type { RefObject } from 'react';
import type { View } from 'react-native';

/** The zoom factor, and the pointer's place from the centre of the view. */
export type OnWheel = (factor: number, x: number, y: number) => void;

/** A phone has no wheel. */
export function useWheel(_view: RefObject<View | null>, _onWheel: OnWheel): void {}
