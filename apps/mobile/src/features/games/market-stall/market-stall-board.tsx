import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import type {
  MarketStallMove,
  MarketStallObservation,
  TradePlan,
} from '@money-quests/rules/games/market-stall';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Prerendered } from '@/ui/prerendered';
import { useIsWideLayout } from '@/ui/theme';
import { CoachTip } from '../coach-tip';
import type { BoardProps } from '../game-view';
import { SceneFrame, SceneLayout } from '../scene-layout';
import { useMoveDraft } from '../use-move-draft';
import { CashCalendar } from './cash-calendar';
import { ClosingSign } from './closing-sign';
import { DayHeader } from './day-header';
import { DayReceipt } from './day-receipt';
import { getTip } from './market-tips';
import { OrderPanel } from './order-panel';
import { ProfitHistory } from './profit-history';
import { StallScene } from './stall-scene';
import { TradePanel } from './trade-panel';

const INITIAL_PLAN: TradePlan = { crateCount: 0, priceCents: 400 };

export function MarketStallBoard({
  observation,
  lastTurn,
  moveCount,
  onMove,
}: BoardProps<MarketStallObservation, MarketStallMove>): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const { isFinished, pendingOrder, cashCents } = observation;
  const [plan, setPlan] = useMoveDraft(moveCount, INITIAL_PLAN);
  const [dismissedReportCount, setDismissedReportCount] = useState(0);

  // A trade move advances the state to the next day. The board stays on the day that was traded
  // until the player dismisses its report.
  const isReportOpen =
    lastTurn?.move.type === 'trade' && dismissedReportCount < observation.reports.length;
  const report = isReportOpen ? getItemAt(observation.reports, -1) : null;
  const shownObservation = isReportOpen ? lastTurn.observation : observation;

  const dayNumber = observation.dayIndex + 1;

  function renderDayControls(): ReactNode {
    const tip = getTip(observation, lastTurn?.move);
    const coachTip = tip && <CoachTip {...tip} />;
    if (pendingOrder) {
      return (
        <>
          {coachTip}
          <OrderPanel
            order={pendingOrder}
            cashCents={cashCents}
            onSelect={(sharePercent) => onMove({ type: 'credit', sharePercent })}
          />
        </>
      );
    }
    return (
      <TradePanel
        key={moveCount}
        observation={observation}
        plan={plan}
        tip={coachTip}
        onChange={setPlan}
        onMove={onMove}
      />
    );
  }

  return (
    <Column gap="lg">
      <SceneLayout
        scene={
          <SceneFrame>
            <DayHeader
              observation={shownObservation}
              cashCents={report?.closingCashCents ?? cashCents}
            />
            <StallScene
              observation={shownObservation}
              plan={report?.plan ?? plan}
              report={report}
            />
            {!isFinished && <CashCalendar observation={shownObservation} />}
          </SceneFrame>
        }
        controls={
          <>
            {report && <DayReceipt report={report} />}
            {isFinished ? (
              <ClosingSign ending={observation} />
            ) : (
              <>
                {report && (
                  <Button
                    label={t`Start day ${dayNumber}`}
                    onPress={() => setDismissedReportCount(observation.reports.length)}
                  />
                )}
                <Prerendered isVisible={!report}>{renderDayControls()}</Prerendered>
              </>
            )}
          </>
        }
      />
      {isWide && <ProfitHistory observation={observation} />}
    </Column>
  );
}
