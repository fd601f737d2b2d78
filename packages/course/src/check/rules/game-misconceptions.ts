import { createLevelRule } from '../rule.ts';
import { describeUnknownMisconceptions } from './references.ts';

/** A game names its misconceptions in code, so only its simulated runs reveal them. */
export const checkGameMisconceptions = createLevelRule(({ misconceptionIds }, course) =>
  describeUnknownMisconceptions(misconceptionIds, course),
);
