import { useLingui } from '@lingui/react/macro';
import type { CharacterId, Expression } from '@money-quests/rules/curriculum';
import {
  calculateSales,
  getProfitCents,
  getStockCount,
  listDueBills,
  sumBills,
  sumPayments,
  type DayReport,
  type MarketStallObservation,
  type Sales,
  type TradePlan,
} from '@money-quests/rules/games/market-stall';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { CharacterPortrait } from '@/features/cast/character-portrait';
import { Appear } from '@/ui/appear';
import { PAINT } from '@/ui/tokens';
import { ScaledScene, SceneText, Sprite, useSceneScale } from '../scaled-scene';
import { BuyerQueue } from './buyer-queue';
import { CashTin, IouSpike } from './counter-items';
import { MangoStock } from './mango-stock';
import { COUNTER, OVERDUE_NOTE, SCENE_RECT, STALL_BACK } from './market-art';
import { formatBuyerCount, formatMangoCount } from './market-text';
import { Backdrop, Rainfall } from './weather-layers';

const HIGH_PROFIT_CENTS = 4000;

function getSellerExpression(sales: Sales, hasShortfall: boolean): Expression {
  if (hasShortfall) return 'worried';
  const profitCents = getProfitCents(sales);
  if (sales.spoiledCount > 0 || profitCents < 0) return 'sad';
  if (profitCents === 0) return 'thinking';
  return profitCents >= HIGH_PROFIT_CENTS ? 'excited' : 'happy';
}

interface CharacterSpriteProps {
  x: number;
  y: number;
  size: number;
  characterId: CharacterId;
  expression: Expression;
}

function CharacterSprite({ x, y, size, ...portrait }: CharacterSpriteProps): ReactNode {
  const scale = useSceneScale();
  return (
    <Sprite x={x} y={y} width={size} height={size}>
      <Appear>
        <CharacterPortrait {...portrait} size={size * scale} />
      </Appear>
    </Sprite>
  );
}

interface StallSceneProps {
  /** The observation before the stall opens. */
  observation: MarketStallObservation;
  plan: TradePlan;
  /** Null until the stall has opened. Until then the scene shows the expected sales. */
  report: DayReport | null;
}

export function StallScene({ observation, plan, report }: StallSceneProps): ReactNode {
  const { t } = useLingui();
  const { level, market, dayIndex, cashCents, receivables } = observation;
  const sales = report ?? calculateSales(market, plan);
  const stockCount = getStockCount(market, plan);
  const buyerCount = sales.soldCount + sales.unservedCount;
  const dueBills = listDueBills(observation);
  const hasShortfall = cashCents - sales.stockCostCents < sumBills(dueBills);

  const stock = formatMangoCount(stockCount);
  const buyers = formatBuyerCount(buyerCount);
  const owed = formatDollars(sumPayments(receivables));
  return (
    <ScaledScene {...SCENE_RECT} label={t`Your stall has ${stock}, ${buyers} and ${owed} in IOUs.`}>
      <Backdrop weather={market.weather} />
      {market.weather === 'rain' && <Rainfall />}
      <Sprite {...SCENE_RECT} drawing={STALL_BACK} />
      <CharacterSprite
        x={14}
        y={28}
        size={62}
        characterId="theo"
        expression={getSellerExpression(sales, hasShortfall)}
      />
      <Sprite x={77} y={37} width={44} height={30}>
        <Appear key={plan.priceCents} effect="pop">
          <SceneText fontSize={17} color={PAINT.cream}>
            {formatDollars(plan.priceCents)}
          </SceneText>
        </Appear>
      </Sprite>
      <CashTin cashCents={report?.closingCashCents ?? cashCents - sales.stockCostCents} />
      {level.orders.length > 0 && <IouSpike receivables={receivables} dayIndex={dayIndex} />}
      <Sprite {...SCENE_RECT} drawing={COUNTER} />
      {dueBills[0] && (
        <>
          <CharacterSprite
            x={182}
            y={32}
            size={52}
            characterId={dueBills[0].payee}
            expression={hasShortfall ? 'annoyed' : 'happy'}
          />
          <Sprite x={226} y={60} width={38} height={17} drawing={OVERDUE_NOTE}>
            <SceneText fontSize={10}>{formatDollars(sumBills(dueBills))}</SceneText>
          </Sprite>
        </>
      )}
      <Sprite key={dayIndex} {...SCENE_RECT}>
        <BuyerQueue
          dayIndex={dayIndex}
          buyerCount={buyerCount}
          unservedCount={sales.unservedCount}
        />
        <MangoStock
          stockCount={stockCount}
          ripeCount={market.ripeCount}
          soldCount={report?.soldCount ?? null}
        />
      </Sprite>
    </ScaledScene>
  );
}
