import { useLingui } from '@lingui/react/macro';
import type { GroupDashboard } from '@money-quests/api';
import type { ReactNode } from 'react';
import { ButtonRow } from '@/features/printing/button-row';
import { createGroupReportHtml } from '@/features/printing/documents/group-report';
import { PrintButton } from '@/features/printing/print-button';
import { SaveFileButton } from '@/features/printing/save-file-button';
import type { TextFile } from '@/platform/file-types';
import { getDeviceLocale } from '@/platform/locale';
import { getLocalDate, useServices } from '@/services';
import { formatGroupCsv, getCsvFileName } from '../group-csv';

export function ReportButtons({ dashboard }: { dashboard: GroupDashboard }): ReactNode {
  const { t } = useLingui();
  const { clock } = useServices();

  function createCsvFile(): TextFile {
    return {
      name: getCsvFileName(dashboard.group.name, getLocalDate(clock.getCurrentTime())),
      mimeType: 'text/csv',
      text: formatGroupCsv(dashboard.members, getDeviceLocale()),
    };
  }

  return (
    <ButtonRow>
      <PrintButton
        variant="secondary"
        label={t`Print report`}
        createHtml={() => createGroupReportHtml(dashboard, clock.getCurrentTime())}
      />
      <SaveFileButton label={t`Export CSV`} createFile={createCsvFile} />
    </ButtonRow>
  );
}
