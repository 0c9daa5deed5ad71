import { useEffect, type RefObject } from 'react';
import type { OnWheel } from './useWheel';

export function useWheel(view: RefObject<HTMLElement | null>, onWheel: OnWheel): void {
  useEffect(() => {
    const element = view.current;
    if (!element) return;
    const listener = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top, width, height } = element.getBoundingClientRect();
      // A trackpad's pinch arrives as a wheel with the control key held, in much smaller steps.
      const factor = Math.exp(-event.deltaY / (event.ctrlKey ? 100 : 400));
      onWheel(factor, event.clientX - left - width / 2, event.clientY - top - height / 2);
    };
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, [view, onWheel]);
}
