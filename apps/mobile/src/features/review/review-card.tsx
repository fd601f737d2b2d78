import type { CharacterId } from '@money-quests/rules/curriculum';
import { router, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { SpeakerTile } from '@/features/player/speech-panel';
import { useIsLargeText } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';

interface ReviewCardProps {
  speaker: CharacterId;
  title: string;
  description: string;
  href: Href;
  /** A button beside the card. It replaces the chevron. */
  action?: ReactNode;
}

export function ReviewCard({
  speaker,
  title,
  description,
  href,
  action,
}: ReviewCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="xs" align="stretch" justify="flex-end" wrap>
      <OptionCard minWidth={180} onPress={() => router.navigate(href)} style={{ flex: 1 }}>
        <Row gap="md">
          {!isLargeText && <SpeakerTile speaker={speaker} expression="happy" size={44} />}
          <Column gap="none" fill>
            <Text variant="heading">{title}</Text>
            <Text variant="small" tone="textMuted">
              {description}
            </Text>
          </Column>
          {!action && <Icon icon={ChevronRight} tone="textMuted" />}
        </Row>
      </OptionCard>
      {action}
    </Row>
  );
}
