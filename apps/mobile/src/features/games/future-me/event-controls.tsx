import { t } from '@lingui/core/macro';
import type { Expression } from '@money-quests/rules/curriculum';
import {
  countFundedGoals,
  getEventEffect,
  getNetSmileChange,
  getSavingsCents,
  listEventMoves,
  projectGoals,
  type EventEffect,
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
import { ENAMELS, PAINT, SPACING } from '@/ui/tokens';
import { formatSignedChange } from '../floating-change';
import { OfferCard } from '../offer-card';
import { describeMove, formatSmileCount, getAccountName } from './future-me-text';
import { ACCOUNT_ENAMELS } from './machine-art';

const EXPRESSIONS: Record<FutureMeEvent['kind'], Expression> = {
  windfall: 'happy',
  treat: 'excited',
  repair: 'worried',
};

interface Consequence {
  text: string;
  isPositive: boolean;
}

function listConsequences(observation: FutureMeObservation, effect: EventEffect): Consequence[] {
  const { balancesCents, rule } = observation;
  const smileChange = getNetSmileChange(balancesCents, effect);
  const savingsChangeCents = getSavingsCents(effect.balancesCents) - getSavingsCents(balancesCents);
  const fundedGoalChange =
    countFundedGoals(projectGoals(observation, rule, effect.balancesCents)) -
    countFundedGoals(projectGoals(observation));
  const consequences = [
    { text: formatSignedChange(smileChange, formatSmileCount), isPositive: smileChange >= 0 },
  ];
  if (fundedGoalChange !== 0) {
    const isPositive = fundedGoalChange > 0;
    consequences.push({ text: isPositive ? t`Goal fixed` : t`Goal short`, isPositive });
  } else if (savingsChangeCents !== 0) {
    const change = formatSignedChange(savingsChangeCents + effect.feeCents, formatDollars);
    consequences.push({ text: t`${change} saved`, isPositive: savingsChangeCents > 0 });
  }
  if (effect.feeCents > 0) {
    const fee = formatDollars(effect.feeCents);
    consequences.push({ text: t`${fee} fee`, isPositive: false });
  }
  return consequences;
}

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
  const consequences = listConsequences(
    observation,
    getEventEffect(observation.balancesCents, event, move),
  );
  const enamel = move.type === 'skip' ? ENAMELS.slate : ACCOUNT_ENAMELS[move.accountId];
  return (
    <OptionCard
      aria-label={[describeMove(observation, move), ...consequences.map(({ text }) => text)].join(
        ', ',
      )}
      style={styles.option}
      onPress={() => onMove(move)}
    >
      <Text
        variant="smallStrong"
        align="center"
        color={PAINT.cream}
        style={[styles.optionTitle, { backgroundColor: enamel.base }]}
      >
        {move.type === 'skip' ? t`Skip it` : getAccountName(move.accountId)}
      </Text>
      {consequences.map(({ text, isPositive }) => (
        <Text key={text} variant="caption" align="center" tone={isPositive ? 'text' : 'negative'}>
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
      <Text variant="smallStrong">
        {isWindfall
          ? t`Which tank gets the ${amount}?`
          : t`Worth ${amount}? Pick a tank to pay from.`}
      </Text>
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
    minWidth: 68,
    overflow: 'hidden',
    justifyContent: 'flex-start',
    gap: 0,
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: SPACING.xs,
  },
  optionTitle: { marginBottom: 2, paddingVertical: 2 },
});
