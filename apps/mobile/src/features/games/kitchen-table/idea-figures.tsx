import type { Idea } from '@money-quests/rules/games/kitchen-table';
import { formatDollars } from '@money-quests/rules/money';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { PAINT } from '@/ui/tokens';
import { useSceneTextVariant } from '../scene-scale';
import { TrustHearts } from './trust-hearts';

interface IdeaFiguresProps {
  idea: Idea;
  maxFontSizeMultiplier?: number;
}

/** The saving of `idea` and its cost in trust or afternoons. */
export function IdeaFigures({ idea, maxFontSizeMultiplier }: IdeaFiguresProps): ReactNode {
  const isWide = useIsWideLayout();
  const textVariant = useSceneTextVariant();
  const { savingCents, trustCost, commitment } = idea;
  const textProps = { color: PAINT.ink, maxFontSizeMultiplier };
  return (
    <Row gap="none" justify="center" wrap style={{ gap: 2 }}>
      <Text variant={isWide ? 'heading' : 'smallStrong'} {...textProps}>
        {formatDollars(savingCents)}
      </Text>
      {trustCost > 0 && <TrustHearts filledCount={trustCost} size={isWide ? 16 : 11} />}
      {commitment && (
        <>
          <Icon icon={CalendarClock} size={14} color={PAINT.ink} />
          <Text variant={textVariant} {...textProps}>
            {commitment.afternoonCount}
          </Text>
        </>
      )}
    </Row>
  );
}
