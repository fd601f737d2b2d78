import { useLingui } from '@lingui/react/macro';
import { createRange } from '@money-quests/rules/collections';
import {
  getUncommittedAfternoonCount,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { ENAMELS } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { useSceneTextVariant } from '../scene-scale';
import { TableLabel } from './table-label';

export function AfternoonCalendar({
  observation,
}: {
  observation: KitchenTableObservation;
}): ReactNode {
  const { t } = useLingui();
  const textVariant = useSceneTextVariant();
  const { freeAfternoonCount } = observation;
  const uncommittedCount = getUncommittedAfternoonCount(observation);
  const committedCount = freeAfternoonCount - uncommittedCount;
  const excessCount = Math.max(0, -uncommittedCount);
  const text =
    excessCount > 0
      ? t`Afternoons overbooked: ${excessCount}`
      : t`Your free afternoons: ${uncommittedCount}`;
  useAnnouncement(text);
  return (
    <TableLabel style={{ alignSelf: 'center' }}>
      <Text variant={textVariant}>{text}</Text>
      {createRange(freeAfternoonCount).map((index) =>
        index < committedCount ? (
          <Icon key={index} icon={CalendarCheck} size={15} color={ENAMELS.green.base} />
        ) : (
          <Icon key={index} icon={Calendar} size={15} />
        ),
      )}
      {createRange(excessCount).map((index) => (
        <Icon key={index} icon={CalendarX} size={15} color={ENAMELS.red.base} />
      ))}
    </TableLabel>
  );
}
