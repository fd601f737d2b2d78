import { memo, type ReactNode } from 'react';
import { getQuestEnamelName } from '@/ui/theme';
import { getQuestArt } from './art/quest-art-table';
import { Scene } from './scene';

/** The location of a Quest. It fills its parent absolutely and crops its sides to fit. */
export const QuestScene = memo(function QuestScene({ questId }: { questId: number }): ReactNode {
  return <Scene foreground={getQuestArt(questId).scene} skyEnamel={getQuestEnamelName(questId)} />;
});
