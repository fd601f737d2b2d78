import { useLingui } from '@lingui/react/macro';
import {
  WEEK_COUNT,
  type PaydayEvent,
  type PaydayObservation,
} from '@money-quests/rules/games/payday';
import { formatDollars } from '@money-quests/rules/money';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTextWidth } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { EVENT_ICONS } from './event-icons';
import { MoodTag } from './mood-tag';

interface AgendaRowProps {
  icon: LucideIcon;
  title: string;
  tag: ReactNode;
  cost: string;
}

function AgendaRow({ icon, title, tag, cost }: AgendaRowProps): ReactNode {
  const titleWidth = useTextWidth(80);
  return (
    <Row accessible wrap>
      <Icon icon={icon} size={18} tone="link" />
      <Text variant="small" style={{ flexGrow: 1, flexBasis: titleWidth }}>
        {title}
      </Text>
      {tag}
      <Text variant="smallStrong" align="right" style={{ minWidth: 30 }}>
        {cost}
      </Text>
    </Row>
  );
}

function formatCostRange({ costCents, swap }: PaydayEvent): string {
  return swap
    ? `${formatDollars(swap.costCents)}–${formatDollars(costCents)}`
    : formatDollars(costCents);
}

export function WeekAgenda({ observation }: { observation: PaydayObservation }): ReactNode {
  const { t } = useLingui();
  const {
    pendingEvents,
    hasHiddenEvent,
    weekIndex,
    level: { monthlyBill },
  } = observation;
  const needTag = <Tag label={t`Need`} />;
  return (
    <Panel gap="xs">
      <Text variant="caption" tone="textMuted" headingLevel={2}>{t`Coming up`}</Text>
      {pendingEvents.map((event) => (
        <AgendaRow
          key={event.id}
          icon={EVENT_ICONS[event.icon]}
          title={event.title}
          tag={event.jarId === 'needs' ? needTag : <MoodTag moodChange={event.moodChange} />}
          cost={formatCostRange(event)}
        />
      ))}
      {hasHiddenEvent && <AgendaRow icon={Zap} title={t`A surprise`} tag={needTag} cost={t`$?`} />}
      {monthlyBill && weekIndex < WEEK_COUNT - 1 && (
        <AgendaRow
          icon={CalendarClock}
          title={monthlyBill.title}
          tag={<Tag status="warning" label={t`Week ${WEEK_COUNT}`} />}
          cost={formatDollars(monthlyBill.costCents)}
        />
      )}
    </Panel>
  );
}
