import type { ScrollViewProps } from 'react-native';
import { AWNING_HEIGHT } from '@/ui/awning';
import { SPACING } from '@/ui/tokens';

export const ADD_BUTTON_SIZE = 60;
const TOP_PADDING = AWNING_HEIGHT + SPACING.sm;

/** Lets content scroll under the awning and end clear of the ActionBar. */
export const SCROLL_PROPS = {
  style: { flex: 1, marginTop: -TOP_PADDING, marginHorizontal: -SPACING.lg },
  contentContainerStyle: {
    paddingTop: TOP_PADDING,
    paddingHorizontal: SPACING.lg,
    paddingBottom: ADD_BUTTON_SIZE + SPACING.xxl,
  },
} satisfies ScrollViewProps;
