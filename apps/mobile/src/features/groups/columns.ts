import { t } from '@lingui/core/macro';
import { COURSE } from '@money-quests/course';
import { CONCEPT_IDS } from '@money-quests/rules/curriculum';
import type { GroupMember, ScoreAverages, SortValue } from '@money-quests/rules/groups';
import { CONCEPT_NAMES } from '@/features/quests/concept-names';
import { formatNumber, formatPercent } from './format';

export type ScoreKind = keyof ScoreAverages;

/** A sortable column of the member table. */
export interface MemberColumn {
  id: string;
  label: string;
  getValue: (member: GroupMember) => SortValue;
}

/** The dashboard, the printed report and the CSV file share these columns. */
export interface NumberColumn extends MemberColumn {
  getValue: (member: GroupMember) => number | null;
  /** Replaces `label` in a narrow table. */
  shortLabel?: string;
  /** Set when the value is the percent complete of this Quest. */
  questId?: number;
  /** The relative width in a narrow table. Defaults to 1. */
  flex?: number;
}

export const NICKNAME_COLUMN_ID = 'nickname';

export function getNicknameColumn(): MemberColumn {
  return {
    id: NICKNAME_COLUMN_ID,
    label: t`Nickname`,
    getValue: (member) => member.nickname.toLowerCase(),
  };
}

export function getLastActiveColumn(): MemberColumn {
  return { id: 'last-active', label: t`Last active`, getValue: (member) => member.lastActiveAt };
}

export function listProgressColumns(): NumberColumn[] {
  const questColumns = COURSE.quests.map(({ id: questId }, index): NumberColumn => ({
    id: `quest-${questId}`,
    label: t`Quest ${questId}`,
    shortLabel: t`Q${questId}`,
    questId,
    getValue: (member) => member.questPercents[index] ?? null,
  }));
  return [
    ...questColumns,
    { id: 'points', label: t`Points`, flex: 1.2, getValue: (member) => member.totalPoints },
    {
      id: 'quiz-best',
      label: t`Quiz best`,
      flex: 0.9,
      getValue: (member) => member.quizAverages?.bestScore ?? null,
    },
    {
      id: 'quiz-first-try',
      label: t`Quiz first try`,
      shortLabel: t`Quiz first`,
      flex: 0.9,
      getValue: (member) => member.quizAverages?.firstTryScore ?? null,
    },
    { id: 'badges', label: t`Badges`, flex: 1.35, getValue: (member) => member.badgeIds.length },
  ];
}

export function listConceptColumns(scoreKind: ScoreKind): NumberColumn[] {
  return CONCEPT_IDS.map((conceptId) => ({
    id: conceptId,
    label: t(CONCEPT_NAMES[conceptId]),
    getValue: (member) => member.conceptMastery[conceptId]?.[scoreKind] ?? null,
  }));
}

export function formatColumnValue(column: NumberColumn, value: number | null): string {
  return column.questId === undefined ? formatNumber(value) : formatPercent(value);
}
