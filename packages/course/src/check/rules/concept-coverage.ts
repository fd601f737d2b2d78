import { listActivities } from '@money-quests/rules/content';
import { CONCEPT_IDS } from '@money-quests/rules/curriculum';
import type { StepKind } from '@money-quests/rules/steps';
import type { CheckScope, Fault } from '../rule.ts';

const MIN_ACTIVITY_COUNT = 4;
const PLAYED_STEP_KINDS: StepKind[] = ['game', 'allocate', 'dialogue'];

export function checkConceptCoverage({ course }: CheckScope): Fault[] {
  return CONCEPT_IDS.flatMap((conceptId) => {
    const activities = listActivities(course).filter(({ concepts }) =>
      concepts.includes(conceptId),
    );
    const steps = activities.flatMap((activity) => activity.steps);
    const messages: string[] = [];
    if (activities.length < MIN_ACTIVITY_COUNT) {
      messages.push(
        `is in ${activities.length} activities; expected at least ${MIN_ACTIVITY_COUNT}`,
      );
    }
    if (!steps.some((step) => PLAYED_STEP_KINDS.includes(step.kind))) {
      messages.push(`is in no activity with a step of kind ${PLAYED_STEP_KINDS.join(' or ')}`);
    }
    return messages.map((message) => ({
      source: 'quests',
      message: `concept "${conceptId}" ${message}`,
    }));
  });
}
