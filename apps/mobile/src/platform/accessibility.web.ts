import type { KeyboardEvent } from 'react';
import type { Insets, ViewProps } from 'react-native';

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

export const HAS_LIVE_REGIONS = true;

export function moveFocus(element: HTMLElement): void {
  element.focus({ preventScroll: true });
}

export const FOCUS_TARGET_PROPS: ViewProps = { tabIndex: -1 };

/** The arrow keys scroll a view only while it or one of its children has focus. */
export const SCROLL_REGION_PROPS: Pick<ViewProps, 'tabIndex'> = { tabIndex: 0 };

/** Returns a ScrollView style that keeps a focused control clear of what covers its edges. */
export function getFocusInsetStyle({ top = 0, bottom = 0 }: Insets): object {
  return { scrollPaddingTop: top, scrollPaddingBottom: bottom };
}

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
