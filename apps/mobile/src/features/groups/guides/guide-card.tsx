import type { Quest } from '@money-quests/rules/content';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QuestScene } from '@/features/quests/quest-scene';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { BORDER_WIDTH, PAINT, RADIUS } from '@/ui/tokens';
import { formatQuestTitle } from '../format';
import { getGuideHref } from '../routes';

interface GuideCardProps {
  quest: Quest;
  description: string;
}

export function GuideCard({ quest, description }: GuideCardProps): ReactNode {
  return (
    <OptionCard onPress={() => router.navigate(getGuideHref(quest.id))}>
      <Row gap="md">
        <View style={styles.thumbnail}>
          <QuestScene questId={quest.id} />
        </View>
        <Column gap="none" fill>
          <Text variant="bodyStrong">{formatQuestTitle(quest)}</Text>
          <Text variant="small" tone="textMuted">
            {description}
          </Text>
        </Column>
        <Icon icon={ChevronRight} tone="textMuted" />
      </Row>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 72,
    height: 48,
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
  },
});
