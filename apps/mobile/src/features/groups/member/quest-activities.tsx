import { useLingui } from '@lingui/react/macro';
import type { Activity, Quest } from '@money-quests/rules/content';
import type { ActivityReport } from '@money-quests/rules/groups';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { KIND_LABELS, STATUS_LABELS } from '@/features/quests/activity-labels';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { createThemedStyles, getQuestEnamelName } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { formatNumber, formatPercent, formatQuestTitle, formatScoresLabel } from '../format';
import { ScoreCells } from './score-cells';

function ActivityRow({
  activity,
  report,
}: {
  activity: Activity;
  report: ActivityReport;
}): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { title } = activity;
  const { status, bestScore, firstTryScore, attemptCount } = report;
  const statusName = t(STATUS_LABELS[status].label);
  const kindName = t(KIND_LABELS[activity.kind].label);
  const scores = formatScoresLabel(report);
  return (
    <Row
      accessible
      role="group"
      aria-label={t`${title}. ${statusName}. ${scores}. Tries: ${attemptCount}`}
      gap="xs"
      wrap
      style={styles.row}
    >
      <Icon
        icon={STATUS_LABELS[status].icon}
        size={18}
        tone={status === 'completed' ? 'positive' : 'textMuted'}
      />
      <Column gap="none" style={styles.title}>
        <Text variant="smallStrong">{title}</Text>
        <Text variant="small" tone="textMuted">{`${statusName} · ${kindName}`}</Text>
      </Column>
      <ScoreCells texts={[bestScore, firstTryScore, attemptCount].map(formatNumber)} />
    </Row>
  );
}

interface QuestActivitiesProps {
  quest: Quest;
  percent: number;
  /** Covers the whole course. */
  reports: ActivityReport[];
}

/** Starts collapsed if every activity of `quest` is locked. */
export function QuestActivities({ quest, percent, reports }: QuestActivitiesProps): ReactNode {
  const { t } = useLingui();
  const rows = quest.activities.flatMap((activity) => {
    const report = reports.find(({ activityId }) => activityId === activity.id);
    return report ? { activity, report } : [];
  });
  const [isExpanded, setIsExpanded] = useState(rows.some((row) => row.report.status !== 'locked'));
  return (
    <Column gap="xs">
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Sign enamel={getQuestEnamelName(quest.id)} style={{ paddingVertical: SPACING.md }}>
          <Row>
            <Text variant="bodyStrong" style={{ flex: 1 }}>
              {formatQuestTitle(quest)}
            </Text>
            <Text variant="heading">{formatPercent(percent)}</Text>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
          </Row>
        </Sign>
      </Touchable>
      {isExpanded && (
        <Panel gap="xs">
          <ScoreCells isHeader texts={[t`Best`, t`First try`, t`Tries`]} />
          {rows.map((row) => (
            <ActivityRow key={row.activity.id} {...row} />
          ))}
        </Panel>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingTop: SPACING.xs, borderTopWidth: 1, borderColor: colors.divider },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 110, paddingLeft: SPACING.xs },
}));
