import type {
  KitchenTableMove,
  KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { getMoveLabel } from './kitchen-table-text';
import { listMoveEffects } from './move-effects';

interface MoveCardsProps {
  observation: KitchenTableObservation;
  moves: KitchenTableMove[];
  onMove: (move: KitchenTableMove) => void;
}

export function MoveCards({ observation, moves, onMove }: MoveCardsProps): ReactNode {
  const isWide = useIsWideLayout();
  if (moves.length === 0) return null;
  return (
    <Row gap="xs" align="stretch" wrap>
      {moves.map((move) => {
        const label = getMoveLabel(observation, move);
        const effects = listMoveEffects(observation, move).join('. ');
        return (
          <OptionCard
            minWidth={120}
            key={label}
            aria-label={effects ? `${label}. ${effects}` : label}
            onPress={() => onMove(move)}
            style={[styles.card, isWide && styles.wideCard]}
          >
            <Text variant={isWide ? 'bodyStrong' : 'smallStrong'} align="center">
              {label}
            </Text>
            {effects ? (
              <Text variant="caption" tone="textMuted" align="center">
                {effects}
              </Text>
            ) : null}
          </OptionCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: '45%',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  wideCard: { flexBasis: '100%', paddingVertical: SPACING.sm },
});
