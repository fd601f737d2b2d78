import { useLingui } from '@lingui/react/macro';
import {
  getGuidelineSplit,
  JAR_IDS,
  type JarAmounts,
  type PaydayMove,
  type PaydayObservation,
} from '@money-quests/rules/games/payday';
import { sumBy } from '@money-quests/rules/math';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { UnallocatedMoney } from '@/features/player/unallocated-money';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Stepper } from '@/ui/stepper';
import { getJarName } from './payday-text';

interface SplitProps {
  observation: PaydayObservation;
  splitCents: JarAmounts;
  onChange: (splitCents: JarAmounts) => void;
}

function getRemainingCents(observation: PaydayObservation, splitCents: JarAmounts): number {
  return observation.payCents - sumBy(JAR_IDS, (jarId) => splitCents[jarId]);
}

export function SplitSteppers({ observation, splitCents, onChange }: SplitProps): ReactNode {
  return (
    <Row gap="none" justify="space-around">
      {JAR_IDS.map((jarId) => (
        <Stepper
          key={jarId}
          label={getJarName(jarId)}
          value={splitCents[jarId]}
          maximum={splitCents[jarId] + getRemainingCents(observation, splitCents)}
          increment={observation.level.splitIncrementCents}
          format={formatDollars}
          onChange={(cents) => onChange({ ...splitCents, [jarId]: cents })}
        />
      ))}
    </Row>
  );
}

export function SplitActions({
  observation,
  splitCents,
  onChange,
  onMove,
}: SplitProps & { onMove: (move: PaydayMove) => void }): ReactNode {
  const { t } = useLingui();
  const remainingCents = getRemainingCents(observation, splitCents);
  if (remainingCents === 0) {
    return (
      <Button
        label={t`Start the week`}
        onPress={() => onMove({ type: 'split', amountsCents: splitCents })}
      />
    );
  }
  return (
    <Row wrap>
      <Column style={{ flexGrow: 1 }}>
        <UnallocatedMoney remainingCents={remainingCents} totalCents={observation.payCents} />
      </Column>
      <Button
        variant="secondary"
        label={t`50-30-20`}
        onPress={() => onChange(getGuidelineSplit(observation))}
      />
    </Row>
  );
}
