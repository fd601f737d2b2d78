import { useLingui } from '@lingui/react/macro';
import { shiftMonth } from '@money-quests/rules/budget';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/ui/button';
import { formatDate } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { RollingNumber } from '@/ui/rolling-number';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { useLiveRegionFallback } from '@/ui/use-announcement';
import { formatMoney } from '../format';
import type { MonthReport } from '../queries';
import { useUpdateViewState } from '../view-state';

/** A longer amount does not fit a 320-point screen in display type. */
const MAX_DISPLAY_LENGTH = 11;

interface MonthSignProps {
  report: MonthReport;
  /** The selected month. `report` still holds the previous one while this one loads. */
  month: string;
  currentMonth: string;
}

export function MonthSign({ report, month, currentMonth }: MonthSignProps): ReactNode {
  const { t } = useLingui();
  const updateViewState = useUpdateViewState();
  const { currency, balanceCents } = report;
  const balance = formatMoney(balanceCents, currency);
  const monthName = formatDate(report.month, 'month');
  useLiveRegionFallback(monthName);
  const figures = [
    { label: t`Income`, amount: formatMoney(report.incomeCents, currency) },
    { label: t`Spent`, amount: formatMoney(report.spentCents, currency) },
    { label: t`Saved`, amount: formatMoney(report.savedCents, currency) },
  ];
  return (
    <Sign style={styles.sign}>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t`Previous month`}
          onPress={() => updateViewState({ month: shiftMonth(month, -1) })}
        />
        <Text variant="heading" headingLevel={2} align="center" aria-live="polite">
          {monthName}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t`Next month`}
          isDisabled={month >= currentMonth}
          onPress={() => updateViewState({ month: shiftMonth(month, 1) })}
          style={month >= currentMonth && styles.hidden}
        />
      </Row>
      <Column accessible role="group" aria-label={t`Balance: ${balance}`} gap="none" align="center">
        <Text variant="caption">{t`Balance`}</Text>
        <RollingNumber
          key={`${report.month} ${currency}`}
          variant={balance.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
          value={balanceCents}
          format={(cents) => formatMoney(cents, currency)}
        />
      </Column>
      <Row justify="space-evenly" wrap>
        {figures.map(({ label, amount }) => (
          <Column
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${amount}`}
            gap="none"
            align="center"
          >
            <Text variant="caption">{label}</Text>
            <Text variant="bodyStrong">{amount}</Text>
          </Column>
        ))}
      </Row>
    </Sign>
  );
}

const styles = StyleSheet.create({
  sign: { padding: SPACING.xs, paddingBottom: SPACING.md },
  hidden: { opacity: 0 },
});
