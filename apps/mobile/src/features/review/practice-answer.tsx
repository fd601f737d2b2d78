import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { getItemById } from '@money-quests/rules/collections';
import { listActiveMisconceptionIds, type ReviewAnswer } from '@money-quests/rules/progress';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useLearnerProgress } from '@/sync';
import { Panel } from '@/ui/panel';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

interface PracticeAnswerProps {
  answer: ReviewAnswer;
  /** The misconception was active when the round started. */
  wasActive: boolean;
}

function StatusTag({ answer, wasActive }: PracticeAnswerProps): ReactNode {
  const { t } = useLingui();
  const activeIds = listActiveMisconceptionIds(useLearnerProgress().progress.misconceptions);
  if (!answer.isCorrect)
    return <Tag status="warning" icon={RotateCcw} label={t`This one will come back`} />;
  if (activeIds.includes(answer.misconceptionId))
    return <Tag icon={Check} label={t`Right. Once more on another day clears it`} />;
  if (wasActive) return <Tag status="positive" icon={Sparkles} label={t`Cleared`} />;
  return <Tag status="positive" icon={Check} label={t`You saw through it`} />;
}

export function PracticeAnswer({ answer, wasActive }: PracticeAnswerProps): ReactNode {
  const { t } = useLingui();
  const { id, belief, explanation } = getItemById(COURSE.misconceptions, answer.misconceptionId);
  return (
    <Panel testID={`myth-${id}`} gap="xs" align="flex-start">
      <Text variant="small" tone="textMuted">{t`Myth: “${belief}”`}</Text>
      <Text variant="smallStrong">{explanation}</Text>
      <StatusTag answer={answer} wasActive={wasActive} />
    </Panel>
  );
}
