import { useLingui } from '@lingui/react/macro';
import type { GroupMember } from '@money-quests/rules/groups';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { AvatarImage } from '@/features/avatar/avatar-image';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { getMemberHref } from '../routes';
import { PanelHeading } from './panel-heading';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

interface MemberListPanelProps<Member extends GroupMember> {
  icon: LucideIcon;
  title: string;
  emptyMessage: string;
  groupId: string;
  members: Member[];
  describeMember: (member: Member) => string;
}

export function MemberListPanel<Member extends GroupMember>({
  icon,
  title,
  emptyMessage,
  groupId,
  members,
  describeMember,
}: MemberListPanelProps<Member>): ReactNode {
  const { t } = useLingui();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageSize = Math.min(PAGE_SIZE, members.length - rowCount);
  return (
    <Panel style={{ flexGrow: 1, flexShrink: 1, flexBasis: 280 }}>
      <PanelHeading icon={icon} title={title}>
        {members.length > 0 && <Tag status="warning" label={String(members.length)} />}
      </PanelHeading>
      {members.length === 0 && (
        <Text variant="small" tone="textMuted">
          {emptyMessage}
        </Text>
      )}
      {members.slice(0, rowCount).map((member) => (
        <Touchable
          key={member.id}
          onPress={() => router.navigate(getMemberHref(groupId, member.id))}
        >
          <Row>
            <AvatarImage avatar={member.avatar} size={44} />
            <Column gap="none" fill>
              <Text variant="smallStrong">{member.nickname}</Text>
              <Text variant="small" tone="textMuted">
                {describeMember(member)}
              </Text>
            </Column>
          </Row>
        </Touchable>
      ))}
      {nextPageSize > 0 && (
        <Button
          variant="plain"
          label={t`Show ${nextPageSize} more`}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          style={{ marginTop: 'auto' }}
        />
      )}
    </Panel>
  );
}
