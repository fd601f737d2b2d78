import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import {
  getEventEffect,
  getOverdueCostCents,
  listEventMoves,
  type PaydayMove,
  type PaydayObservation,
} from '@money-quests/rules/games/payday';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { MoodTag } from './mood-tag';
import { describeEventMove } from './payday-text';

interface EventMovesProps {
  observation: PaydayObservation;
  onMove: (move: PaydayMove) => void;
}

export function EventMoves({ observation, onMove }: EventMovesProps): ReactNode {
  const { t } = useLingui();
  const event = getItemAt(observation.pendingEvents, 0);
  const overdueCost = formatDollars(getOverdueCostCents(event));
  return (
    <Row align="stretch" wrap>
      {listEventMoves(observation, event).map((move) => {
        const description = describeEventMove(event, move);
        return (
          <OptionCard
            minWidth={120}
            key={description}
            onPress={() => onMove(move)}
            style={styles.card}
          >
            <Text variant="smallStrong" align="center">
              {description}
            </Text>
            <Row gap="xs" justify="center" wrap>
              <MoodTag moodChange={getEventEffect(event, move).moodChange} />
              {move.type === 'skip' && event.jarId === 'needs' && (
                <Text variant="caption" tone="negative">{t`${overdueCost} later`}</Text>
              )}
            </Row>
          </OptionCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '45%', alignItems: 'center', paddingHorizontal: SPACING.xs },
});
