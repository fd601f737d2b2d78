import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import type { ReactNode } from 'react';
import { BadgeImage } from '@/features/badges/badge-image';
import { useFontScale } from '@/ui/font-scale';
import { Column, Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

const TILE_WIDTH = 92;

export function MemberBadges({ badgeIds }: { badgeIds: string[] }): ReactNode {
  const { t } = useLingui();
  const fontScale = useFontScale();
  const badges = COURSE.badges.filter((badge) => badgeIds.includes(badge.id));
  return (
    <Section title={t`Badges`}>
      {badges.length === 0 && <Text tone="textMuted">{t`No badges yet.`}</Text>}
      <Row align="flex-start" wrap>
        {badges.map(({ id, name }) => (
          <Column key={id} gap="xs" align="center" style={{ width: TILE_WIDTH * fontScale }}>
            <BadgeImage badgeId={id} size={56} />
            <Text variant="caption" align="center">
              {name}
            </Text>
          </Column>
        ))}
      </Row>
    </Section>
  );
}
