import { useLingui } from '@lingui/react/macro';
import type { CharacterId } from '@money-quests/rules/curriculum';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { CharacterPortrait } from '@/features/cast/character-portrait';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { BORDER_WIDTH } from '@/ui/tokens';

const CHARACTER_IDS: readonly CharacterId[] = ['nia', 'nana', 'theo'];

export function CourseCompletedCard(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Panel justify="center" style={styles.card}>
      <Row gap="none" justify="center" style={styles.portraits}>
        {CHARACTER_IDS.map((characterId) => (
          <CharacterPortrait
            key={characterId}
            characterId={characterId}
            expression="excited"
            size={84}
          />
        ))}
      </Row>
      <Text variant="heading" headingLevel={2} align="center">{t`You finished every Quest!`}</Text>
      <Text
        variant="small"
        tone="textMuted"
        align="center"
      >{t`Open a Quest to play again and beat your best scores.`}</Text>
      <Button
        icon={Award}
        label={t`Get your certificate`}
        onPress={() => router.navigate('/certificate')}
      />
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1 },
  portraits: { borderBottomWidth: BORDER_WIDTH, borderColor: colors.border },
}));
