import { useLingui } from '@lingui/react/macro';
import type { Idea } from '@money-quests/rules/games/kitchen-table';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView } from '@/ui/animated-view';
import { useIsLargeText } from '@/ui/font-scale';
import { useKeyframeStyle } from '@/ui/motion';
import { Text } from '@/ui/text';
import { DURATION_MS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useSceneTextVariant } from '../scene-scale';
import { IdeaFigures } from './idea-figures';
import { describeIdeaFigures } from './kitchen-table-text';
import { PressHint } from './press-hint';
import { RELATIVE_COLORS, TableLabel } from './table-label';

const DROP_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ translateY: -120 }, { rotate: '-20deg' }, { scale: 0.4 }] },
};

interface IdeaNoteProps {
  idea: Idea;
  isSelected: boolean;
  isDisabled: boolean;
  hasPressHint: boolean;
  onPress: () => void;
}

export function IdeaNote({
  idea,
  isSelected,
  isDisabled,
  hasPressHint,
  onPress,
}: IdeaNoteProps): ReactNode {
  const { t } = useLingui();
  const isLargeText = useIsLargeText();
  const textVariant = useSceneTextVariant();
  const dropStyle = useKeyframeStyle(DROP_KEYFRAMES, { durationMs: DURATION_MS.slow });
  const { title } = idea;
  const figures = describeIdeaFigures(idea);
  const backgroundColor = RELATIVE_COLORS[idea.relativeId];
  return (
    <Touchable
      aria-label={t`Idea: ${title}, ${figures}`}
      aria-expanded={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={isLargeText ? styles.fullWidthSlot : styles.slot}
    >
      <AnimatedView style={[styles.content, dropStyle]}>
        <TableLabel isSelected={isSelected} style={[styles.note, { backgroundColor }]}>
          <Text variant={textVariant} align="center">
            {title}
          </Text>
          <IdeaFigures idea={idea} />
        </TableLabel>
        {hasPressHint && <PressHint position={{ right: -3, bottom: -7 }} />}
      </AnimatedView>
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
});
