import { useLingui } from '@lingui/react/macro';
import type { GroupOverview } from '@money-quests/api';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { GroupStatistics } from '../group-statistics';
import { getGroupHref } from '../routes';

export function GroupCard({ group }: { group: GroupOverview }): ReactNode {
  const { t } = useLingui();
  return (
    <Touchable
      accessibilityHint={t`Opens the dashboard`}
      onPress={() => router.navigate(getGroupHref(group.id))}
    >
      <Sign gap="sm">
        <Row justify="space-between">
          <Text variant="heading">{group.name}</Text>
          <Icon icon={ChevronRight} />
        </Row>
        <GroupStatistics {...group} />
      </Sign>
    </Touchable>
  );
}
