import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { getItemById } from '@money-quests/rules/collections';
import type { ReactNode } from 'react';
import { Animation } from '@/platform/animation';
import { Appear } from '@/ui/appear';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { DURATION_MS } from '@/ui/tokens';
import { BadgeImage } from './badge-image';

const BURST_SIZE = 140;
const BADGE_SIZE = 88;

export function BadgeReveal({ badgeId }: { badgeId: string }): ReactNode {
  const { t } = useLingui();
  const { name } = getItemById(COURSE.badges, badgeId);
  return (
    <Column
      testID={`badge-animation-${badgeId}`}
      gap="none"
      align="center"
      style={{ flexShrink: 1 }}
    >
      <Column align="center" justify="center" style={{ width: BURST_SIZE, height: BURST_SIZE }}>
        <Animation name="badge-burst" />
        <Appear effect="pop" delayMs={DURATION_MS.fast}>
          <BadgeImage badgeId={badgeId} size={BADGE_SIZE} />
        </Appear>
      </Column>
      <Text variant="caption" tone="textMuted">{t`New badge`}</Text>
      <Text variant="bodyStrong" align="center">
        {name}
      </Text>
    </Column>
  );
}
