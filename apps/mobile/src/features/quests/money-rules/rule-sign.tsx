import { getItemAt } from '@money-quests/rules/collections';
import type { Activity } from '@money-quests/rules/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CharacterPortrait } from '@/features/cast/character-portrait';
import { useTextWidth } from '@/ui/font-scale';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useEnamel } from '@/ui/theme';
import { BORDER_WIDTH, PAINT, RADIUS, RAISED_EDGE_WIDTH, SPACING, type Enamel } from '@/ui/tokens';

interface SignVariant {
  background: string;
  text: string;
  pinstripe: string;
  rotate: `${number}deg`;
}

/** Adjacent signs get different variants. */
function getSignVariant(enamel: Enamel, activityOrder: number): SignVariant {
  const variants: SignVariant[] = [
    { background: enamel.base, text: PAINT.cream, pinstripe: PAINT.gold, rotate: '-1deg' },
    { background: PAINT.cream, text: enamel.base, pinstripe: enamel.base, rotate: '0.8deg' },
    { background: enamel.shade, text: PAINT.gold, pinstripe: PAINT.cream, rotate: '-0.5deg' },
    { background: enamel.tint, text: enamel.shade, pinstripe: enamel.base, rotate: '1deg' },
  ];
  return getItemAt(variants, (activityOrder - 1) % variants.length);
}

interface RuleSignProps {
  activity: Activity;
  caption: string;
}

export function RuleSign({ activity, caption }: RuleSignProps): ReactNode {
  const enamel = useEnamel();
  const minWidth = useTextWidth(150);
  const { background, text, pinstripe, rotate } = getSignVariant(enamel, activity.order);
  return (
    <View
      style={[
        styles.board,
        { backgroundColor: background, borderColor: enamel.shade, transform: [{ rotate }] },
      ]}
    >
      <Row
        gap="none"
        align="flex-end"
        justify="flex-end"
        wrap
        style={[styles.pinstripe, { borderColor: pinstripe }]}
      >
        <Column gap="xs" fill style={[styles.content, { minWidth }]}>
          <Text variant="heading" color={text}>
            {activity.ruleOfThumb}
          </Text>
          <Text variant="caption" color={text}>
            {caption}
          </Text>
        </Column>
        <CharacterPortrait characterId={activity.intro.speaker} size={64} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    width: '100%',
    padding: SPACING.xs,
    borderRadius: RADIUS.large,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: RAISED_EDGE_WIDTH,
  },
  pinstripe: { flexGrow: 1, borderRadius: RADIUS.small, borderWidth: 1.5 },
  content: { alignSelf: 'center', paddingVertical: SPACING.md, paddingLeft: SPACING.md },
});
