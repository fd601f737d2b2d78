import { t } from '@lingui/core/macro';
import type { Expression } from '@money-quests/rules/curriculum';
import {
  canTalkTo,
  getUnpaidCents,
  MAX_TRUST,
  type Feeling,
  type KitchenTableObservation,
  type RelativeId,
} from '@money-quests/rules/games/kitchen-table';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { getCharacterName } from '@/features/cast/character-names';
import { CharacterPortrait } from '@/features/cast/character-portrait';
import { AnimatedView } from '@/ui/animated-view';
import { useKeyframeStyle } from '@/ui/motion';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useAnnouncement } from '@/ui/use-announcement';
import { FloatingChange } from '../floating-change';
import { useSceneTextVariant } from '../scene-scale';
import { describeHearts, describeIdeaFigures } from './kitchen-table-text';
import { PressHint } from './press-hint';
import { RELATIVE_COLORS, TableLabel } from './table-label';
import { TrustHearts } from './trust-hearts';
import { CloudBurst, WorryCloud } from './worry-cloud';

const CLOUD_WIDTH = 80;
const CLOUD_HEIGHT = 36;
const PORTRAIT_SIZE = 92;
/** The height of a seat above the table's edge, at scale 1. */
export const SEAT_HEIGHT = CLOUD_HEIGHT - SPACING.xs + PORTRAIT_SIZE;

const FEELING_EXPRESSIONS: Record<Feeling, Expression> = {
  puzzled: 'thinking',
  ashamed: 'sad',
  scared: 'worried',
};
/** Indexed by trust. */
const TRUST_EXPRESSIONS: Expression[] = ['annoyed', 'annoyed', 'neutral', 'happy', 'happy'];

const POSTURE_KEYFRAMES: Record<Feeling | 'calm', CSSAnimationKeyframes> = {
  puzzled: {
    '30%': { transform: [{ rotate: '7deg' }] },
    '65%': { transform: [{ rotate: '7deg' }] },
  },
  ashamed: { '35%': { transform: [{ translateY: 9 }] }, '70%': { transform: [{ translateY: 9 }] } },
  scared: {
    '4%': { transform: [{ translateX: -2 }] },
    '8%': { transform: [{ translateX: 2 }] },
    '12%': { transform: [{ translateX: -2 }] },
    '16%': { transform: [{ translateX: 2 }] },
    '20%': { transform: [{ translateX: 0 }] },
  },
  calm: { '50%': { transform: [{ translateY: 1.5 }] } },
};

/** After the first level, only `cueText` and the posture show the feeling of a deep worry. */
function getExpression(observation: KitchenTableObservation, relativeId: RelativeId): Expression {
  const cue = observation.cues[relativeId];
  if (!cue) {
    const expression = TRUST_EXPRESSIONS[observation.relatives[relativeId].trust] ?? 'excited';
    const isCelebrating = getUnpaidCents(observation) === 0 && expression !== 'annoyed';
    return isCelebrating ? 'excited' : expression;
  }
  const isMasked = cue.isDeep && observation.level.number > 1;
  return isMasked ? 'neutral' : FEELING_EXPRESSIONS[cue.feeling];
}

function describeSeat(
  { cues, relatives }: KitchenTableObservation,
  relativeId: RelativeId,
): string {
  const name = getCharacterName(relativeId);
  const hearts = describeHearts(relatives[relativeId].trust);
  const cue = cues[relativeId];
  if (!cue) return t`${name}, ${hearts}, no worries`;
  const amount = formatDollars(cue.requestCents);
  const phrases = [name, hearts, cue.isDeep ? t`has a deeper worry` : t`has a worry`];
  if (cue.requestCents > 0) phrases.push(t`will ask for ${amount}`);
  if (cue.previewedIdea) {
    const figures = describeIdeaFigures(cue.previewedIdea);
    phrases.push(t`hides an idea: ${figures}`);
  }
  return phrases.join(', ');
}

interface RelativeSeatProps {
  observation: KitchenTableObservation;
  previous: KitchenTableObservation;
  relativeId: RelativeId;
  moveCount: number;
  scale: number;
  isSelected: boolean;
  onPress: () => void;
}

export function RelativeSeat({
  observation,
  previous,
  relativeId,
  moveCount,
  scale,
  isSelected,
  onPress,
}: RelativeSeatProps): ReactNode {
  const cue = observation.cues[relativeId];
  const { trust } = observation.relatives[relativeId];
  const textVariant = useSceneTextVariant();
  const postureStyle = useKeyframeStyle(POSTURE_KEYFRAMES[cue?.feeling ?? 'calm'], {
    durationMs: 2800,
    isLooping: true,
  });
  const expression = getExpression(observation, relativeId);
  const trustChange = trust - previous.relatives[relativeId].trust;
  useAnnouncement(trustChange === 0 ? '' : describeSeat(observation, relativeId));
  const hasPressHint =
    observation.phase === 'talk' && !isSelected && canTalkTo(observation, relativeId);
  const wasHeard =
    observation.counts.heardWorries > previous.counts.heardWorries &&
    observation.lastRevealedWorry?.relativeId === relativeId;

  return (
    <View style={styles.seat}>
      <Touchable
        aria-label={describeSeat(observation, relativeId)}
        aria-expanded={isSelected}
        disabled={observation.phase !== 'talk'}
        onPress={onPress}
        style={{ alignItems: 'center', paddingTop: (CLOUD_HEIGHT - SPACING.xs) * scale }}
      >
        <View style={styles.portrait}>
          <AnimatedView style={postureStyle}>
            <CharacterPortrait
              characterId={relativeId}
              expression={expression}
              size={PORTRAIT_SIZE * scale}
            />
          </AnimatedView>
        </View>
        <TableLabel
          isSelected={isSelected}
          style={[styles.nameplate, { backgroundColor: RELATIVE_COLORS[relativeId] }]}
        >
          <Text variant={textVariant}>{getCharacterName(relativeId)}</Text>
          <TrustHearts filledCount={trust} totalCount={MAX_TRUST} size={10.5 * scale} />
        </TableLabel>
        {hasPressHint && <PressHint position={{ right: SPACING.xs, bottom: '18%' }} />}
      </Touchable>
      <View
        style={[
          styles.cloudSlot,
          { minHeight: CLOUD_HEIGHT * scale, minWidth: CLOUD_WIDTH * scale },
        ]}
      >
        <WorryCloud observation={observation} relativeId={relativeId} />
        {wasHeard && <CloudBurst key={moveCount} />}
      </View>
      <View style={styles.changeSlot}>
        <FloatingChange key={moveCount} change={trustChange} format={describeHearts} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  seat: { flex: 1 },
  cloudSlot: { position: 'absolute', alignSelf: 'center', maxWidth: '100%', pointerEvents: 'none' },
  changeSlot: { position: 'absolute', top: '62%', width: '100%' },
  portrait: { alignSelf: 'stretch', alignItems: 'center', overflow: 'hidden' },
  nameplate: { minHeight: 24, borderBottomWidth: 4, alignContent: 'center' },
});
