import { useLingui } from '@lingui/react/macro';
import { CONCEPT_IDS, type ConceptId } from '@money-quests/rules/curriculum';
import type { GroupMember } from '@money-quests/rules/groups';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CONCEPT_NAMES } from '@/features/quests/concept-names';
import { useFontScale } from '@/ui/font-scale';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { formatNumber, formatScoresLabel } from '../format';
import { useTableLayout } from '../table/table-model';
import { MasteryChart } from './mastery-chart';
import { ScoreCells } from './score-cells';

/** Holds two lines of text, so that every row stays level with its bars. */
const ROW_HEIGHT = 40;

export function MasterySection({ conceptMastery }: Pick<GroupMember, 'conceptMastery'>): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const fontScale = useFontScale();
  const isStacked = useTableLayout() === 'stacked';
  const rowHeight = isStacked ? ROW_HEIGHT : ROW_HEIGHT * fontScale;

  function renderRow(conceptId: ConceptId): ReactNode {
    const name = t(CONCEPT_NAMES[conceptId]);
    const scores = conceptMastery[conceptId] ?? { bestScore: null, firstTryScore: null };
    return (
      <Row
        key={conceptId}
        accessible
        role="group"
        aria-label={`${name}. ${formatScoresLabel(scores)}`}
        gap="none"
        wrap={isStacked}
        style={[styles.row, { minHeight: rowHeight }]}
      >
        <Text variant="smallStrong">{name}</Text>
        <ScoreCells texts={[scores.bestScore, scores.firstTryScore].map(formatNumber)} />
      </Row>
    );
  }

  return (
    <Section title={t`Concept mastery`}>
      <Text variant="small" tone="textMuted">
        {t`Average scores out of 100 in the activities they have tried. Solid bars are best scores. Outlined bars are first tries.`}
      </Text>
      <View style={!isStacked && styles.columns}>
        <View style={!isStacked && styles.scoreColumn}>
          <ScoreCells isHeader texts={[t`Best`, t`First try`]} />
          {CONCEPT_IDS.map(renderRow)}
        </View>
        <View style={!isStacked && styles.chartColumn}>
          <MasteryChart
            conceptMastery={conceptMastery}
            rowHeight={rowHeight}
            hasConceptLabels={isStacked}
          />
        </View>
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderTopWidth: 1, borderColor: colors.divider },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  scoreColumn: { flexGrow: 1, flexBasis: 150 },
  chartColumn: { flex: 4 },
}));
