import { useLingui } from '@lingui/react/macro';
import type { Quest } from '@money-quests/rules/content';
import { getQuestPercent } from '@money-quests/rules/progress';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLearnerProgress } from '@/sync';
import { Awning } from '@/ui/awning';
import { useTextWidth } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { ProgressBar } from '@/ui/progress-bar';
import { EnamelForeground, Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { EnamelContext, getQuestEnamelName, useIsWideLayout } from '@/ui/theme';
import { ENAMELS, SPACING } from '@/ui/tokens';
import { STATUS_LABELS } from '../activity-labels';
import { QuestScene } from '../quest-scene';
import { useQuestStatus } from '../use-quest-status';
import { ShopShutter } from './shop-shutter';

/** At a font scale of 1. Larger text moves each card to its own row. */
const MIN_CARD_WIDTH = 136;

export function QuestCard({ quest }: { quest: Quest }): ReactNode {
  const { t } = useLingui();
  const { progress } = useLearnerProgress();
  const minWidth = useTextWidth(MIN_CARD_WIDTH);
  const isWide = useIsWideLayout();
  const status = useQuestStatus(quest);
  const percent = getQuestPercent(progress, quest);
  const { id: questId, unlockAfterQuestId } = quest;
  const enamelName = getQuestEnamelName(questId);
  const sizeStyle = {
    flexBasis: isWide ? '20%' : '40%',
    minWidth,
  } as const;
  return (
    <EnamelContext value={enamelName}>
      <OptionCard
        disabled={status === 'locked'}
        onPress={() => router.navigate(`/quest/${questId}`)}
        style={[styles.card, sizeStyle]}
      >
        <Sign gap="none" justify="center" style={styles.sign}>
          <Text variant="caption" align="center">{t`Quest ${questId}`}</Text>
          <Text variant="heading" align="center">
            {quest.title}
          </Text>
        </Sign>
        <Awning />
        <View style={styles.sceneFrame}>
          <QuestScene questId={questId} />
          {status === 'locked' && unlockAfterQuestId !== null && (
            <ShopShutter message={t`Finish Quest ${unlockAfterQuestId} first`} />
          )}
        </View>
        <Column gap="xs" style={[styles.footer, { backgroundColor: ENAMELS[enamelName].base }]}>
          <EnamelForeground>
            <Row gap="xs" wrap>
              <Icon icon={STATUS_LABELS[status].icon} size={14} />
              <Text variant="caption" style={styles.status}>
                {t(STATUS_LABELS[status].label)}
              </Text>
              <Text variant="caption">{t`${percent}%`}</Text>
            </Row>
            <View aria-hidden>
              <ProgressBar label={quest.title} value={percent} height={12} />
            </View>
          </EnamelForeground>
        </Column>
      </OptionCard>
    </EnamelContext>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  sign: { flexGrow: 1, padding: SPACING.sm, borderRadius: 0, borderWidth: 0, borderBottomWidth: 0 },
  sceneFrame: { width: '100%', aspectRatio: 1.6 },
  footer: { padding: SPACING.sm },
  status: { flexGrow: 1 },
});
