import type { EntryType } from '@money-quests/rules/budget';
import type { Quest } from '@money-quests/rules/content';
import type { Href } from 'expo-router';

export const BUDGET_HREF = '/budget';

/** Holds no budget content, because a browser sends the URL to the server on a reload. */
export type EntryRouteParams = { id?: string; type?: EntryType; goalId?: string };

export function getEntryHref(params: EntryRouteParams = {}): Href {
  return { pathname: '/budget/entry', params };
}

export function getGoalHref(params: { id?: string } = {}): Href {
  return { pathname: '/budget/goal', params };
}

export function getRealTaskHref(destination: Quest['realTask']['destination']): Href {
  switch (destination) {
    case 'budget':
      return BUDGET_HREF;
    case 'new-expense':
      return getEntryHref({ type: 'expense' });
    case 'new-income':
      return getEntryHref({ type: 'income' });
    case 'new-goal':
      return getGoalHref();
  }
}
