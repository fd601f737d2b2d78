import { useLingui } from '@lingui/react/macro';
import type { Expression } from '@money-quests/rules/curriculum';
import {
  needsVerdict,
  WRONG_CANCEL_COST_FACTOR,
  type Charge,
  type Suspect,
} from '@money-quests/rules/games/leak-detective';
import { formatDollars } from '@money-quests/rules/money';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Appear } from '@/ui/appear';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { BORDER_WIDTH, PAINT, SPACING } from '@/ui/tokens';
import { AppMessage } from './app-message';
import { formatTransaction, formatYearlyAmount, getSuspectMessage } from './leak-detective-text';

function FindingTag({ suspect, charge }: { suspect: Suspect; charge: Charge }): ReactNode {
  const { t } = useLingui();
  const isUsed = suspect.finding?.kind === 'used';
  const transaction = formatTransaction(charge);
  const amount = formatDollars(charge.amountCents);
  const yearlyAmount = formatYearlyAmount(charge.amountCents);
  const cancelCost = formatDollars(charge.amountCents * WRONG_CANCEL_COST_FACTOR);
  if (needsVerdict(suspect))
    return <Tag status="warning" icon={Repeat} label={t`Found it! ${amount} every month`} />;
  if (suspect.verdict === 'cancel') {
    return isUsed ? (
      <Tag status="negative" icon={X} label={t`It was in use. That cost ${cancelCost}`} />
    ) : (
      <Tag status="positive" icon={Check} label={t`Leak stopped: ${yearlyAmount} a year saved`} />
    );
  }
  if (suspect.verdict === 'keep') {
    return isUsed ? (
      <Tag status="positive" icon={Check} label={t`Worth it. Now it is part of your plan`} />
    ) : (
      <Tag status="negative" icon={Droplet} label={t`Still leaking ${yearlyAmount} a year`} />
    );
  }
  return <Tag status="positive" icon={Check} label={t`${transaction} explained`} />;
}

function getExpression(suspect: Suspect, wasWronglyMatched: boolean): Expression {
  if (!suspect.finding) return wasWronglyMatched ? 'annoyed' : 'sly';
  return needsVerdict(suspect) ? 'thinking' : 'happy';
}

export function SuspectMessage({
  suspect,
  charges,
}: {
  suspect: Suspect;
  charges: Charge[];
}): ReactNode {
  const { t } = useLingui();
  const { id, name, picture, receipt } = suspect;
  const matchedCharge = charges.find((charge) => charge.matchedSuspectId === id);
  const excludedList = charges
    .filter((charge) => charge.excludedSuspectIds.includes(id))
    .map(formatTransaction)
    .join(', ');
  return (
    <AppMessage
      senderName={name}
      picture={picture}
      expression={getExpression(suspect, excludedList !== '')}
      text={getSuspectMessage(suspect)}
    >
      {matchedCharge && (
        <Appear key={suspect.verdict} effect="pop" style={styles.result}>
          <FindingTag suspect={suspect} charge={matchedCharge} />
        </Appear>
      )}
      {!matchedCharge && !receipt && excludedList !== '' && (
        <Appear key={excludedList} effect="shake" style={styles.result}>
          <Tag status="negative" icon={X} label={t`Not ${excludedList}`} />
        </Appear>
      )}
      {!matchedCharge && receipt && (
        <Appear effect="slide" style={styles.receipt}>
          <Text variant="small" color={PAINT.ink}>
            {receipt.title}
          </Text>
          <Text variant="smallStrong" color={PAINT.ink}>
            {formatTransaction(receipt)}
          </Text>
        </Appear>
      )}
    </AppMessage>
  );
}

const styles = StyleSheet.create({
  result: { flexShrink: 1 },
  receipt: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: PAINT.slate,
    backgroundColor: PAINT.white,
  },
});
