import { useLingui } from '@lingui/react/macro';
import type { GroupDashboard } from '@money-quests/api';
import { calculateGroupAverage } from '@money-quests/rules/groups';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createGroupReportHtml } from '@/features/printing/documents/group-report';
import { PrintButton } from '@/features/printing/print-button';
import { SaveFileButton } from '@/features/printing/save-file-button';
import type { TextFile } from '@/platform/file-types';
import { getDeviceLocale } from '@/platform/locale';
import { getLocalDate, useServices } from '@/services';
import { Row, SplitLayout } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { formatGroupCsv, getCsvFileName } from '../group-csv';
import { GroupStatistics } from '../group-statistics';
import { ProjectorButton } from '../projector/projector-button';

export function GroupSummary({ dashboard }: { dashboard: GroupDashboard }): ReactNode {
  const { t } = useLingui();
  const { clock } = useServices();
  const { group, members } = dashboard;

  function createCsvFile(): TextFile {
    return {
      name: getCsvFileName(group.name, getLocalDate(clock.getCurrentTime())),
      mimeType: 'text/csv',
      text: formatGroupCsv(members, getDeviceLocale()),
    };
  }

  return (
    <SplitLayout
      start={
        <Sign>
          <GroupStatistics
            joinCode={group.joinCode}
            memberCount={members.length}
            averageCompletion={calculateGroupAverage(members, (member) => member.coursePercent)}
          />
        </Sign>
      }
      end={
        <Row wrap align="flex-start" style={styles.actions}>
          <View style={styles.mainAction}>
            <ProjectorButton groupId={group.id} />
          </View>
          <View style={styles.action}>
            <PrintButton
              variant="secondary"
              label={t`Print report`}
              createHtml={() => createGroupReportHtml(dashboard, clock.getCurrentTime())}
            />
          </View>
          <View style={styles.action}>
            <SaveFileButton label={t`Export CSV`} createFile={createCsvFile} />
          </View>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, alignContent: 'center' },
  mainAction: { flexGrow: 1, flexBasis: 240 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
