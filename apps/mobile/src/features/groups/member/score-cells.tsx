import type { ReactNode } from 'react';
import { useFontScale } from '@/ui/font-scale';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

const CELL_WIDTH = 38;

interface ScoreCellsProps {
  texts: string[];
  isHeader?: boolean;
}

/** Equal-width cells at the end of a row. */
export function ScoreCells({ texts, isHeader = false }: ScoreCellsProps): ReactNode {
  const fontScale = useFontScale();
  return (
    <Row aria-hidden={isHeader} gap="none" align="flex-end" style={{ marginLeft: 'auto' }}>
      {texts.map((text, index) => (
        <Text
          key={index}
          variant={isHeader ? 'caption' : 'small'}
          tone={isHeader ? 'textMuted' : 'text'}
          align="center"
          style={{ width: CELL_WIDTH * fontScale }}
        >
          {text}
        </Text>
      ))}
    </Row>
  );
}
