import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import type { Expression } from '@money-quests/rules/curriculum';
import type { PaydayObservation } from '@money-quests/rules/games/payday';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { SpeakerTile } from '@/features/player/speech-panel';
import { Appear } from '@/ui/appear';
import { FocusTarget } from '@/ui/focus-target';
import { Column, Row } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { EnamelContext } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { EVENT_ICONS } from './event-icons';
import { JAR_ENAMELS } from './jar';

export function EventCard({ observation }: { observation: PaydayObservation }): ReactNode {
  const { t } = useLingui();
  const event = getItemAt(observation.pendingEvents, 0);
  const laterEvents = observation.pendingEvents
    .slice(1)
    .map(({ title, costCents }) => `${title} ${formatDollars(costCents)}`)
    .join(', ');

  function getPresentation(): { label: string; expression: Expression } {
    if (event.isOverdue) return { label: t`Overdue`, expression: 'annoyed' };
    if (observation.level.surprises.some(({ id }) => id === event.id))
      return { label: t`Surprise`, expression: 'worried' };
    return event.jarId === 'needs'
      ? { label: t`Need`, expression: 'neutral' }
      : { label: t`Want`, expression: 'excited' };
  }

  const { label, expression } = getPresentation();
  return (
    <EnamelContext value={JAR_ENAMELS[event.jarId]}>
      <Appear effect="slide">
        <FocusTarget>
          <Sign style={{ padding: SPACING.md }}>
            <Row justify="space-between" wrap>
              <Text variant="heading" headingLevel={2}>
                {event.title}
              </Text>
              <Tag
                icon={EVENT_ICONS[event.icon]}
                label={`${label} ${formatDollars(event.costCents)}`}
              />
            </Row>
            <Row>
              <SpeakerTile speaker={event.speaker} expression={expression} size={68} />
              <Column fill>
                <Text variant="small">{event.text}</Text>
              </Column>
            </Row>
            {laterEvents ? <Text variant="caption">{t`Next: ${laterEvents}`}</Text> : null}
          </Sign>
        </FocusTarget>
      </Appear>
    </EnamelContext>
  );
}
