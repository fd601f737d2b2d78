import { useLingui } from '@lingui/react/macro';
import type { CommonMisconception } from '@money-quests/rules/groups';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { formatMemberCount } from '../format';

export function MisconceptionItem({
  misconception: { belief, explanation, discussionQuestion },
  memberCount,
}: CommonMisconception): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.item}>
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="bodyStrong">{t`“${belief}”`}</Text>
        <Tag label={formatMemberCount(memberCount)} />
      </Row>
      <Text variant="small">{explanation}</Text>
      <Row align="flex-start">
        <Icon icon={MessagesSquare} size={18} tone="link" />
        <Text variant="smallStrong" tone="link">{t`Ask: ${discussionQuestion}`}</Text>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: colors.divider },
}));
