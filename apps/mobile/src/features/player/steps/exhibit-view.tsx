import type { Exhibit } from '@money-quests/rules/steps';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { ForegroundContext, INK_FOREGROUND, Text } from '@/ui/text';
import { BORDER_WIDTH, PAINT, RADIUS, SPACING } from '@/ui/tokens';

export function ExhibitView({ exhibit }: { exhibit: Exhibit }): ReactNode {
  const isLargeText = useIsLargeText();
  const lines = exhibit.lines.map(({ text, value }, index) => (
    <Row
      key={index}
      wrap={isLargeText}
      justify="space-between"
      style={exhibit.style === 'message' && styles.bubble}
    >
      <Text variant="small">{text}</Text>
      {value ? (
        <Text variant="smallStrong" align="right" style={!isLargeText && styles.value}>
          {value}
        </Text>
      ) : null}
    </Row>
  ));

  if (exhibit.style === 'poster') {
    return (
      <Sign>
        <Text variant="heading">{exhibit.title}</Text>
        {lines}
      </Sign>
    );
  }
  return (
    <ForegroundContext value={INK_FOREGROUND}>
      <Column gap="xs" style={[styles.sheet, styles[exhibit.style]]}>
        <Row justify="center">
          {exhibit.style === 'message' && <Icon icon={MessageSquare} size={16} />}
          <Text variant="smallStrong">{exhibit.title}</Text>
        </Row>
        {lines}
      </Column>
    </ForegroundContext>
  );
}

const styles = StyleSheet.create({
  sheet: { padding: SPACING.md, marginHorizontal: SPACING.md, borderColor: PAINT.slate },
  receipt: {
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    backgroundColor: PAINT.white,
    transform: [{ rotate: '-1deg' }],
  },
  message: { borderWidth: 5, borderRadius: 20, backgroundColor: PAINT.sky },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    padding: SPACING.sm,
    borderRadius: RADIUS.large,
    borderBottomLeftRadius: 0,
    backgroundColor: PAINT.white,
  },
  value: { flexShrink: 0, maxWidth: '55%' },
});
