import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import type { Activity } from '@money-quests/rules/content';
import { getActivityStatus, type ActivityStatus } from '@money-quests/rules/progress';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLearnerProgress } from '@/sync';
import { Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Sign } from '@/ui/sign';
import type { Status } from '@/ui/status';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RAISED_EDGE_WIDTH, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { STATUS_LABELS, useActivitySummary } from '../activity-labels';
import { ActivityMarker } from './activity-marker';
import type { MapSide } from './map-drawings';
import { StraightRoad } from './map-roads';

const TAG_STATUSES: Record<ActivityStatus, Status> = {
  locked: 'neutral',
  available: 'warning',
  in_progress: 'warning',
  completed: 'positive',
};

interface ActivityRowProps extends Pick<ViewProps, 'onLayout'> {
  activity: Activity;
  side: MapSide;
  isCurrent: boolean;
}

export function ActivityRow({ activity, side, isCurrent, onLayout }: ActivityRowProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const summary = useActivitySummary(activity);
  const { progress, startedActivityIds } = useLearnerProgress();
  const status = getActivityStatus(COURSE, progress, activity, startedActivityIds);
  const bestScore = progress.activities[activity.id]?.bestScore;
  const isLocked = status === 'locked';
  const Card = isCurrent ? Sign : Panel;
  const raisedStyle = { borderColor: colors.border, borderBottomWidth: RAISED_EDGE_WIDTH };
  return (
    <View onLayout={onLayout} style={styles.row}>
      <StraightRoad side={side} isReached={!isLocked} />
      <Touchable
        disabled={isLocked}
        onPress={() => router.navigate(`/activity/${activity.id}`)}
        style={styles[side]}
      >
        <View style={styles.margin} />
        <Card gap="none" fill style={[styles.card, !isLocked && raisedStyle]}>
          <Text
            variant={isCurrent ? 'heading' : 'bodyStrong'}
            tone={isLocked ? 'textMuted' : 'text'}
          >
            {activity.title}
          </Text>
          <Text variant="small" tone="textMuted">
            {summary}
          </Text>
          <Row wrap style={styles.statusRow}>
            <Tag
              icon={STATUS_LABELS[status].icon}
              label={t(STATUS_LABELS[status].label)}
              status={TAG_STATUSES[status]}
            />
            {bestScore !== undefined && <Text variant="caption">{t`Best score ${bestScore}`}</Text>}
          </Row>
        </Card>
        <ActivityMarker kind={activity.kind} isLocked={isLocked} isCurrent={isCurrent} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  // The marker is last in both directions, so that screen readers start with the title.
  left: { flexDirection: 'row-reverse', alignItems: 'center' },
  right: { flexDirection: 'row', alignItems: 'center' },
  margin: { width: SPACING.lg },
  card: { padding: SPACING.md },
  statusRow: { marginTop: SPACING.xs },
});
