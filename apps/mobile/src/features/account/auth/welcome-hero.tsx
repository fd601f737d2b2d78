import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CharacterPortrait } from '@/features/cast/character-portrait';
import { TownScene } from '@/features/quests/town-scene';
import { usePageHeadingRef } from '@/platform/page';
import { Appear } from '@/ui/appear';
import { Awning } from '@/ui/awning';
import { Row } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { ENAMELS, PAINT, RAISED_EDGE_WIDTH, SPACING } from '@/ui/tokens';

const CHARACTER_IDS = ['theo', 'nia', 'kofi'] as const;
const PORTRAIT_STAGGER_MS = 120;

/** The app's name on a hanging sign, above the town and three of its characters. */
export function WelcomeHero(): ReactNode {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const headingRef = usePageHeadingRef(t`Money Quests`);
  return (
    <View style={[styles.hero, isWide ? styles.wideHero : styles.narrowHero]}>
      <TownScene />
      <View style={{ height: insets.top + SPACING.md, backgroundColor: ENAMELS.teal.base }} />
      <Awning />
      <View style={styles.signMount}>
        <View style={[styles.chains, isWide && styles.wideChains]} />
        <Sign enamel="red" style={styles.sign}>
          <Text
            ref={headingRef}
            variant="display"
            headingLevel={1}
            align="center"
            style={isWide && styles.wideTitle}
          >
            {t`Money Quests`}
          </Text>
        </Sign>
      </View>
      <Row gap="none" justify="center" align="flex-end">
        {CHARACTER_IDS.map((characterId, index) => (
          <Appear key={characterId} delayMs={index * PORTRAIT_STAGGER_MS}>
            <CharacterPortrait
              characterId={characterId}
              expression="happy"
              size={isWide ? 200 : 104}
            />
          </Appear>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, overflow: 'hidden', borderColor: PAINT.ink, backgroundColor: PAINT.sky },
  narrowHero: { minHeight: 280, borderBottomWidth: RAISED_EDGE_WIDTH },
  wideHero: { flexBasis: 0, borderRightWidth: RAISED_EDGE_WIDTH },
  signMount: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.sm },
  chains: {
    width: 190,
    height: 30,
    borderLeftWidth: 3,
    borderRightWidth: 3,
    borderColor: PAINT.ink,
  },
  wideChains: { width: 360, height: 56 },
  sign: { maxWidth: '100%', paddingHorizontal: SPACING.lg },
  wideTitle: { fontSize: 64, lineHeight: 80 },
});
