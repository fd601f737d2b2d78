import { useLingui } from '@lingui/react/macro';
import type { CommonMisconception } from '@money-quests/rules/groups';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { formatMemberCount } from '../format';
import { PanelHeading } from './panel-heading';

function MisconceptionItem({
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

export function MisconceptionPanel({ items }: { items: CommonMisconception[] }): ReactNode {
  const { t } = useLingui();
  return (
    <Panel style={{ flexGrow: 1 }}>
      <PanelHeading icon={Lightbulb} title={t`Money myths to talk about`} />
      {items.length === 0 && (
        <Text variant="small" tone="textMuted">
          {t`None right now. When answers reveal a wrong idea, it shows here with an explanation and a question to ask.`}
        </Text>
      )}
      {items.map((item) => (
        <MisconceptionItem key={item.misconception.id} {...item} />
      ))}
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: colors.divider },
}));
