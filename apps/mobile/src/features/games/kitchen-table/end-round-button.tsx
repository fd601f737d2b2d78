import {
  canEndRound,
  type KitchenTableMove,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { useTextWidth } from '@/ui/font-scale';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { getMoveLabel } from './kitchen-table-text';
import { listMoveEffects } from './move-effects';

const END_ROUND_MOVE: KitchenTableMove = { type: 'endRound' };

interface EndRoundButtonProps {
  observation: KitchenTableObservation;
  onMove: (move: KitchenTableMove) => void;
}

/** Gold only when ending costs nothing, so that it does not invite a press too early. */
export function EndRoundButton({ observation, onMove }: EndRoundButtonProps): ReactNode {
  const itemStyle = { flex: 1, minWidth: useTextWidth(120) };
  if (observation.phase !== 'talk' || !canEndRound(observation)) return null;
  const label = getMoveLabel(observation, END_ROUND_MOVE);
  const warning = listMoveEffects(observation, END_ROUND_MOVE).join('. ');
  if (!warning) return <Button label={label} onPress={() => onMove(END_ROUND_MOVE)} />;
  return (
    <Row wrap>
      <Text variant="caption" tone="textMuted" style={itemStyle}>
        {warning}
      </Text>
      <Button
        variant="plain"
        label={label}
        onPress={() => onMove(END_ROUND_MOVE)}
        style={itemStyle}
      />
    </Row>
  );
}
