import type { CharacterId, Expression } from '@money-quests/rules/curriculum';
import { clamp } from '@money-quests/rules/math';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { useIsWideLayout } from '@/ui/theme';
import { SpeakerScene } from '../speaker-scene';

/** The header, the footer with a timer bar, and the padding beside them. */
const SURROUNDING_HEIGHT = 190;

interface SpeakerLayoutProps extends PropsWithChildren {
  speaker: CharacterId | undefined;
  expression: Expression;
}

/** On a wide screen, puts a scene with the speaker beside `children`. */
export function SpeakerLayout({ speaker, expression, children }: SpeakerLayoutProps): ReactNode {
  const isWide = useIsWideLayout();
  const sceneHeight = clamp(useWindowDimensions().height - SURROUNDING_HEIGHT, 220, 560);
  return (
    <Row gap="xl" align="flex-start">
      {isWide && (
        <Column fill>
          <SpeakerScene speaker={speaker} expression={expression} height={sceneHeight} />
        </Column>
      )}
      <Column fill>{children}</Column>
    </Row>
  );
}
