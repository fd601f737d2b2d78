import type { ComponentRef } from 'react';
import { AccessibilityInfo, type Insets, type View, type ViewProps } from 'react-native';

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** On iOS and Android, Text ignores `aria-live`, and the `alert` role announces nothing. */
export const HAS_LIVE_REGIONS: boolean = false;

export function moveFocus(view: ComponentRef<typeof View>): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Makes a view that is not a control a valid target for moveFocus. */
export const FOCUS_TARGET_PROPS: ViewProps = { accessible: true };

/** iOS and Android scroll a view from a keyboard without focusing it. */
export const SCROLL_REGION_PROPS: Pick<ViewProps, 'tabIndex'> = {};

/** iOS and Android choose for themselves where a focused control is scrolled to. */
export const getFocusInsetStyle: (insets: Insets) => object = () => ({});

/** iOS and Android activate every control with the space key themselves. */
export const getSpaceKeyProps: (onPress: () => void) => object = () => ({});
