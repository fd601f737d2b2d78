import { useLingui } from '@lingui/react/macro';
import { summarizeCheckUps, type GroupMember } from '@money-quests/rules/groups';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { PAINT, SPACING } from '@/ui/tokens';
import {
  formatCheckUpCount,
  getCheckUpNote,
  listCheckUpRows,
  type CheckUpRow,
} from '../check-up-text';

function StageBar({
  text,
  percent,
  color,
}: {
  text: string;
  percent: number;
  color: string;
}): ReactNode {
  return (
    <Row aria-hidden>
      <Text variant="small" style={styles.stageText}>
        {text}
      </Text>
      <View style={styles.stageBar}>
        <ProgressBar label={text} value={percent} color={color} />
      </View>
    </Row>
  );
}

function StageComparison({ label, before, after }: CheckUpRow): ReactNode {
  const { t } = useLingui();
  return (
    <Column
      accessible
      role="img"
      aria-label={t`${label}: ${before}% right before, ${after}% right after`}
      gap="none"
      style={styles.comparison}
    >
      <Text variant="bodyStrong">{label}</Text>
      <StageBar text={t`Before ${before}%`} percent={before} color={PAINT.wood} />
      <StageBar text={t`After ${after}%`} percent={after} color={PAINT.sea} />
    </Column>
  );
}

export function CheckUpPanel({ members }: { members: GroupMember[] }): ReactNode {
  const { t } = useLingui();
  const report = summarizeCheckUps(members);
  return (
    <Panel>
      <Text variant="heading" headingLevel={3}>{t`Right answers, before and after`}</Text>
      <Text variant="bodyStrong">{formatCheckUpCount(report, members.length)}</Text>
      <Text variant="small" tone="textMuted">
        {getCheckUpNote()}
      </Text>
      {report && (
        <Row gap="lg" wrap style={{ columnGap: SPACING.xxl }}>
          {listCheckUpRows(report).map((row) => (
            <StageComparison key={row.label} {...row} />
          ))}
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  comparison: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  stageText: { minWidth: 88 },
  stageBar: { flex: 1 },
});
