import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { getItemById } from '@money-quests/rules/collections';
import { listActiveMisconceptionIds, type ReviewAnswer } from '@money-quests/rules/progress';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useLearnerProgress } from '@/sync';
import { Appear } from '@/ui/appear';
import { Button } from '@/ui/button';
import { FocusTarget } from '@/ui/focus-target';
import { Panel } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-header';
import { Sign } from '@/ui/sign';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

interface PracticeResultsProps {
  answers: ReviewAnswer[];
  activeIdsAtStart: string[];
}

export function PracticeResults({ answers, activeIdsAtStart }: PracticeResultsProps): ReactNode {
  const { t } = useLingui();
  const activeIds = listActiveMisconceptionIds(useLearnerProgress().progress.misconceptions);
  const correctCount = answers.filter((answer) => answer.isCorrect).length;
  const questionCount = answers.length;

  function quoteBelief({ misconceptionId }: ReviewAnswer): string {
    const { belief } = getItemById(COURSE.misconceptions, misconceptionId);
    return t`“${belief}”`;
  }

  function renderTag({ misconceptionId, isCorrect }: ReviewAnswer): ReactNode {
    if (!isCorrect)
      return <Tag status="warning" icon={RotateCcw} label={t`This one will come back`} />;
    if (activeIds.includes(misconceptionId))
      return <Tag icon={Check} label={t`Right. Once more on another day clears it`} />;
    if (activeIdsAtStart.includes(misconceptionId))
      return <Tag status="positive" icon={Sparkles} label={t`Cleared`} />;
    return <Tag status="positive" icon={Check} label={t`You saw through it`} />;
  }

  return (
    <Screen
      title={t`Practice`}
      backHref="/home"
      footer={<Button label={t`Done`} onPress={() => goBack('/home')} />}
    >
      <Appear effect="pop">
        <FocusTarget>
          <Sign align="center">
            <Text
              variant="display"
              headingLevel={2}
              align="center"
            >{t`${correctCount} of ${questionCount} right`}</Text>
            <Text variant="small" align="center">{t`Each question hid a money myth.`}</Text>
          </Sign>
        </FocusTarget>
      </Appear>
      {answers.map((answer) => (
        <Panel
          key={answer.misconceptionId}
          testID={`myth-${answer.misconceptionId}`}
          gap="xs"
          align="flex-start"
        >
          <Text variant="smallStrong">{quoteBelief(answer)}</Text>
          {renderTag(answer)}
        </Panel>
      ))}
    </Screen>
  );
}
