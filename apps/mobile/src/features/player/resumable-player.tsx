import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { useId, type ReactNode } from 'react';
import { useAccount } from '@/features/account';
import { LearnerAvatarContext } from '@/features/games/learner-portrait';
import { useSettings } from '@/features/settings';
import { ErrorScreen } from '@/features/shell/error-screen';
import { useServices } from '@/services';
import { useProgressStore } from '@/sync';
import { LoadingState } from '@/ui/loading-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Player } from './player';
import type { PlayerInput } from './player-machine';
import { createRun, restoreRun, type Run } from './run';

const EXTRA_TIME_FACTOR = 10;

interface ResumablePlayerProps extends Omit<PlayerInput, 'run' | 'saveRun'> {
  runKey: string;
  title: string;
  intro: ReactNode;
}

/** Connects the Player to the account's saved run, settings and avatar. */
export function ResumablePlayer({
  runKey,
  title,
  intro,
  ...input
}: ResumablePlayerProps): ReactNode {
  const { t } = useLingui();
  const { createSeed } = useServices();
  const { settings } = useSettings();
  const { avatar } = useAccount();
  const progressStore = useProgressStore();

  const { data, error, refetch } = useQuery({
    // The saved run changes with each move, so every mount reads it again.
    queryKey: ['run', runKey, useId()],
    gcTime: 0,
    staleTime: Infinity,
    async queryFn() {
      const savedRun = restoreRun(input.steps, await progressStore.loadRun(runKey));
      return {
        run: savedRun ?? createRun(input.steps, createSeed()),
        isResumed: savedRun !== null,
      };
    },
  });

  if (error) return <ErrorScreen error={error} onRetry={() => void refetch()} />;
  if (!data) {
    return (
      <Screen title={title} backHref="/home">
        <LoadingState />
      </Screen>
    );
  }

  const timeFactor = settings.hasExtraTime ? EXTRA_TIME_FACTOR : 1;
  const { seed } = data.run;
  return (
    <LearnerAvatarContext value={avatar}>
      <Player
        title={title}
        intro={
          <>
            {intro}
            <Text
              variant="caption"
              tone="textMuted"
              align="center"
            >{t`Every play is different. This is shuffle no. ${seed}.`}</Text>
          </>
        }
        startLabel={data.isResumed ? t`Resume` : t`Start`}
        input={{
          ...input,
          stepTimeLimitsMs: input.stepTimeLimitsMs?.map((limitMs) => limitMs * timeFactor) ?? null,
          run: data.run,
          saveRun: (run: Run) => progressStore.saveRun(runKey, run),
        }}
      />
    </LearnerAvatarContext>
  );
}
