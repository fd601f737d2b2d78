import { useLingui } from '@lingui/react/macro';
import type { Idea } from '@money-quests/rules/games/kitchen-table';
import { formatDollars } from '@money-quests/rules/money';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { useKeyframeStyle } from '@/ui/motion';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { DURATION_MS, ENAMELS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { TableLabel } from './table-label';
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
  const dropStyle = useKeyframeStyle(DROP_KEYFRAMES, { durationMs: DURATION_MS.slow });
  const { title, trustCost, commitment } = idea;
  const saving = formatDollars(idea.savingCents);
  const backgroundColor = idea.relativeId === 'nana' ? ENAMELS.plum.tint : ENAMELS.green.tint;
  return (
    <Touchable
      aria-label={t`Idea: ${title}, ${saving}`}
      aria-expanded={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.slot}
    >
      <Animated.View style={[styles.content, dropStyle]}>
        <TableLabel isSelected={isSelected} style={[styles.note, { backgroundColor }]}>
          <Text variant="caption" align="center">
            {title}
          </Text>
          <Row gap="none" justify="center" wrap style={styles.figures}>
            <Text variant={isWide ? 'heading' : 'smallStrong'}>{saving}</Text>
            {trustCost > 0 && <TrustHearts filledCount={trustCost} size={isWide ? 16 : 11} />}
            {commitment && (
              <>
                <Icon icon={CalendarClock} size={14} />
                <Text variant="caption">{commitment.afternoonCount}</Text>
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
  // The note must not intercept presses on the seats while it drops past them.
  content: { flexGrow: 1, pointerEvents: 'none' },
  note: {
    flexGrow: 1,
    flexDirection: 'column',
    flexWrap: 'nowrap',
    paddingHorizontal: 1,
    borderBottomWidth: 4,
  },
  figures: { columnGap: 2 },
});
