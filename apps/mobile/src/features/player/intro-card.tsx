import type { CharacterId } from '@money-quests/rules/curriculum';
import type { ReactNode } from 'react';
import { useIsWideLayout } from '@/ui/theme';
import { ReadAloud } from './read-aloud';
import { SpeakerScene } from './speaker-scene';
import { SpeechPanel } from './speech-panel';

export function IntroCard({ speaker, text }: { speaker: CharacterId; text: string }): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <>
      <SpeakerScene speaker={speaker} expression="happy" height={isWide ? 260 : 170} />
      <SpeechPanel speaker={speaker} text={text} />
      <ReadAloud text={text} />
    </>
  );
}
