import type { KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';

const MESSAGE_LIFETIME_MS = 5000;

// Screen readers ignore a live region that is inserted together with its content.
const liveRegion = document.createElement('div');
liveRegion.setAttribute('aria-live', 'polite');
liveRegion.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(liveRegion);

export function announceMessage(message: string): void {
  const paragraph = document.createElement('p');
  paragraph.textContent = message;
  liveRegion.append(paragraph);
  setTimeout(() => paragraph.remove(), MESSAGE_LIFETIME_MS);
}

export function moveFocus(element: HTMLElement): void {
  element.focus({ preventScroll: true });
}

export const FOCUS_TARGET_PROPS: ViewProps = { tabIndex: -1 };

/** react-native-web handles the space key only for the button role. */
export function getSpaceKeyProps(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
