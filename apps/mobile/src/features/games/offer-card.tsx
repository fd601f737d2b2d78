import type { CharacterId, Expression } from '@money-quests/rules/curriculum';
import type { ReactNode } from 'react';
import { SpeakerTile } from '@/features/player/speech-panel';
import { Appear } from '@/ui/appear';
import { FocusTarget } from '@/ui/focus-target';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

interface OfferCardProps {
  speaker: CharacterId;
  expression: Expression;
  title: string;
  tag: ReactNode;
  text: string;
}

/** A character's line, compact enough to fit under a scene. It takes focus on mount. */
export function OfferCard({ speaker, expression, title, tag, text }: OfferCardProps): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <FocusTarget>
      <Appear>
        <Panel style={!isWide && { padding: SPACING.sm }}>
          <Row align="flex-start">
            <SpeakerTile speaker={speaker} expression={expression} size={isWide ? 72 : 48} />
            <Column gap="none" fill>
              <Row gap="xs" justify="space-between" wrap>
                <Text variant="smallStrong">{title}</Text>
                {tag}
              </Row>
              <Text variant={isWide ? 'body' : 'small'}>{text}</Text>
            </Column>
          </Row>
        </Panel>
      </Appear>
    </FocusTarget>
  );
}
