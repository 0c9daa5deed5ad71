import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** How far the finger is from where it came down, and whether it has lifted. */
export type Drag = (dx: number, dy: number, done: boolean) => void;

/** Props that make a view follow one finger, and keep it from any scroller round it. */
export function useDrag(onDrag: Drag, onStart?: (locationX: number) => void): ViewProps {
  const drag = useRef({ x: 0, y: 0, dx: 0, dy: 0 });
  const release = () => onDrag(drag.current.dx, drag.current.dy, true);
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }: GestureResponderEvent) {
      drag.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, dx: 0, dy: 0 };
      onStart?.(nativeEvent.locationX);
      onDrag(0, 0, false);
      return true;
    },
    onResponderMove({ nativeEvent }: GestureResponderEvent) {
      Object.assign(drag.current, {
        dx: nativeEvent.pageX - drag.current.x,
        dy: nativeEvent.pageY - drag.current.y,
      });
      onDrag(drag.current.dx, drag.current.dy, false);
    },
    onResponderRelease: release,
    onResponderTerminate: release,
  };
}
