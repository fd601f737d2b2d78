import { useLingui } from '@lingui/react/macro';
import { isBudgetEmpty } from '@money-quests/rules/budget';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { ErrorText } from '@/forms/error-text';
import { pickFile } from '@/platform/files';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { BUDGET_HREF } from '../routes';
import { ImportPreview } from './import-preview';
import { ImportQuestion } from './import-question';
import { ProblemList } from './problem-list';
import { useImport } from './use-import';

export function ImportScreen(): ReactNode {
  const { t } = useLingui();
  const { previewMutation, importMutation, percent } = useImport();
  const pickMutation = useMutation({
    mutationFn: pickFile,
    onSuccess(file) {
      importMutation.reset();
      if (file) previewMutation.mutate({ file });
    },
  });
  const isBusy = previewMutation.isPending || importMutation.isPending || importMutation.isSuccess;
  const plan =
    previewMutation.data?.status === 'valid' && !isBudgetEmpty(previewMutation.data.plan)
      ? previewMutation.data.plan
      : null;

  function renderContent(): ReactNode {
    if (isBusy) {
      const title = previewMutation.isPending ? t`Reading the file` : t`Importing`;
      return (
        <Section title={title}>
          <ProgressBar label={title} value={percent} />
        </Section>
      );
    }
    if (!previewMutation.isSuccess) {
      return (
        <EmptyState
          icon={FileUp}
          title={t`Bring your budget here`}
          message={t`Choose a CSV file that you exported from Money Quests. You'll see what is in it before anything is added.`}
        />
      );
    }
    const { data: result, variables: request } = previewMutation;
    if (result.status === 'invalid') return <ProblemList problems={result.problems} />;
    if (result.status === 'valid')
      return <ImportPreview fileName={request.file.name} plan={result.plan} />;
    return (
      <ImportQuestion
        question={result.question}
        onAnswer={(answer) => previewMutation.mutate({ ...request, ...answer })}
      />
    );
  }

  const footer = (
    <>
      <ErrorText error={pickMutation.error ?? previewMutation.error ?? importMutation.error} />
      {plan && (
        <Button
          label={t`Import`}
          onPress={() =>
            importMutation.mutate(plan, { onSuccess: () => router.dismissTo(BUDGET_HREF) })
          }
        />
      )}
      <Button
        variant={previewMutation.isSuccess ? 'secondary' : 'primary'}
        label={previewMutation.isSuccess ? t`Choose another file` : t`Choose a file`}
        onPress={() => pickMutation.mutate()}
      />
    </>
  );

  return (
    <Screen
      title={t`Import a budget`}
      backHref={BUDGET_HREF}
      isScrollable={previewMutation.data?.status !== 'invalid'}
      footer={!isBusy && footer}
    >
      {renderContent()}
    </Screen>
  );
}
