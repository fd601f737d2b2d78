import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { FocusTarget } from '@/ui/focus-target';
import { Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { LearnerPortrait } from '../learner-portrait';
import type { Speech } from './speech';

interface SpeechCardProps {
  speech: Speech;
  /** What the player has just said or done. */
  recap: string | null;
  isRejection: boolean;
}

export function SpeechCard({ speech, recap, isRejection }: SpeechCardProps): ReactNode {
  const isWide = useIsWideLayout();
  const textVariant = isWide ? 'body' : 'small';
  return (
    <FocusTarget>
      {recap ? (
        <Row style={{ marginBottom: isWide ? SPACING.md : SPACING.xs }}>
          <LearnerPortrait
            expression={isRejection ? 'worried' : 'neutral'}
            size={isWide ? 48 : 28}
          />
          <Text variant={textVariant}>{recap}</Text>
        </Row>
      ) : null}
      <Appear effect={isRejection ? 'shake' : 'rise'}>
        <Panel gap="none" style={{ paddingVertical: isWide ? SPACING.lg : SPACING.xs }}>
          <Text
            variant={isWide ? 'heading' : 'caption'}
            tone={isRejection ? 'negative' : 'link'}
            headingLevel={2}
          >
            {speech.heading}
          </Text>
          <Text variant={textVariant}>{speech.text}</Text>
        </Panel>
      </Appear>
    </FocusTarget>
  );
}
