import type { Expression } from '@money-quests/rules/curriculum';
import {
  listEventMoves,
  type EventMove,
  type FutureMeEvent,
  type FutureMeObservation,
} from '@money-quests/rules/games/future-me';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { ENAMELS, PAINT } from '@/ui/tokens';
import { OfferCard } from '../offer-card';
import { listConsequences } from './event-consequences';
import { getEventMoveLabel } from './future-me-text';
import { ACCOUNT_ENAMELS } from './machine-art';

const EXPRESSIONS: Record<FutureMeEvent['kind'], Expression> = {
  windfall: 'happy',
  treat: 'excited',
  repair: 'worried',
};

interface EventControlsProps {
  observation: FutureMeObservation;
  event: FutureMeEvent;
  onMove: (move: EventMove) => void;
}

function EventOption({
  observation,
  event,
  move,
  onMove,
}: EventControlsProps & { move: EventMove }): ReactNode {
  const consequences = listConsequences(observation, event, move);
  const label = getEventMoveLabel(observation.level, event, move);
  const isWide = useIsWideLayout();
  const enamel = move.type === 'skip' ? ENAMELS.slate : ACCOUNT_ENAMELS[move.accountId];
  return (
    <OptionCard
      minWidth={120}
      aria-label={[label, ...consequences.map(({ text }) => text)].join(', ')}
      style={[styles.option, isWide && styles.wideOption]}
      onPress={() => onMove(move)}
    >
      <Text
        variant={isWide ? 'heading' : 'smallStrong'}
        align="center"
        color={PAINT.cream}
        style={[styles.optionTitle, { backgroundColor: enamel.base }]}
      >
        {label}
      </Text>
      {consequences.map(({ text, isHarmful }) => (
        <Text
          key={text}
          variant={isWide ? 'bodyStrong' : 'caption'}
          align="center"
          tone={isHarmful ? 'negative' : 'text'}
        >
          {text}
        </Text>
      ))}
    </OptionCard>
  );
}

export function EventControls(props: EventControlsProps): ReactNode {
  const { observation, event } = props;
  const amount = formatDollars(event.amountCents);
  const isWindfall = event.kind === 'windfall';
  return (
    <>
      <OfferCard
        key={event.id}
        speaker={event.speaker}
        expression={EXPRESSIONS[event.kind]}
        title={event.title}
        tag={
          <Tag
            label={isWindfall ? `+${amount}` : amount}
            status={isWindfall ? 'positive' : 'warning'}
          />
        }
        text={event.text}
      />
      <Row gap="xs" align="stretch" wrap>
        {listEventMoves(observation, event).map((move) => (
          <EventOption
            key={move.type === 'skip' ? move.type : move.accountId}
            {...props}
            move={move}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    overflow: 'hidden',
    justifyContent: 'flex-start',
    gap: 0,
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: 1,
  },
  wideOption: { flexBasis: '100%', minHeight: 64 },
  optionTitle: { marginBottom: 1, paddingVertical: 1 },
});
