import { useLingui } from '@lingui/react/macro';
import type { Expression } from '@money-quests/rules/curriculum';
import { MAX_MOOD, WEEK_COUNT, type PaydayObservation } from '@money-quests/rules/games/payday';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FocusTarget } from '@/ui/focus-target';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { ENAMELS, PAINT, SPACING } from '@/ui/tokens';
import { FloatingChange } from '../floating-change';
import { LearnerPortrait } from '../learner-portrait';

export function getMoodExpression(mood: number): Expression {
  if (mood <= 2) return 'sad';
  if (mood <= 4) return 'worried';
  if (mood <= 5) return 'neutral';
  return mood <= 8 ? 'happy' : 'excited';
}

interface MoodBarProps {
  observation: PaydayObservation;
  moodChange: number;
  moveCount: number;
}

export function MoodBar({
  observation: { mood, weekIndex, phase },
  moodChange,
  moveCount,
}: MoodBarProps): ReactNode {
  const { t } = useLingui();
  const weekNumber = weekIndex + 1;
  return (
    <Row style={styles.bar}>
      <LearnerPortrait expression={getMoodExpression(mood)} size={50} />
      <Column gap="xs" fill>
        <FocusTarget focusKey={`${weekIndex}-${phase}`}>
          <Row justify="space-between" wrap>
            <Text variant="smallStrong" color={PAINT.cream}>{t`Mood ${mood}`}</Text>
            <Text
              variant="smallStrong"
              color={PAINT.gold}
            >{t`Week ${weekNumber} of ${WEEK_COUNT}`}</Text>
          </Row>
        </FocusTarget>
        <ProgressBar
          label={t`Mood`}
          value={mood}
          maximum={MAX_MOOD}
          color={mood <= 4 ? PAINT.coral : PAINT.mint}
        />
        <FloatingChange key={moveCount} change={moodChange} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: SPACING.xs, paddingRight: SPACING.md, backgroundColor: ENAMELS.red.shade },
});
