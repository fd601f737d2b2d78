import type { CharacterId } from '@money-quests/rules/curriculum';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CharacterPortrait } from '@/features/cast/character-portrait';
import { SpeakerSign } from '@/features/quests/speaker-sign';
import { Column, Row } from '@/ui/layout';
import { Screen, type ScreenProps } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

interface GreetingScreenProps extends Omit<ScreenProps, 'width'> {
  speaker: CharacterId;
  greeting: string;
}

/** A character's greeting above `children`, or beside them on a wide screen. */
export function GreetingScreen({
  speaker,
  greeting,
  children,
  ...props
}: GreetingScreenProps): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <Screen {...props} width={isWide ? 'medium' : 'narrow'}>
      <Column gap="none" style={isWide && styles.wideLayout}>
        {isWide ? (
          <Column fill>
            <SpeakerSign speaker={speaker} expression="happy">
              <Text variant="title" align="center">
                {greeting}
              </Text>
            </SpeakerSign>
          </Column>
        ) : (
          <Row align="flex-end" style={styles.greetingRow}>
            <CharacterPortrait characterId={speaker} expression="happy" size={84} />
            <Text variant="bodyStrong" style={styles.greetingText}>
              {greeting}
            </Text>
          </Row>
        )}
        <Column fill={isWide}>{children}</Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideLayout: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xxl },
  greetingRow: { paddingHorizontal: SPACING.sm },
  greetingText: { flex: 1, alignSelf: 'center', paddingBottom: SPACING.xs },
});
