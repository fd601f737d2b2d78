import { t } from '@lingui/core/macro';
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
import { ENAMELS, PAINT, SPACING } from '@/ui/tokens';
import { OfferCard } from '../offer-card';
import { listConsequences } from './event-consequences';
import { describeMove, getAccountName } from './future-me-text';
import { getEventPrompt } from './future-me-tips';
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
  const isWide = useIsWideLayout();
  const enamel = move.type === 'skip' ? ENAMELS.slate : ACCOUNT_ENAMELS[move.accountId];
  return (
    <OptionCard
      minWidth={68}
      aria-label={[describeMove(observation, move), ...consequences.map(({ text }) => text)].join(
        ', ',
      )}
      style={[styles.option, isWide && styles.wideOption]}
      onPress={() => onMove(move)}
    >
      <Text
        variant={isWide ? 'heading' : 'smallStrong'}
        align="center"
        color={PAINT.cream}
        style={[styles.optionTitle, { backgroundColor: enamel.base }]}
      >
        {move.type === 'skip' ? t`Skip it` : getAccountName(move.accountId)}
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
      <Text variant="smallStrong">{getEventPrompt(observation, event)}</Text>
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

    overflow: 'hidden',
    justifyContent: 'flex-start',
    gap: 0,
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: SPACING.xs,
  },
  wideOption: { minWidth: '45%', minHeight: 108 },
  optionTitle: { marginBottom: 2, paddingVertical: 2 },
});
