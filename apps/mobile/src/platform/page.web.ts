import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type Ref } from 'react';
import { moveFocus } from './accessibility.web';

const APP_NAME = document.title;

/** For each screen, the element that gets focus back when the user returns to it. */
const lastFocusedElements = new WeakMap<Element, HTMLElement>();

document.addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLElement)) return;
  const screen = target.closest('main');
  if (screen) lastFocusedElements.set(screen, target);
});

function isFocusLost(): boolean {
  const element = document.activeElement;
  return !element?.checkVisibility() || element.matches('body, [inert] *');
}

function restoreFocus(heading: HTMLElement): void {
  const lastElement = lastFocusedElements.get(heading.closest('main') ?? heading);
  heading.tabIndex = -1;
  moveFocus(lastElement?.isConnected ? lastElement : heading);
}

/** When the calling screen is shown, sets the page title and moves focus into the screen. */
export function usePageHeadingRef(title: string): Ref<HTMLElement> {
  const headingRef = useRef<HTMLElement>(null);
  const isFocused = useIsFocused();
  useEffect(() => {
    const heading = headingRef.current;
    if (!isFocused || !heading?.closest('main')) return;
    document.title = title === APP_NAME ? APP_NAME : `${title} | ${APP_NAME}`;
    if (isFocusLost()) restoreFocus(heading);
  }, [title, isFocused]);
  return headingRef;
}
