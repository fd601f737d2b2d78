import { useLingui } from '@lingui/react/macro';
import type { Activity, Quest } from '@money-quests/rules/content';
import type { ReactNode } from 'react';
import { QuestProgressBar } from '@/features/quests/quest-progress-bar';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';

interface NextActivityPanelProps {
  quest: Quest;
  activity: Activity;
}

export function NextActivityPanel({
  quest,
  activity: { title },
}: NextActivityPanelProps): ReactNode {
  const { t } = useLingui();
  return (
    <Panel>
      <Text variant="bodyStrong">{t`Up next: ${title}`}</Text>
      <QuestProgressBar quest={quest} />
    </Panel>
  );
}
