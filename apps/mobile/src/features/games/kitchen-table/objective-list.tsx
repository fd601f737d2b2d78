import { useLingui } from '@lingui/react/macro';
import {
  getGoalShortfallCents,
  listUnheardRelativeIds,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Row } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

export function ObjectiveList({
  observation,
}: {
  observation: KitchenTableObservation;
}): ReactNode {
  const { t } = useLingui();
  const weekNumber = observation.roundIndex + 1;
  const weekCount = observation.level.rounds.length;
  const objectives = [
    { label: t`Hear everyone`, isMet: listUnheardRelativeIds(observation).length === 0 },
    { label: t`Close the gap together`, isMet: observation.gapCents === 0 },
    { label: t`Keep your own goal`, isMet: getGoalShortfallCents(observation) === 0 },
  ];
  return (
    <Sign gap="sm" style={{ marginTop: 'auto' }}>
      <Text variant="heading">{t`Week ${weekNumber} of ${weekCount}`}</Text>
      {objectives.map(({ label, isMet }) => (
        <Row key={label} justify="space-between">
          <Text>{label}</Text>
          {isMet ? (
            <Tag icon={Check} status="positive" label={t`Yes`} />
          ) : (
            <Tag label={t`Not yet`} />
          )}
        </Row>
      ))}
    </Sign>
  );
}
