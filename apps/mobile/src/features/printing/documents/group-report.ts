import { t } from '@lingui/core/macro';
import type { GroupDashboard } from '@money-quests/api';
import { COURSE } from '@money-quests/course';
import {
  calculateGroupAverage,
  planNextMeeting,
  type CommonMisconception,
  type GroupMember,
} from '@money-quests/rules/groups';
import {
  formatLastActive,
  formatMemberCount,
  formatPercent,
  formatStuckActivity,
} from '@/features/groups/format';
import { getLocalDate } from '@/services';
import { formatDate } from '@/ui/format';
import { html, type Markup } from '../html';
import { createDocumentHtml } from './document';
import { renderCheckUp, renderHeatMap, renderMemberTable } from './group-report-tables';

const STYLES = html`<style>
  section {
    break-inside: avoid;
  }
  table {
    font-size: 8.5pt;
  }
  .members {
    columns: 2;
    padding: 0;
    list-style: none;
    font-size: 8.5pt;
  }
  .members li {
    margin-bottom: 1pt;
  }
  .check-up {
    width: 110mm;
    margin-bottom: 4pt;
  }
  .heat-map {
    table-layout: fixed;
    font-size: 7pt;
  }
  .heat-map th,
  .heat-map td {
    padding: 2pt 0;
  }
  .heat-map thead th {
    font-size: 6.5pt;
  }
  .heat-map thead th:first-child {
    width: 16%;
  }
  .heat-map tbody th {
    overflow-wrap: anywhere;
  }
  .low {
    background: var(--low);
    color: white;
  }
  .medium {
    background: var(--medium);
  }
  .high {
    background: var(--high);
  }
</style>`;

function renderMemberList<Member extends GroupMember>(
  members: Member[],
  describeMember: (member: Member) => string,
): Markup {
  if (members.length === 0) return html`<p>${t`Nobody.`}</p>`;
  const items = members.map(
    (member) => html`<li><strong>${member.nickname}:</strong> ${describeMember(member)}</li>`,
  );
  return html`<ul class="members">
    ${items}
  </ul>`;
}

function renderMisconceptions(misconceptions: CommonMisconception[]): Markup {
  if (misconceptions.length === 0) return html`<p>${t`None right now.`}</p>`;
  const items = misconceptions.map(
    ({ misconception: { belief, explanation, discussionQuestion }, memberCount }) =>
      html`<li>
        <div><strong>${t`“${belief}”`}</strong> (${formatMemberCount(memberCount)})</div>
        <div>${explanation}</div>
        <div>${t`Ask: ${discussionQuestion}`}</div>
      </li>`,
  );
  return html`<ol>
    ${items}
  </ol>`;
}

/** Omits the join code, because a report is passed on to people outside the group. */
export function createGroupReportHtml({ group, members }: GroupDashboard, now: Date): string {
  const meeting = planNextMeeting(COURSE, members, now);
  const date = formatDate(getLocalDate(now), 'full');
  const completion = formatPercent(
    calculateGroupAverage(members, (member) => member.coursePercent),
  );
  const body = html`
    <header class="sign">
      <strong>${t`Money Quests group report`}</strong>
      <h1>${group.name}</h1>
      ${date} · ${formatMemberCount(members.length)} · ${t`average completion ${completion}`}
    </header>
    <h2>${t`Next meeting`}</h2>
    <h3>${t`Money myths to talk about`}</h3>
    ${renderMisconceptions(meeting.commonMisconceptions)}
    <h3>${t`Stuck`}</h3>
    ${renderMemberList(meeting.stuckMembers, (member) => formatStuckActivity(member.stuckActivity))}
    <h3>${t`Not seen for a week`}</h3>
    ${renderMemberList(meeting.inactiveMembers, formatLastActive)}
    ${[renderCheckUp(members), renderMemberTable(members), renderHeatMap(members)]}
  `;
  return createDocumentHtml({ title: group.name, styles: STYLES, body });
}
