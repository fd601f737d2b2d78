import { useLingui } from '@lingui/react/macro';
import type { Idea } from '@money-quests/rules/games/kitchen-table';
import { formatDollars } from '@money-quests/rules/money';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';
import { useIsLargeText } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { useKeyframeStyle } from '@/ui/motion';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { DURATION_MS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useSceneTextVariant } from '../scene-scale';
import { describeHearts } from './kitchen-table-text';
import { RELATIVE_COLORS, TableLabel } from './table-label';
import { TrustHearts } from './trust-hearts';

const DROP_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ translateY: -120 }, { rotate: '-20deg' }, { scale: 0.4 }] },
};

interface IdeaNoteProps {
  idea: Idea;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function IdeaNote({ idea, isSelected, isDisabled, onPress }: IdeaNoteProps): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const isLargeText = useIsLargeText();
  const textVariant = useSceneTextVariant();
  const dropStyle = useKeyframeStyle(DROP_KEYFRAMES, { durationMs: DURATION_MS.slow });
  const { title, trustCost, commitment } = idea;
  const saving = formatDollars(idea.savingCents);
  const backgroundColor = RELATIVE_COLORS[idea.relativeId];
  const afternoonCount = commitment?.afternoonCount ?? 0;
  const cost = commitment ? t`${afternoonCount} of your afternoons` : describeHearts(trustCost);
  return (
    <Touchable
      aria-label={t`Idea: ${title}, ${saving}, ${cost}`}
      aria-expanded={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={isLargeText ? styles.fullWidthSlot : styles.slot}
    >
      <Animated.View style={[styles.content, dropStyle]}>
        <TableLabel isSelected={isSelected} style={[styles.note, { backgroundColor }]}>
          <Text variant={textVariant} align="center">
            {title}
          </Text>
          <Row gap="none" justify="center" wrap style={styles.figures}>
            <Text variant={isWide ? 'heading' : 'smallStrong'}>{saving}</Text>
            {trustCost > 0 && <TrustHearts filledCount={trustCost} size={isWide ? 16 : 11} />}
            {commitment && (
              <>
                <Icon icon={CalendarClock} size={14} />
                <Text variant={textVariant}>{afternoonCount}</Text>
              </>
            )}
          </Row>
        </TableLabel>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, maxWidth: '40%' },
  fullWidthSlot: { width: '100%' },
  // The note must not intercept presses on the seats while it drops past them.
  content: { flexGrow: 1, pointerEvents: 'none' },
  note: {
    flexGrow: 1,
    flexDirection: 'column',
    flexWrap: 'nowrap',
    gap: 0,
    paddingHorizontal: 1,
    borderBottomWidth: 4,
  },
  figures: { gap: 2 },
});
