import { createContext, use } from 'react';

/**
 * Provided by UiRoot. `useWindowDimensions` would add a listener for each caller, and would render
 * each of them again when only the height changes.
 */
export const WindowWidthContext = createContext(360);

export function useWindowWidth(): number {
  return use(WindowWidthContext);
}
