import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { BadgeReveal } from '@/features/badges/badge-reveal';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Text } from '@/ui/text';
import { SAVER_BADGE } from '../saver-badge';
import { useUpdateViewState, useViewState } from '../view-state';

export function SaverBadgeDialog(): ReactNode {
  const { t } = useLingui();
  const isFocused = useIsFocused();
  const hasNewBadge = useViewState('hasNewBadge');
  const updateViewState = useUpdateViewState();
  if (!isFocused || !hasNewBadge || !SAVER_BADGE) return null;

  function closeDialog(): void {
    updateViewState({ hasNewBadge: false });
  }

  return (
    <Dialog title={t`Saving is a habit now`} onClose={closeDialog}>
      <BadgeReveal badgeId={SAVER_BADGE.id} />
      <Text align="center">{t`Like the rest of your budget, this badge is for your eyes only.`}</Text>
      <Button label={t`Keep going`} onPress={closeDialog} />
    </Dialog>
  );
}
