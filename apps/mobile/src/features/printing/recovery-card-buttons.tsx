import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ButtonRow } from './button-row';
import { createRecoveryCardHtml, type RecoveryCard } from './documents/recovery-card';
import { PrintButton } from './print-button';
import { SaveFileButton } from './save-file-button';

export function RecoveryCardButtons(card: RecoveryCard): ReactNode {
  const { t } = useLingui();
  return (
    <ButtonRow>
      <SaveFileButton
        label={t`Download card`}
        createFile={() => ({
          name: `money-quests-recovery-${card.nickname}.html`,
          mimeType: 'text/html',
          text: createRecoveryCardHtml(card),
        })}
      />
      <PrintButton
        variant="secondary"
        label={t`Print`}
        createHtml={() => createRecoveryCardHtml(card)}
      />
    </ButtonRow>
  );
}
