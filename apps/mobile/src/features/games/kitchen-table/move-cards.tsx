import type {
  Approach,
  KitchenTableMove,
  KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import type { LucideIcon } from 'lucide-react-native';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { getMoveLabel } from './kitchen-table-text';
import { listMoveEffects } from './move-effects';

const APPROACH_ICONS: Record<Approach, LucideIcon> = {
  ask: MessageCircleQuestionMark,
  share: Hand,
  comfort: HeartHandshake,
  blame: Megaphone,
};

interface MoveCardsProps {
  observation: KitchenTableObservation;
  moves: KitchenTableMove[];
  onMove: (move: KitchenTableMove) => void;
}

export function MoveCards({ observation, moves, onMove }: MoveCardsProps): ReactNode {
  const isWide = useIsWideLayout();
  if (moves.length === 0) return null;
  return (
    <Row align="stretch" wrap>
      {moves.map((move) => {
        const label = getMoveLabel(observation, move);
        const effects = listMoveEffects(observation, move).join('. ');
        return (
          <OptionCard
            minWidth={120}
            key={label}
            aria-label={`${label}. ${effects}`}
            onPress={() => onMove(move)}
            style={[styles.card, isWide && styles.wideCard]}
          >
            <Row gap="xs">
              {move.type === 'talk' && (
                <Icon icon={APPROACH_ICONS[move.approach]} size={18} tone="link" />
              )}
              <Text variant={isWide ? 'bodyStrong' : 'smallStrong'} align="center">
                {label}
              </Text>
            </Row>
            <Text variant="caption" tone="textMuted" align="center">
              {effects}
            </Text>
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
  wideCard: { paddingVertical: SPACING.lg },
});
