import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import {
  countFutureSmiles,
  countGoalSmiles,
  getSharePercents,
  listAccountIds,
  type AccountId,
  type Balances,
  type FutureMeObservation,
  type SavingRule,
  type Snapshot,
} from '@money-quests/rules/games/future-me';
import { formatDollars } from '@money-quests/rules/money';
import { memo, type ReactNode } from 'react';
import { useTransitionStyle } from '@/ui/motion';
import { ScaledScene, SceneText, Sprite } from '../scaled-scene';
import { getFutureExpression, getPresentExpression } from './expressions';
import { formatSmileCount } from './future-me-text';
import {
  CLOSED_PADLOCK,
  drawMachine,
  GEAR,
  getTankCenterX,
  OPEN_PADLOCK,
  SCENE_RECT,
} from './machine-art';
import { RisingSmiles } from './rising-smiles';
import { SmileCounter } from './smile-counter';
import { Tank } from './tank';
import { GoalMarker, LeakMarker, SmileMarkers } from './tank-markers';

interface MachineSceneProps {
  observation: FutureMeObservation;
  rule: SavingRule;
  /** The snapshot that is being played back, or null to show `observation`. */
  snapshot: Snapshot | null;
  balancesCents: Balances;
}

function countGainedSmiles({ snapshots }: FutureMeObservation, snapshot: Snapshot): number {
  const previous = snapshots[snapshots.indexOf(snapshot) - 1];
  return Math.max(0, snapshot.presentSmileCount - (previous?.presentSmileCount ?? 0));
}

const Machine = memo(function Machine({ tankCount }: { tankCount: number }): ReactNode {
  return <Sprite {...SCENE_RECT} drawing={drawMachine(tankCount)} />;
});

export function MachineScene({
  observation,
  rule,
  snapshot,
  balancesCents,
}: MachineSceneProps): ReactNode {
  const { t } = useLingui();
  const { level, phase, payCentsByMonth } = observation;
  const { monthIndex, presentSmileCount, goals } = snapshot ?? observation;
  const accountIds = listAccountIds(level);
  const tankCount = accountIds.length;
  const gearTransition = useTransitionStyle('transform');
  const getCenterX = (id: AccountId): number => getTankCenterX(accountIds.indexOf(id), tankCount);

  const hasLockedAccount = accountIds.includes('locked');
  const lastGoal = getItemAt(goals, -1);
  const easyGoal = (hasLockedAccount ? goals.slice(0, -1) : goals).find(
    (goal) => goal.status === 'pending',
  );
  const futureSmileCount =
    phase === 'finished' && !snapshot ? countFutureSmiles(observation) : countGoalSmiles(goals);

  const monthNumber = monthIndex + 1;
  const pay = formatDollars(getItemAt(payCentsByMonth, monthIndex));
  const presentSmiles = formatSmileCount(presentSmileCount);
  const futureSmiles = formatSmileCount(futureSmileCount);
  return (
    <ScaledScene
      {...SCENE_RECT}
      label={t`Month ${monthNumber} pays ${pay}. Now Me has ${presentSmiles}. Future Me has ${futureSmiles}.`}
    >
      <Machine tankCount={tankCount} />
      <Sprite x={122} y={7} width={80} height={32}>
        <SceneText fontSize={9}>{t`Month ${monthNumber} pay`}</SceneText>
        <SceneText fontSize={14}>{pay}</SceneText>
      </Sprite>
      <Sprite
        x={118}
        y={47}
        width={22}
        height={22}
        drawing={GEAR}
        style={[{ transform: [{ rotate: `${monthIndex * 180}deg` }] }, gearTransition]}
      />
      <SmileCounter
        name={t`Now Me`}
        smileCount={presentSmileCount}
        expression={getPresentExpression(observation, rule)}
        portraitX={4}
        labelX={49}
      />
      <SmileCounter
        name={t`Future Me`}
        smileCount={futureSmileCount}
        expression={getFutureExpression(observation, rule)}
        portraitX={276}
        labelX={208}
      />
      {accountIds.map((accountId) => (
        <Tank
          key={accountId}
          accountId={accountId}
          centerX={getCenterX(accountId)}
          balanceCents={balancesCents[accountId]}
          sharePercent={getSharePercents(rule)[accountId]}
          isReceivingPay={snapshot?.stage === 'payday'}
        />
      ))}
      <SmileMarkers centerX={getCenterX('pocket')} balanceCents={balancesCents.pocket} />
      {easyGoal && <GoalMarker accountId="easy" centerX={getCenterX('easy')} goal={easyGoal} />}
      {level.leakThresholdCents !== null && (
        <LeakMarker
          centerX={getCenterX('easy')}
          balanceCents={balancesCents.easy}
          thresholdCents={level.leakThresholdCents}
        />
      )}
      {hasLockedAccount && (
        <>
          <GoalMarker accountId="locked" centerX={getCenterX('locked')} goal={lastGoal} />
          <Sprite
            x={getCenterX('locked') + 24}
            y={118}
            width={24}
            height={30}
            drawing={lastGoal.status === 'pending' ? CLOSED_PADLOCK : OPEN_PADLOCK}
          />
        </>
      )}
      {snapshot?.stage === 'monthEnd' && (
        <RisingSmiles
          key={monthIndex}
          smileCount={countGainedSmiles(observation, snapshot)}
          centerX={getCenterX('pocket')}
        />
      )}
    </ScaledScene>
  );
}
