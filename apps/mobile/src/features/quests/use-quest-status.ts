import { COURSE } from '@money-quests/course';
import type { Quest } from '@money-quests/rules/content';
import { useMachine } from '@xstate/react';
import { useEffect } from 'react';
import { useLearnerProgress } from '@/sync';
import { questMachine, type QuestStatus } from './quest-machine';

/** `quest` is read on mount only, so key the calling component by `quest.id`. */
export function useQuestStatus(quest: Quest): QuestStatus {
  const { progress } = useLearnerProgress();
  const [snapshot, send] = useMachine(questMachine, { input: { course: COURSE, quest, progress } });
  useEffect(() => send({ type: 'PROGRESS_CHANGED', progress }), [send, progress]);
  return snapshot.value;
}
