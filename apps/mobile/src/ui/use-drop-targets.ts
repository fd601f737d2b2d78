import { useRef, type ComponentRef } from 'react';
import type { View } from 'react-native';

type TargetView = ComponentRef<typeof View>;

interface DropTargets<TargetId> {
  /** Call from the `ref` of each target's View, which needs `collapsable={false}` on Android. */
  registerTarget: (targetId: TargetId, view: TargetView | null) => void;
  /** Pass as the `onDrop` of a Draggable. */
  dropAt: (x: number, y: number) => void;
}

export function useDropTargets<TargetId>(
  onDrop: (targetId: TargetId) => void,
): DropTargets<TargetId> {
  const viewsRef = useRef(new Map<TargetId, TargetView | null>());
  return {
    registerTarget(targetId, view) {
      viewsRef.current.set(targetId, view);
    },
    dropAt(x, y) {
      // Targets are measured at the drop, because scrolling moves them without a layout event.
      for (const [targetId, view] of viewsRef.current) {
        view?.measureInWindow((left, top, width, height) => {
          if (x >= left && x < left + width && y >= top && y < top + height) onDrop(targetId);
        });
      }
    },
  };
}
