import type { ItemId } from '@money-quests/rules/games/the-deal';
import type { ReactNode } from 'react';
import { Illustration } from '@/ui/drawing/illustration';
import { ITEM_ART, ITEM_VIEW_BOX } from './art/items';

export function ItemImage({ itemId, size }: { itemId: ItemId; size: number }): ReactNode {
  return (
    <Illustration
      drawing={ITEM_ART[itemId]}
      viewBox={ITEM_VIEW_BOX}
      style={{ width: size, height: size }}
    />
  );
}
