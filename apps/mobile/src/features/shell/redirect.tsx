import { router, useIsFocused, type Href } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

/** expo-router's Redirect misses the focus event of a screen that a guard mounts as its fallback. */
export function Redirect({ href }: { href: Href }): ReactNode {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) router.replace(href);
  }, [isFocused, href]);
  return null;
}
