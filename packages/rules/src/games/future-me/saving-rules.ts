import type { FutureMeLevel } from './level.ts';
import type { SavingRule } from './state.ts';

export const RULE_INCREMENT_PERCENT = 10;
export const MAX_SAVING_PERCENT = 80;
export const EMPTY_RULE: SavingRule = { easyPercent: 0, lockedPercent: 0 };

/** In ascending order of the total share, then in descending order of `lockedPercent`. */
export function listSavingRules(level: FutureMeLevel): SavingRule[] {
  const rules: SavingRule[] = [];
  for (let total = 0; total <= MAX_SAVING_PERCENT; total += RULE_INCREMENT_PERCENT) {
    for (let easyPercent = 0; easyPercent <= total; easyPercent += RULE_INCREMENT_PERCENT) {
      rules.push({ easyPercent, lockedPercent: total - easyPercent });
    }
  }
  return rules.filter((rule) => rule.lockedPercent === 0 || level.lockedAprBasisPoints !== null);
}
