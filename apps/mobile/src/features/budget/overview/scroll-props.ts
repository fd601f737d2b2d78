import type { ScrollViewProps } from 'react-native';
import { getFocusInsetStyle, SCROLL_REGION_PROPS } from '@/platform/accessibility';
import { SCREEN_TOP_PADDING } from '@/ui/screen';
import { SPACING } from '@/ui/tokens';

export const ADD_BUTTON_SIZE = 56;
const BOTTOM_PADDING = ADD_BUTTON_SIZE + SPACING.xxl;

/** Lets content scroll under the awning and end clear of the ActionBar. */
export const SCROLL_PROPS = {
  ...SCROLL_REGION_PROPS,
  style: {
    flex: 1,
    marginTop: -SCREEN_TOP_PADDING,
    marginHorizontal: -SPACING.lg,
    ...getFocusInsetStyle({ bottom: BOTTOM_PADDING }),
  },
  contentContainerStyle: {
    paddingTop: SCREEN_TOP_PADDING,
    paddingHorizontal: SPACING.lg,
    paddingBottom: BOTTOM_PADDING,
  },
} satisfies ScrollViewProps;
