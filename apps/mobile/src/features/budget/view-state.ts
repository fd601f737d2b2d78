import type { BudgetEntry } from '@money-quests/rules/budget';
import type { CurrencyCode } from '@money-quests/rules/money';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { AccountSession } from '@/session/account-session';
import { useSession } from '@/session/use-session';

type BudgetTab = 'entries' | 'categories' | 'goals';

export interface Notice {
  message: string;
  /** The entry that Undo restores. */
  deletedEntry?: BudgetEntry;
}

/** What the Budget screen shows. The forms update it so that their change is in view. */
export interface ViewState {
  /** Null follows the current month. */
  month: string | null;
  /** Null follows the currency of new entries. */
  currency: CurrencyCode | null;
  tab: BudgetTab;
  notice: Notice | null;
  hasNewBadge: boolean;
}

const INITIAL_STATE: ViewState = {
  month: null,
  currency: null,
  tab: 'entries',
  notice: null,
  hasNewBadge: false,
};

// One store per session, so that the next learner on the device cannot see a notice or undo it.
const storesBySession = new WeakMap<AccountSession, StoreApi<ViewState>>();

function getStore(session: AccountSession): StoreApi<ViewState> {
  const store = storesBySession.get(session) ?? createStore(() => INITIAL_STATE);
  storesBySession.set(session, store);
  return store;
}

export function useViewState<Key extends keyof ViewState>(key: Key): ViewState[Key] {
  return useStore(getStore(useSession()), (state) => state[key]);
}

export function useUpdateViewState(): (changes: Partial<ViewState>) => void {
  return getStore(useSession()).setState;
}
