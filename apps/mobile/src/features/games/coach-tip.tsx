import type { CharacterId } from '@money-quests/rules/curriculum';
import type { ReactNode } from 'react';
import { ReadAloud } from '@/features/player/read-aloud';
import { SpeakerTile } from '@/features/player/speech-panel';
import { Appear } from '@/ui/appear';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

/** One line that teaches a mechanic at the turn where it first matters. */
export function CoachTip({ speaker, text }: { speaker: CharacterId; text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <Row>
      <SpeakerTile speaker={speaker} expression="happy" size={36} />
      <Appear key={text} style={{ flexShrink: 1 }}>
        <Text testID="coach-tip" variant="smallStrong">
          {text}
        </Text>
      </Appear>
      <ReadAloud text={text} />
    </Row>
  );
}
