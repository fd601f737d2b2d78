import type { ReactNode } from 'react';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TEXT_VARIANTS } from '@/ui/tokens';

/** A word ends after its underscores, and where a capital or a digit follows a lowercase letter. */
const WORD_PATTERN = /[A-Z\d]*[a-z]*_*/g;
/** The longest word that fits a third of a 320-point screen at the caption's font size. */
const MAX_WORD_LENGTH = 12;
const MIN_FONT_SIZE = 10;

/** A nickname has no spaces, so as a single Text it would wrap in the middle of a word. */
export function PodiumNickname({ nickname }: { nickname: string }): ReactNode {
  const words = nickname.match(WORD_PATTERN)?.filter(Boolean) ?? [];
  const scale = Math.min(1, ...words.map((word) => MAX_WORD_LENGTH / word.length));
  const fontSize = Math.max(MIN_FONT_SIZE, TEXT_VARIANTS.caption.fontSize * scale);
  return (
    <Row gap="none" justify="center" wrap>
      {words.map((word, index) => (
        <Text key={index} variant="caption" align="center" style={{ fontSize }}>
          {word}
        </Text>
      ))}
    </Row>
  );
}
