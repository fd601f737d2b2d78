import { useLingui } from '@lingui/react/macro';
import {
  dragSortRules,
  listUnsortedItems,
  replayMoves,
  type DragSortMove,
  type DragSortStep,
} from '@money-quests/rules/steps';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear } from '@/ui/appear';
import { Draggable } from '@/ui/draggable';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { useDropTargets } from '@/ui/use-drop-targets';
import { SortBin } from './sort-bin';
import { SortedItemList } from './sorted-item-list';
import { StepLayout } from './step-layout';
import type { StepViewProps } from './step-view-props';

export function DragSortView({
  onMove,
  ...props
}: StepViewProps<DragSortStep, DragSortMove>): ReactNode {
  const { t } = useLingui();
  const { step, seed, moves, feedback } = props;
  const state = replayMoves(dragSortRules, step, seed, moves);
  const { categoryIdByItemId } = state;
  const unsortedItems = listUnsortedItems(state);
  const [currentItem] = unsortedItems;
  const remainingCount = unsortedItems.length;
  const allSortedText = t`All sorted. Tap a card below to take it back.`;
  useAnnouncement(currentItem?.text ?? allSortedText);

  function sortCurrentItem(categoryId: string): void {
    if (currentItem)
      onMove({ categoryIdByItemId: { ...categoryIdByItemId, [currentItem.id]: categoryId } });
  }

  function unsortItem(itemId: string): void {
    const remainingEntries = Object.entries(categoryIdByItemId).filter(([id]) => id !== itemId);
    onMove({ categoryIdByItemId: Object.fromEntries(remainingEntries) });
  }

  const { registerTarget, dropAt } = useDropTargets(sortCurrentItem);

  return (
    <StepLayout {...props}>
      {!feedback && (
        <>
          <View style={styles.cardSlot}>
            {currentItem ? (
              <>
                <Draggable itemId={currentItem.id} onDrop={dropAt}>
                  <Appear key={currentItem.id} effect="slide">
                    <Sign testID="sort-card" style={styles.card}>
                      <Icon icon={GripVertical} />
                      <Text variant="bodyStrong">{currentItem.text}</Text>
                    </Sign>
                  </Appear>
                </Draggable>
                <Text variant="caption" tone="textMuted" align="center" style={styles.hint}>
                  {t`Drag the card to a crate, or tap the crate. ${remainingCount} to go.`}
                </Text>
              </>
            ) : (
              <Text tone="textMuted" align="center">
                {allSortedText}
              </Text>
            )}
          </View>
          <Row align="stretch" wrap>
            {step.categories.map((category) => (
              <SortBin
                key={category.id}
                ref={(view) => registerTarget(category.id, view)}
                name={category.text}
                itemCount={
                  Object.values(categoryIdByItemId).filter((id) => id === category.id).length
                }
                columnCount={step.categories.length === 3 ? 3 : 2}
                onPress={() => sortCurrentItem(category.id)}
              />
            ))}
          </Row>
        </>
      )}
      <SortedItemList state={state} isRevealed={feedback !== null} onUnsort={unsortItem} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: SPACING.md, zIndex: -1 },
  cardSlot: { minHeight: 120, justifyContent: 'center', zIndex: 1 },
  card: { minHeight: 92, flexDirection: 'row', alignItems: 'center' },
});
