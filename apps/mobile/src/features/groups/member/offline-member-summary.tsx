import type { ReactNode } from 'react';
import { OfflineBanner, type CachedQuery } from '@/sync';
import { SplitLayout } from '@/ui/layout';
import { useDashboardQuery } from '../queries';
import { QueryPlaceholder } from '../query-placeholder';
import { MasterySection } from './mastery-section';
import { MemberBadges } from './member-badges';
import { MemberSummary } from './member-summary';

interface OfflineMemberSummaryProps {
  groupId: string;
  memberId: string;
  memberQuery: CachedQuery<unknown>;
}

/** For a member without a cached copy. The dashboard's copy has everything but their activities. */
export function OfflineMemberSummary({
  groupId,
  memberId,
  memberQuery,
}: OfflineMemberSummaryProps): ReactNode {
  const member = useDashboardQuery(groupId).data?.members.find(({ id }) => id === memberId);
  if (!member) return <QueryPlaceholder query={memberQuery} />;
  return (
    <>
      <OfflineBanner />
      <SplitLayout
        start={
          <>
            <MemberSummary member={member} />
            <MemberBadges badgeIds={member.badgeIds} />
          </>
        }
        end={<MasterySection conceptMastery={member.conceptMastery} />}
      />
    </>
  );
}
