import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/ui/layout';
import { createRecoveryCardHtml, type RecoveryCard } from './documents/recovery-card';
import { PrintButton } from './print-button';
import { SaveFileButton } from './save-file-button';

export function RecoveryCardButtons(card: RecoveryCard): ReactNode {
  const { t } = useLingui();
  return (
    <Row align="flex-start" wrap>
      <View style={styles.action}>
        <SaveFileButton
          label={t`Download card`}
          createFile={() => ({
            name: `money-quests-recovery-${card.nickname}.html`,
            mimeType: 'text/html',
            text: createRecoveryCardHtml(card),
          })}
        />
      </View>
      <View style={styles.action}>
        <PrintButton
          variant="secondary"
          label={t`Print`}
          createHtml={() => createRecoveryCardHtml(card)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
