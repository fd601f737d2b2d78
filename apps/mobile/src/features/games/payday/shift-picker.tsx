import type { PaydayMove, PaydayObservation } from '@money-quests/rules/games/payday';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { MoodTag } from './mood-tag';
import { describeMove } from './payday-text';

interface ShiftPickerProps {
  observation: PaydayObservation;
  onMove: (move: PaydayMove) => void;
}

export function ShiftPicker({ observation, onMove }: ShiftPickerProps): ReactNode {
  return (
    <Row align="stretch" wrap>
      {observation.level.shiftOptions.map(({ shiftCount, payCents, moodChange }) => {
        const move: PaydayMove = { type: 'work', shiftCount };
        return (
          <OptionCard
            minWidth={88}
            key={shiftCount}
            onPress={() => onMove(move)}
            style={styles.card}
          >
            <Text variant="caption" align="center">
              {describeMove(observation, move)}
            </Text>
            <Text variant="heading">{formatDollars(payCents)}</Text>
            <MoodTag moodChange={moodChange} />
          </OptionCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: SPACING.xs,
  },
});
