import type { Expression } from '@money-quests/rules/curriculum';
import { isPassingScore } from '@money-quests/rules/progress';
import { scoreStep, type Step } from '@money-quests/rules/steps';
import type { PropsWithChildren, ReactNode } from 'react';
import { FocusTarget } from '@/ui/focus-target';
import { useIsWideLayout } from '@/ui/theme';
import { SpeechPanel } from '../speech-panel';
import { ExhibitView } from './exhibit-view';
import { SpeakerLayout } from './speaker-layout';
import type { StepViewProps } from './step-view-props';

type StepLayoutProps = Omit<StepViewProps<Step, never>, 'onMove'>;

function getExpression({ step, seed, moves, feedback }: StepLayoutProps): Expression {
  if (!feedback) return 'neutral';
  return isPassingScore(scoreStep(step, seed, moves).score) ? 'excited' : 'thinking';
}

/** The prompt, then the feedback, then the step's own controls. */
export function StepLayout({ children, ...props }: PropsWithChildren<StepLayoutProps>): ReactNode {
  const { step, feedback } = props;
  const isWide = useIsWideLayout();
  const expression = getExpression(props);
  return (
    <SpeakerLayout speaker={step.speaker} expression={expression}>
      <FocusTarget>
        <SpeechPanel
          speaker={step.speaker}
          expression={isWide ? undefined : expression}
          text={step.prompt}
        />
      </FocusTarget>
      {feedback}
      {step.exhibit && <ExhibitView exhibit={step.exhibit} />}
      {children}
    </SpeakerLayout>
  );
}
