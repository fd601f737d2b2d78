import { useLingui } from '@lingui/react/macro';
import { isPassingScore } from '@money-quests/rules/progress';
import { scoreStep, type Step } from '@money-quests/rules/steps';
import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { Banner } from '@/ui/banner';
import { FocusTarget } from '@/ui/focus-target';
import { Column } from '@/ui/layout';
import { useHaptics } from '@/ui/motion';
import { Text } from '@/ui/text';
import { ReadAloud } from './read-aloud';

interface FeedbackPanelProps {
  step: Step;
  seed: number;
  moves: readonly unknown[];
  isTimedOut: boolean;
}

export function FeedbackPanel({ step, seed, moves, isTimedOut }: FeedbackPanelProps): ReactNode {
  const { t } = useLingui();
  const { score, mistakes } = useMemo(() => scoreStep(step, seed, moves), [step, seed, moves]);
  const isPassed = isPassingScore(score);

  const playHaptic = useEffectEvent(useHaptics());
  useEffect(() => playHaptic(isPassed ? 'success' : 'warning'), [isPassed]);

  function getVerdict(): string {
    if (score === 100) return t`Spot on!`;
    if (score === 0) return t`Not this time`;
    return isPassed ? t`Good going: ${score} out of 100` : t`Not quite: ${score} out of 100`;
  }

  const verdict = getVerdict();
  const title = isTimedOut ? t`Time's up. ${verdict}` : verdict;
  return (
    <Appear effect={isPassed ? 'rise' : 'shake'}>
      <FocusTarget>
        <Banner status={isPassed ? 'positive' : 'warning'} title={title}>
          <Column gap="sm">
            {mistakes.map(({ subject, explanation }) => (
              <Column key={explanation} gap="none">
                {subject ? <Text variant="smallStrong">{subject}</Text> : null}
                <Text variant="small">{explanation}</Text>
              </Column>
            ))}
            <Text variant="small">{step.feedback}</Text>
          </Column>
        </Banner>
      </FocusTarget>
      <ReadAloud text={title} />
    </Appear>
  );
}
