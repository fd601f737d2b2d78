import { useLingui } from '@lingui/react/macro';
import { writeBudgetFile } from '@money-quests/rules/budget';
import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { ErrorText } from '@/forms/error-text';
import { saveTextFile } from '@/platform/files';
import { getDeviceLocale } from '@/platform/locale';
import { useServices } from '@/services';
import { useSession } from '@/session/use-session';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { loadBudget } from '../storage/whole-budget';
import { useToday } from '../use-today';
import { useTransferProgress } from './use-transfer-progress';

export function ExportButton(): ReactNode {
  const { t } = useLingui();
  const { database } = useServices();
  const { accountId } = useSession();
  const today = useToday();
  const { percent, startPhase } = useTransferProgress();

  async function exportBudget(): Promise<void> {
    const budget = await loadBudget(database, accountId, startPhase(0, 50));
    const text = await writeBudgetFile(budget, getDeviceLocale(), startPhase(50, 100));
    await saveTextFile({ name: `money-quests-budget-${today}.csv`, mimeType: 'text/csv', text });
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: exportBudget });
  return (
    <Column gap="sm">
      <Button
        icon={FileDown}
        label={t`Export my budget`}
        isLoading={isPending}
        onPress={() => mutate()}
      />
      {isPending && <ProgressBar label={t`Exporting`} value={percent} />}
      <ErrorText error={error} />
    </Column>
  );
}
