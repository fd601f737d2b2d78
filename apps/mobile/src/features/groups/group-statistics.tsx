import { useLingui } from '@lingui/react/macro';
import type { GroupOverview } from '@money-quests/api';
import type { ReactNode } from 'react';
import { Row } from '@/ui/layout';
import { PAINT } from '@/ui/tokens';
import { formatNumber, formatPercent } from './format';
import { Statistic } from './statistic';

/** Goes inside a Sign. */
export function GroupStatistics({
  joinCode,
  memberCount,
  averageCompletion,
}: Pick<GroupOverview, 'joinCode' | 'memberCount' | 'averageCompletion'>): ReactNode {
  const { t } = useLingui();
  return (
    <Row justify="space-between" wrap>
      <Statistic label={t`Join code`} value={joinCode} color={PAINT.gold} />
      <Statistic label={t`Members`} value={formatNumber(memberCount)} />
      <Statistic label={t`Average done`} value={formatPercent(averageCompletion)} />
    </Row>
  );
}
