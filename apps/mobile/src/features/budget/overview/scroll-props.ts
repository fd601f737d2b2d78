import type { ScrollViewProps } from 'react-native';
import { SCREEN_TOP_PADDING } from '@/ui/screen';
import { SPACING } from '@/ui/tokens';

export const ADD_BUTTON_SIZE = 60;

/** Lets content scroll under the awning and end clear of the ActionBar. */
export const SCROLL_PROPS = {
  style: { flex: 1, marginTop: -SCREEN_TOP_PADDING, marginHorizontal: -SPACING.lg },
  contentContainerStyle: {
    paddingTop: SCREEN_TOP_PADDING,
    paddingHorizontal: SPACING.lg,
    paddingBottom: ADD_BUTTON_SIZE + SPACING.xxl,
  },
} satisfies ScrollViewProps;
