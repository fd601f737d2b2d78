import { createRange } from '@money-quests/rules/collections';
import { sumBy } from '@money-quests/rules/math';
import { useRef } from 'react';
import { MIN_TARGET_SIZE } from '@/ui/tokens';

interface ItemLayouts {
  setItemHeight: (index: number, height: number) => void;
  getItemLayout: (
    items: unknown,
    index: number,
  ) => { index: number; offset: number; length: number };
}

/**
 * Derives a FlatList's item offsets from measured heights. The offsets that FlatList measures go
 * stale in a browser, which reports no layout for an item that moves without changing size.
 */
export function useItemLayouts(): ItemLayouts {
  const heightsRef = useRef<number[]>([]);

  /** An item that has never been mounted is assumed to be as high as the last measured one. */
  function getItemHeight(index: number): number {
    return heightsRef.current[index] ?? heightsRef.current.at(-1) ?? MIN_TARGET_SIZE;
  }

  return {
    setItemHeight(index, height) {
      // A screen under another one is not displayed, so its items measure 0.
      if (height > 0) heightsRef.current[index] = height;
    },
    getItemLayout(_items, index) {
      const offset = sumBy(createRange(index), getItemHeight);
      return { index, offset, length: getItemHeight(index) };
    },
  };
}
