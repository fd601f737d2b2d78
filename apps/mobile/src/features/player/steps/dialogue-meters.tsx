import { formatDollars } from '@money-quests/rules/money';
import { formatMeterValue, MAX_METER_LEVEL, type MeterState } from '@money-quests/rules/steps';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { RollingNumber } from '@/ui/rolling-number';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

export function DialogueMeters({ meters }: { meters: MeterState[] }): ReactNode {
  useAnnouncement(meters.map((meter) => `${meter.text}: ${formatMeterValue(meter)}`).join(', '));
  return (
    <Row gap="lg" align="stretch">
      {meters.map((meter) => (
        <Column key={meter.id} gap="none" fill>
          <Text variant="caption" tone="textMuted">
            {meter.text}
          </Text>
          <Column justify="center" style={styles.value}>
            {meter.unit === 'cents' ? (
              <RollingNumber
                variant="heading"
                value={meter.value}
                increment={100}
                format={formatDollars}
              />
            ) : (
              <ProgressBar label={meter.text} value={meter.value} maximum={MAX_METER_LEVEL} />
            )}
          </Column>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minHeight: 24 } });
