import { useLingui } from '@lingui/react/macro';
import type { Activity } from '@money-quests/rules/content';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CharacterPortrait } from '@/features/cast/character-portrait';
import { Button } from '@/ui/button';
import { useTextWidth } from '@/ui/font-scale';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { useActivitySummary } from './activity-labels';

export function NextActivityCard({ activity }: { activity: Activity }): ReactNode {
  const { t } = useLingui();
  const minWidth = useTextWidth(130);
  const isWide = useIsWideLayout();
  const summary = useActivitySummary(activity);
  const { questId } = activity;
  return (
    <Panel gap="none" justify="flex-end" style={styles.card}>
      <Row align="flex-end" justify="flex-end" wrap>
        <Column gap="none" fill style={[styles.details, { minWidth }]}>
          <Text variant="caption" tone="textMuted">{t`Up next in Quest ${questId}`}</Text>
          <Text variant={isWide ? 'title' : 'heading'} headingLevel={2}>
            {activity.title}
          </Text>
          <Text variant="small" tone="textMuted">
            {summary}
          </Text>
        </Column>
        <CharacterPortrait
          characterId={activity.intro.speaker}
          expression="happy"
          size={isWide ? 196 : 80}
        />
      </Row>
      <Button
        icon={Play}
        label={t`Continue`}
        onPress={() => router.navigate(`/activity/${activity.id}`)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  details: { alignSelf: 'center', paddingBottom: SPACING.sm, paddingLeft: SPACING.xs },
});
