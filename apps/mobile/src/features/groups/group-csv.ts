import { t } from '@lingui/core/macro';
import { formatCsv, type CsvRow } from '@money-quests/rules/csv';
import { summarizeCheckUps, type GroupMember } from '@money-quests/rules/groups';
import { getCheckUpNote, listCheckUpRows } from './check-up-text';
import { listConceptColumns, listProgressColumns } from './columns';
import { getActivityTitle, getLastActiveDate } from './format';

/** Letters and digits are the only characters that are safe in a file name on every platform. */
const UNSAFE_FILE_NAME_PATTERN = /[^\p{L}\p{M}\p{N}]+/gu;

function listMemberRows(members: readonly GroupMember[]): CsvRow[] {
  const progressColumns = listProgressColumns();
  const bestColumns = listConceptColumns('bestScore');
  const firstTryColumns = listConceptColumns('firstTryScore');
  const numberColumns = [...progressColumns, ...bestColumns, ...firstTryColumns];
  const headerRow = [
    t`Nickname`,
    ...progressColumns.map(({ label, questId }) =>
      questId === undefined ? label : `${label} (%)`,
    ),
    ...bestColumns.map(({ label }) => t`${label} (best)`),
    ...firstTryColumns.map(({ label }) => t`${label} (first try)`),
    t`Last active`,
    t`Stuck on`,
  ];
  const memberRows = members.map((member) => [
    member.nickname,
    ...numberColumns.map((column) => column.getValue(member)),
    { literal: getLastActiveDate(member) },
    member.stuckActivity && getActivityTitle(member.stuckActivity.activityId),
  ]);
  return [headerRow, ...memberRows];
}

function listCheckUpCsvRows(members: readonly GroupMember[]): CsvRow[] {
  const report = summarizeCheckUps(members);
  const rows = report ? listCheckUpRows(report) : [];
  return [
    [t`Members who took both check-ups`, report?.pairCount ?? 0],
    [t`Check-up`, t`Before (% right)`, t`After (% right)`],
    ...rows.map(({ label, before, after }) => [label, before, after]),
    [getCheckUpNote()],
  ];
}

/** An empty row ends the member table, so that a spreadsheet sorts it without the check-up rows. */
export function formatGroupCsv(members: readonly GroupMember[], locale: string): string {
  return formatCsv([...listMemberRows(members), [], ...listCheckUpCsvRows(members)], locale);
}

export function getCsvFileName(groupName: string, localDate: string): string {
  return `${`money-quests ${groupName} ${localDate}`.replace(UNSAFE_FILE_NAME_PATTERN, '-')}.csv`;
}
