import { getItemById } from '@money-quests/rules/collections';
import type { Course } from '@money-quests/rules/content';
import { measureActivity } from './metrics.ts';
import type { Fault, MeasuredScope, Rule } from './rule.ts';
import { checkActivityOrder } from './rules/activity-order.ts';
import { checkAllocations } from './rules/allocations.ts';
import { checkBadgeAchievements } from './rules/badge-achievements.ts';
import { checkBadgeQuests } from './rules/badge-quests.ts';
import { checkConceptCoverage } from './rules/concept-coverage.ts';
import { checkCueBalance } from './rules/cue-balance.ts';
import { checkCueGuessing } from './rules/cue-guessing.ts';
import { checkDialogueCycles } from './rules/dialogue-cycles.ts';
import { checkDialogueReachability } from './rules/dialogue-reachability.ts';
import { checkEstimatedMinutes } from './rules/estimated-minutes.ts';
import { checkFullScore } from './rules/full-score.ts';
import { checkGameBalance } from './rules/game-balance.ts';
import { checkGameMisconceptions } from './rules/game-misconceptions.ts';
import { checkGameShare } from './rules/game-share.ts';
import { checkGuessing } from './rules/guessing.ts';
import { checkGuidePlan } from './rules/guide-plan.ts';
import { checkIndicatorCoverage } from './rules/indicator-coverage.ts';
import { checkQuestUnlocking } from './rules/quest-unlocking.ts';
import { checkReadability } from './rules/readability.ts';
import { checkReferences } from './rules/references.ts';
import { checkReservedIds } from './rules/reserved-ids.ts';
import { checkIntroWordCount, checkStepWordCount } from './rules/screen-word-count.ts';
import { checkSpeakerBalance } from './rules/speaker-balance.ts';
import { checkTimeLimits } from './rules/time-limits.ts';
import { checkCourseMinutes, checkQuestMinutes } from './rules/total-minutes.ts';
import { checkUniqueExplanations } from './rules/unique-explanations.ts';
import { checkUniqueIds } from './rules/unique-ids.ts';
import { checkWrongOptions } from './rules/wrong-options.ts';

/** A course that breaks one of these cannot be simulated. */
const STRUCTURE_RULES: Rule[] = [
  checkUniqueIds,
  checkReferences,
  checkDialogueCycles,
  checkAllocations,
];

const QUEST_RULES: Rule<MeasuredScope>[] = [
  checkReservedIds,
  checkDialogueReachability,
  checkFullScore,
  checkActivityOrder,
  checkQuestUnlocking,
  checkTimeLimits,
  checkGuidePlan,
  checkEstimatedMinutes,
  checkQuestMinutes,
  checkGameShare,
  checkGameBalance,
  checkGameMisconceptions,
  checkBadgeAchievements,
  checkGuessing,
  checkCueGuessing,
  checkWrongOptions,
  checkUniqueExplanations,
  checkReadability,
  checkIntroWordCount,
  checkStepWordCount,
];

const WHOLE_COURSE_RULES: Rule<MeasuredScope>[] = [
  checkCourseMinutes,
  checkConceptCoverage,
  checkIndicatorCoverage,
  checkBadgeQuests,
  checkCueBalance,
  checkSpeakerBalance,
];

export interface CheckReport extends MeasuredScope {
  faults: Fault[];
}

/** With `questId`, checks that Quest only. After a structural fault, `metrics` is empty. */
export function checkCourse(course: Course, questId?: number): CheckReport {
  const isWholeCourse = questId === undefined;
  const quests = isWholeCourse ? course.quests : [getItemById(course.quests, questId)];
  const scope = { course, quests, isWholeCourse };
  const structureFaults = STRUCTURE_RULES.flatMap((checkRule) => checkRule(scope));
  if (structureFaults.length > 0) return { ...scope, metrics: [], faults: structureFaults };

  const metrics = quests.flatMap((quest) => quest.activities).map(measureActivity);
  const measuredScope = { ...scope, metrics };
  const rules = isWholeCourse ? [...QUEST_RULES, ...WHOLE_COURSE_RULES] : QUEST_RULES;
  return { ...measuredScope, faults: rules.flatMap((checkRule) => checkRule(measuredScope)) };
}
