import {
  DEEP_WORRY_MIN_TRUST,
  isTutorialRound,
  isWorryLocked,
  type Cue,
  type KitchenTableObservation,
  type RelativeId,
} from '@money-quests/rules/games/kitchen-table';
import { formatDollars } from '@money-quests/rules/money';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView } from '@/ui/animated-view';
import { Appear } from '@/ui/appear';
import { Coin } from '@/ui/coin';
import { Illustration } from '@/ui/drawing/illustration';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { useKeyframeStyle } from '@/ui/motion';
import { Text } from '@/ui/text';
import { DURATION_MS, PAINT, SPACING } from '@/ui/tokens';
import { useSceneTextVariant } from '../scene-scale';
import { IdeaFigures } from './idea-figures';
import { CLOUD_VIEW_BOX, drawCloud, SPARKLES } from './kitchen-art';
import { getFeelingName } from './kitchen-table-text';
import { TableLabel } from './table-label';
import { TrustHearts } from './trust-hearts';

/** Larger text would cover the face below the cloud, which the player must read. */
const MAX_TEXT_SCALE = 1.4;
const FIRST_CLOUD = drawCloud(PAINT.white);
const DEEP_CLOUD = drawCloud(PAINT.lilac);
const BURST_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 1, transform: [{ scale: 0.4 }] },
  '60%': { opacity: 1, transform: [{ scale: 1.2 }] },
  to: { opacity: 0, transform: [{ scale: 1.5 }] },
};

/** Plays once on mount, where a cloud has just been removed. */
export function CloudBurst(): ReactNode {
  const animationStyle = useKeyframeStyle(BURST_KEYFRAMES, { durationMs: DURATION_MS.slow });
  return (
    <AnimatedView style={[styles.burst, animationStyle]}>
      <Illustration drawing={SPARKLES} viewBox={CLOUD_VIEW_BOX} style={StyleSheet.absoluteFill} />
    </AnimatedView>
  );
}

interface WorryCloudProps {
  observation: KitchenTableObservation;
  relativeId: RelativeId;
}

function CloudContent({ observation, relativeId, cue }: WorryCloudProps & { cue: Cue }): ReactNode {
  const textVariant = useSceneTextVariant();
  if (isWorryLocked(observation, relativeId)) {
    return (
      <>
        <Icon icon={Lock} size={18} color={PAINT.ink} />
        <TrustHearts filledCount={DEEP_WORRY_MIN_TRUST} size={12} />
      </>
    );
  }
  const isLabelled = isTutorialRound(observation);
  if (!isLabelled && !cue.previewedIdea)
    return <Icon icon={Ellipsis} size={18} color={PAINT.ink} />;
  return (
    <Column gap="none" align="center" style={styles.content}>
      {isLabelled && (
        <Text variant={textVariant} color={PAINT.ink} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {getFeelingName(cue.feeling)}
        </Text>
      )}
      {cue.previewedIdea && (
        <IdeaFigures idea={cue.previewedIdea} maxFontSizeMultiplier={MAX_TEXT_SCALE} />
      )}
    </Column>
  );
}

export function WorryCloud({ observation, relativeId }: WorryCloudProps): ReactNode {
  const textVariant = useSceneTextVariant();
  const cue = observation.cues[relativeId];
  if (!cue) return null;
  return (
    <Appear key={cue.cueText} effect="pop" delayMs={DURATION_MS.medium} style={styles.cloud}>
      <Illustration
        drawing={cue.isDeep ? DEEP_CLOUD : FIRST_CLOUD}
        viewBox={CLOUD_VIEW_BOX}
        preserveAspectRatio="none"
        style={styles.outline}
      />
      <CloudContent observation={observation} relativeId={relativeId} cue={cue} />
      {cue.requestCents > 0 && (
        <TableLabel style={styles.request}>
          <Coin size={12} />
          <Text variant={textVariant} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {formatDollars(cue.requestCents)}?
          </Text>
        </TableLabel>
      )}
    </Appear>
  );
}

const styles = StyleSheet.create({
  cloud: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 2,
  },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  outline: { position: 'absolute', inset: 0 },
  burst: { position: 'absolute', inset: 0, opacity: 0 },
  request: { position: 'absolute', top: '80%', right: -8 },
});
