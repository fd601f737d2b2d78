import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const WindowWidthContext = createContext(360);

export function WindowWidthProvider({ children }: PropsWithChildren): ReactNode {
  const { width } = useWindowDimensions();
  return <WindowWidthContext value={width}>{children}</WindowWidthContext>;
}

/** Unlike `useWindowDimensions`, it adds no listener and ignores changes of the height. */
export function useWindowWidth(): number {
  return use(WindowWidthContext);
}
