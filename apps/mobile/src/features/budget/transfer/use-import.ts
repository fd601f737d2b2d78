import { useLingui } from '@lingui/react/macro';
import {
  getMonth,
  MAX_BUDGET_FILE_BYTES,
  planImport,
  readBudgetFile,
  type BudgetEntry,
  type FileAnswers,
  type FileQuestion,
  type ImportPlan,
  type InvalidResult,
} from '@money-quests/rules/budget';
import { removeDuplicates } from '@money-quests/rules/collections';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PickedFile } from '@/platform/file-types';
import { getDeviceLocale } from '@/platform/locale';
import { useServices } from '@/services';
import { useSession } from '@/session/use-session';
import { insertBudget, loadBudget } from '../storage/whole-budget';
import { useBudgetMutation, type BudgetMutation } from '../use-budget-mutation';
import { useToday } from '../use-today';
import { useTransferProgress } from './use-transfer-progress';

interface PreviewRequest extends FileAnswers {
  file: PickedFile;
}

type PreviewResult =
  | { status: 'valid'; plan: ImportPlan }
  | { status: 'ambiguous'; question: FileQuestion }
  | InvalidResult;

interface BudgetImport {
  /** Reads a file and compares it with the stored budget. It writes nothing. */
  previewMutation: UseMutationResult<PreviewResult, Error, PreviewRequest>;
  importMutation: BudgetMutation<ImportPlan>;
  percent: number;
}

function findLatestMonth(entries: BudgetEntry[]): string | null {
  const months = removeDuplicates(entries.map(({ date }) => getMonth(date)));
  return months.sort().at(-1) ?? null;
}

export function useImport(): BudgetImport {
  const { t } = useLingui();
  const { database, createId } = useServices();
  const { accountId } = useSession();
  const today = useToday();
  const { percent, startPhase } = useTransferProgress();

  async function previewFile({ file, ...answers }: PreviewRequest): Promise<PreviewResult> {
    if (file.sizeBytes > MAX_BUDGET_FILE_BYTES) {
      return { status: 'invalid', problems: [{ code: 'file_too_large' }] };
    }
    const options = {
      locale: getDeviceLocale(),
      today,
      createId,
      reportProgress: startPhase(0, 70),
    };
    const result = await readBudgetFile(await file.readText(), { ...options, ...answers });
    if (result.status !== 'valid') return result;
    const storedBudget = await loadBudget(database, accountId, startPhase(70, 100));
    return { status: 'valid', plan: planImport(result.value, storedBudget) };
  }

  const previewMutation = useMutation({ mutationFn: previewFile, gcTime: 0 });
  const importMutation = useBudgetMutation<ImportPlan>({
    writeChange: (transaction, id, plan) => insertBudget(transaction, id, plan, startPhase(0, 100)),
    getViewChanges: ({ entries }) => ({
      month: findLatestMonth(entries),
      currency: null,
      notice: { message: t`Budget imported` },
    }),
  });
  return { previewMutation, importMutation, percent };
}
