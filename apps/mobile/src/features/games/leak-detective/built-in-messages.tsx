import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import type { LeakDetectiveObservation } from '@money-quests/rules/games/leak-detective';
import { formatDollars } from '@money-quests/rules/money';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Tag } from '@/ui/tag';
import { AppMessage } from './app-message';
import { formatTransaction } from './leak-detective-text';

interface MessageProps {
  observation: LeakDetectiveObservation;
}

export function BankMessage({ observation: { charges } }: MessageProps): ReactNode {
  const { t } = useLingui();
  const refundedCharge = charges.find((charge) => charge.status === 'refunded');
  const refund = formatDollars(refundedCharge?.amountCents ?? 0);
  const rejectedList = charges
    .filter((charge) => charge.isDisputeRejected)
    .map(formatTransaction)
    .join(', ');
  const refundText = refundedCharge?.isRecurring
    ? t`That was a thief. I have blocked your card, and a new one is on its way.`
    : t`Well spotted. The same payment went through twice.`;
  return (
    <AppMessage
      senderName={t`Samira, at your bank`}
      picture={{ characterId: 'samira' }}
      expression={refundedCharge ? 'happy' : 'neutral'}
      text={
        refundedCharge
          ? refundText
          : t`Charged twice? Or a charge that fits no clue? Pick it and tell me.`
      }
    >
      {refundedCharge && <Tag status="positive" icon={Undo2} label={t`${refund} refunded`} />}
      {rejectedList !== '' && (
        <Tag status="negative" icon={X} label={t`Really yours: ${rejectedList}`} />
      )}
    </AppMessage>
  );
}

export function VideoMessage({ observation }: MessageProps): ReactNode {
  const { t } = useLingui();
  const clips = [
    t`Up next: a goat in a raincoat. No clues here, but what a goat.`,
    t`Up next: Blaze opens a box with a smaller box in it. No clues inside.`,
    t`Up next: ten hours of a crab walking left. It finds no clues.`,
  ];
  return (
    <AppMessage
      senderName={t`Clips`}
      picture={{ icon: 'video' }}
      text={getItemAt(clips, observation.battery % clips.length)}
    />
  );
}
