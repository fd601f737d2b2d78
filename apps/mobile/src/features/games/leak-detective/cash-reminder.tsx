import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ScheduledPurchase } from '@money-quests/rules/games/leak-detective';
import { formatDollars } from '@money-quests/rules/money';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { Button } from '@/ui/button';
import { useTextWidth } from '@/ui/font-scale';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { BORDER_WIDTH, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { LearnerPortrait } from '../learner-portrait';

interface CashReminderProps {
  purchase: ScheduledPurchase;
  battery: number;
  onNote: () => void;
}

export function CashReminder({ purchase, battery, onNote }: CashReminderProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const minWidth = useTextWidth(120);
  const { title } = purchase;
  const amount = formatDollars(purchase.amountCents);
  const remainingMoveCount = battery - purchase.expiryBattery;
  const isLastMove = remainingMoveCount === 1;
  const summary = t`${title}, ${amount} cash`;
  const warning = t`${plural(remainingMoveCount, { one: 'Fading! Last chance', other: 'You forget in # moves' })}`;
  useAnnouncement(`${summary}. ${warning}`);
  return (
    <Appear key={battery} effect={isLastMove ? 'shake' : 'slide'}>
      <Row gap="xs" justify="flex-end" wrap>
        <LearnerPortrait expression={isLastMove ? 'worried' : 'thinking'} size={40} />
        <Column
          gap="none"
          fill
          style={[styles.thought, { minWidth }, isLastMove && styles.fadingThought]}
        >
          <Text variant="smallStrong">{summary}</Text>
          <Text variant="caption" tone="warning">
            {warning}
          </Text>
        </Column>
        <Button variant="secondary" label={t`Note it`} onPress={onNote} style={styles.button} />
      </Row>
    </Appear>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thought: {
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.large,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.warning,
    backgroundColor: colors.warningSurface,
  },
  fadingThought: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  button: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.sm },
}));
