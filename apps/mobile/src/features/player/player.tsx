import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import { getStepRules } from '@money-quests/rules/steps';
import { useMachine } from '@xstate/react';
import { use, useCallback, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FocusTarget } from '@/ui/focus-target';
import { Screen } from '@/ui/screen';
import { useIsForeground } from '@/ui/use-is-foreground';
import { getRemainingTimeMs, playerMachine, type PlayerInput } from './player-machine';
import { ReadAloud, ReadAloudContext } from './read-aloud';
import { getStepMoves } from './run';
import { getSpokenText } from './spoken-text';
import { StepCounter } from './step-counter';
import { StepSequence } from './step-sequence';
import { TimerBar } from './timer-bar';
import { useStepAction } from './use-step-action';

interface PlayerProps {
  title: string;
  intro: ReactNode;
  startLabel: string;
  /** Read once, on mount. */
  input: PlayerInput;
}

function SaveFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <FocusTarget>
        <Banner
          status="negative"
          title={t`That wasn't saved`}
          message={t`This device may be out of space. Free some up, then try again.`}
        />
      </FocusTarget>
      <Button label={t`Try again`} onPress={onRetry} />
    </>
  );
}

/** Plays a list of steps from the intro card to the call of `input.finishRun`. */
export function Player({ title, intro, startLabel, input }: PlayerProps): ReactNode {
  const [snapshot, send] = useMachine(playerMachine, { input });
  const { run, steps, stepTimeLimitsMs, showsFeedback } = snapshot.context;
  const step = getItemAt(steps, run.stepIndex);
  const isIntro = snapshot.hasTag('intro');
  const isRevealed = showsFeedback && run.stepStatus !== 'answering';
  const stepAction = useStepAction(step, run, showsFeedback);

  const isReadAloudOn = use(ReadAloudContext);
  const isForeground = useIsForeground();
  useEffect(() => send({ type: 'setForeground', isForeground }), [isForeground, send]);

  const dialogueTurnIndex = step.kind === 'dialogue' ? getStepMoves(run).length : 0;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isIntro, run.stepIndex, isRevealed, dialogueTurnIndex]);

  const moveEventType = getStepRules(step).inputMode === 'draft' ? 'editDraft' : 'playTurn';
  const handleMove = useCallback(
    (move: unknown) => send({ type: moveEventType, move }),
    [moveEventType, send],
  );

  function renderFooter(): ReactNode {
    if (isIntro)
      return <Button key="start" label={startLabel} onPress={() => send({ type: 'start' })} />;
    if (snapshot.hasTag('failed')) return <SaveFailure onRetry={() => send({ type: 'retry' })} />;
    const timeLimitMs = stepTimeLimitsMs?.[run.stepIndex];
    if (timeLimitMs === undefined && !stepAction) return null;
    return (
      <>
        {timeLimitMs !== undefined && (
          <TimerBar limitMs={timeLimitMs} remainingMs={getRemainingTimeMs(snapshot.context)} />
        )}
        {stepAction && (
          <Button
            label={stepAction.label}
            isDisabled={stepAction.isDisabled}
            onPress={() => send({ type: stepAction.type })}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={title}
      backHref="/home"
      width={isIntro ? 'narrow' : 'medium'}
      scrollRef={scrollRef}
      headerActions={
        !isIntro &&
        steps.length > 1 && (
          <StepCounter
            stepIndex={run.stepIndex}
            stepStatus={run.stepStatus}
            stepCount={steps.length}
          />
        )
      }
      footer={renderFooter()}
    >
      {isIntro && intro}
      <StepSequence
        steps={steps}
        run={run}
        isStarted={!isIntro}
        isRevealed={isRevealed}
        onMove={handleMove}
      />
      {isReadAloudOn && !isIntro && (isRevealed || run.stepStatus === 'answering') && (
        <ReadAloud text={getSpokenText(step, run)} />
      )}
    </Screen>
  );
}
