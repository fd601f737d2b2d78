import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import type { ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { GuideCard } from './guide-card';

export function GuideLinks(): ReactNode {
  const { t } = useLingui();
  return (
    <Column gap="sm">
      <Text variant="heading" headingLevel={2}>{t`Quest guides`}</Text>
      <Text variant="small" tone="textMuted">
        {t`A ready 45-minute meeting for each Quest. Read it here or print it.`}
      </Text>
      {COURSE.quests.map((quest) => (
        <GuideCard key={quest.id} quest={quest} description={quest.theme} />
      ))}
    </Column>
  );
}
