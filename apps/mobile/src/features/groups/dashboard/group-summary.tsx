import type { GroupDashboard } from '@money-quests/api';
import { calculateGroupAverage } from '@money-quests/rules/groups';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { SPACING } from '@/ui/tokens';
import { GroupStatistics } from '../group-statistics';
import { InvitationButtons } from '../invitation/invitation-buttons';
import { ReportButtons } from './report-buttons';

export function GroupSummary({ dashboard }: { dashboard: GroupDashboard }): ReactNode {
  const { group, members } = dashboard;
  return (
    <Row wrap style={styles.row}>
      <Sign style={styles.sign}>
        <GroupStatistics
          joinCode={group.joinCode}
          memberCount={members.length}
          averageCompletion={calculateGroupAverage(members, (member) => member.coursePercent)}
        />
      </Sign>
      <View style={styles.buttons}>
        <InvitationButtons group={group} />
      </View>
      <View style={styles.buttons}>
        <ReportButtons dashboard={dashboard} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.xl },
  sign: { flexGrow: 4, flexShrink: 1, flexBasis: 420 },
  buttons: { flexGrow: 1, maxWidth: '100%' },
});
