import { useLingui } from '@lingui/react/macro';
import { createRange } from '@money-quests/rules/collections';
import type { Job } from '@money-quests/rules/games/storm-season';
import { formatDollars } from '@money-quests/rules/money';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CharacterPortrait } from '@/features/cast/character-portrait';
import { Appear } from '@/ui/appear';
import { Coin } from '@/ui/coin';
import { Illustration } from '@/ui/drawing/illustration';
import { repeatPath } from '@/ui/drawing/paths';
import { drawShape, type Drawing } from '@/ui/drawing/shapes';
import { useTextWidth } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, PAINT, SPACING, type Enamel } from '@/ui/tokens';
import { WEATHER_ICONS } from './weather';

function drawAwning(color: string): Drawing {
  return [color, PAINT.cream].map((fill, offset) =>
    drawShape(
      repeatPath(3, (index) => `M${index * 40 + offset * 20} -2v10a10 7 0 0 0 20 0v-10Z`),
      fill,
      1.5,
    ),
  );
}

interface JobStallProps extends PropsWithChildren {
  job: Job;
  enamel: Enamel;
  shiftCount: number;
  isAvailable: boolean;
}

export function JobStall({
  job,
  enamel,
  shiftCount,
  isAvailable,
  children,
}: JobStallProps): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const minWidth = useTextWidth(80);
  const textVariant = isWide ? 'bodyStrong' : 'caption';
  const openExpression = shiftCount > 0 ? 'excited' : 'neutral';
  const payRows = [
    { icon: WEATHER_ICONS.sun, name: t`Sun`, cents: job.payCents.sun },
    { icon: WEATHER_ICONS.rain, name: t`Rain`, cents: job.payCents.rain },
    { icon: WEATHER_ICONS.flood, name: t`Worse`, cents: job.payCents.storm },
  ];
  return (
    <Panel gap="none" fill style={[styles.stall, { minWidth }]}>
      <View style={[styles.window, { backgroundColor: enamel.tint }]}>
        <Illustration
          drawing={drawAwning(enamel.base)}
          viewBox="0 0 100 17"
          style={styles.awning}
        />
        <CharacterPortrait
          characterId={job.speaker}
          expression={isAvailable ? openExpression : 'sad'}
          size={isWide ? 164 : 56}
        />
        <View style={styles.coins}>
          {createRange(shiftCount).map((index) => (
            <Appear key={index} effect="pop">
              <Coin size={isWide ? 26 : 14} />
            </Appear>
          ))}
        </View>
      </View>
      <View style={[styles.counter, { backgroundColor: enamel.base }]}>
        <Text variant={isWide ? 'heading' : 'smallStrong'} color={PAINT.cream} align="center">
          {job.title}
        </Text>
      </View>
      <Column gap={isWide ? 'xs' : 'none'} style={{ padding: isWide ? SPACING.md : SPACING.xs }}>
        {payRows.map(({ icon, name, cents }) => (
          <Row key={name} gap="xs" accessible wrap>
            <Icon icon={icon} size={14} />
            <Text variant={textVariant} tone="textMuted" style={styles.weatherName}>
              {name}
            </Text>
            <Text variant={textVariant} tone={cents === 0 ? 'negative' : 'text'}>
              {formatDollars(cents)}
            </Text>
          </Row>
        ))}
      </Column>
      <View style={styles.controls}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  stall: { padding: 0, overflow: 'hidden' },
  window: { alignItems: 'center' },
  awning: { width: '100%', aspectRatio: 100 / 17, marginBottom: -SPACING.xs },
  coins: { position: 'absolute', right: 2, bottom: 0, flexDirection: 'column-reverse' },
  counter: { borderTopWidth: BORDER_WIDTH, borderColor: PAINT.ink },
  weatherName: { flexGrow: 1 },
  controls: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xs },
});
