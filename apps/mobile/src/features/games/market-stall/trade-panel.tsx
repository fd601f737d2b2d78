import { useLingui } from '@lingui/react/macro';
import {
  listErrandMoves,
  type MarketStallMove,
  type MarketStallObservation,
  type TradePlan,
} from '@money-quests/rules/games/market-stall';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrandPicker } from './errand-picker';
import { TradeControls } from './trade-controls';

interface TradePanelProps {
  observation: MarketStallObservation;
  plan: TradePlan;
  tip: ReactNode;
  onChange: (plan: TradePlan) => void;
  onMove: (move: MarketStallMove) => void;
}

export function TradePanel({
  observation,
  plan,
  tip,
  onChange,
  onMove,
}: TradePanelProps): ReactNode {
  const { t } = useLingui();
  const [isPickingErrand, setIsPickingErrand] = useState(false);
  if (isPickingErrand) {
    return (
      <ErrandPicker
        observation={observation}
        onMove={onMove}
        onCancel={() => setIsPickingErrand(false)}
      />
    );
  }
  return (
    <>
      {tip}
      <TradeControls observation={observation} plan={plan} onChange={onChange} />
      <Row wrap>
        {listErrandMoves(observation).length > 0 && (
          <Button
            variant="secondary"
            label={t`Send Theo`}
            onPress={() => setIsPickingErrand(true)}
          />
        )}
        <Button
          label={t`Open the stall`}
          style={{ flexGrow: 1, flexShrink: 1 }}
          onPress={() => onMove({ type: 'trade', ...plan })}
        />
      </Row>
    </>
  );
}
