import { plural, t } from '@lingui/core/macro';
import type { CheckUpPercents, CheckUpReport } from '@money-quests/rules/groups';
import { CONCEPT_NAMES } from '@/features/quests/concept-names';

export interface CheckUpRow extends CheckUpPercents {
  label: string;
}

/** Returns the overall row, then one row per concept. */
export function listCheckUpRows({ overall, concepts }: CheckUpReport): CheckUpRow[] {
  return [
    { label: t`All concepts`, ...overall },
    ...concepts.map(({ conceptId, ...percents }) => ({
      label: t(CONCEPT_NAMES[conceptId]),
      ...percents,
    })),
  ];
}

export function formatCheckUpCount(report: CheckUpReport | null, memberCount: number): string {
  const pairCount = report?.pairCount ?? 0;
  return t`${pairCount} of ${plural(memberCount, { one: '# member', other: '# members' })} took both check-ups.`;
}

export function getCheckUpNote(): string {
  return t`Learners are offered a check-up after their first game and again after Quest 4. Only those who took both are counted. It is not a validated test, and it cannot show what caused a change.`;
}
