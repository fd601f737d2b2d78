import { useLingui } from '@lingui/react/macro';
import { getItemAt, getItemById } from '@money-quests/rules/collections';
import { isSortedCorrectly, type DragSortState, type SortItem } from '@money-quests/rules/steps';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { AdaptiveRow, Column } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Panel } from '@/ui/panel';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

function RevealedItem({ state, item }: { state: DragSortState; item: SortItem }): ReactNode {
  const { t } = useLingui();
  const isCorrect = isSortedCorrectly(state, item);
  const chosenCategoryId = state.categoryIdByItemId[item.id];
  const categoryId = item.answer.find((id) => id === chosenCategoryId) ?? getItemAt(item.answer, 0);
  const categoryName = getItemById(state.step.categories, categoryId).text;
  return (
    <Column gap="xs" align="flex-start">
      <Text variant="small">{item.text}</Text>
      {isCorrect ? (
        <Tag status="positive" icon={Check} label={categoryName} />
      ) : (
        <Tag status="negative" icon={X} label={t`Belongs in ${categoryName}`} />
      )}
    </Column>
  );
}

interface SortedItemListProps {
  state: DragSortState;
  isRevealed: boolean;
  onUnsort: (itemId: string) => void;
}

export function SortedItemList({ state, isRevealed, onUnsort }: SortedItemListProps): ReactNode {
  const { t } = useLingui();
  if (isRevealed) {
    return (
      <Panel gap="md">
        {state.shuffledItems.map((item) => (
          <RevealedItem key={item.id} state={state} item={item} />
        ))}
      </Panel>
    );
  }
  return Object.entries(state.categoryIdByItemId)
    .reverse()
    .map(([itemId, categoryId]) => {
      const itemText = getItemById(state.step.items, itemId).text;
      const categoryName = getItemById(state.step.categories, categoryId).text;
      return (
        <OptionCard
          key={itemId}
          aria-label={t`Take back ${itemText}: ${categoryName}`}
          onPress={() => onUnsort(itemId)}
        >
          <AdaptiveRow justify="space-between">
            <Text variant="small">{itemText}</Text>
            <Column align="flex-start">
              <Tag icon={Undo2} label={categoryName} />
            </Column>
          </AdaptiveRow>
        </OptionCard>
      );
    });
}
