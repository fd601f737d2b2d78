import { useLingui } from '@lingui/react/macro';
import {
  getInterestCents,
  getRefinanceTarget,
  refinanceDebt,
  type Debt,
  type HydraMove,
  type HydraObservation,
  type RefinanceTerms,
} from '@money-quests/rules/games/debt-hydra';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { formatApr, getDebtName } from './hydra-text';

interface LoanCardProps {
  title: string;
  debt: Debt;
  feeCents: number;
  onPress: () => void;
}

function LoanCard({ title, debt, feeCents, onPress }: LoanCardProps): ReactNode {
  const { t } = useLingui();
  const minimum = formatDollars(debt.minimumCents);
  const interest = formatDollars(getInterestCents(debt));
  const apr = formatApr(debt);
  const fee = formatDollars(feeCents);
  return (
    <OptionCard minWidth={120} onPress={onPress} style={styles.card}>
      <Text variant="smallStrong">{title}</Text>
      <Text variant="small">{t`Minimum ${minimum}`}</Text>
      <Text variant="small">{feeCents > 0 ? t`${apr}, ${fee} fee` : t`${apr}, no fee`}</Text>
      <Text variant="small">{t`+${interest} a month`}</Text>
    </OptionCard>
  );
}

interface RefinanceChoiceProps {
  observation: HydraObservation;
  terms: RefinanceTerms;
  onMove: (move: HydraMove) => void;
}

export function RefinanceChoice({ observation, terms, onMove }: RefinanceChoiceProps): ReactNode {
  const { t } = useLingui();
  const debt = getRefinanceTarget(observation);
  const name = getDebtName(debt.id);
  return (
    <Row align="stretch" wrap>
      <LoanCard
        title={t`Keep: ${name}`}
        debt={debt}
        feeCents={0}
        onPress={() => onMove({ type: 'declineRefinance' })}
      />
      <LoanCard
        title={t`Swap: new loan`}
        debt={refinanceDebt(debt, terms)}
        feeCents={terms.feeCents}
        onPress={() => onMove({ type: 'acceptRefinance' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
