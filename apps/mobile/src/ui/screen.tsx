import type { ComponentRef, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCROLL_REGION_PROPS } from '@/platform/accessibility';
import { AWNING_HEIGHT } from './awning';
import { Column } from './layout';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { createThemedStyles } from './theme';
import { BORDER_WIDTH, CONTENT_WIDTHS, SPACING } from './tokens';

/** Keeps the content clear of the awning. */
export const SCREEN_TOP_PADDING = AWNING_HEIGHT + SPACING.sm;

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  width?: keyof typeof CONTENT_WIDTHS;
  /** Pass false when `children` holds its own virtualized list. */
  isScrollable?: boolean;
  /** A tab bar already covers the bottom safe area. */
  isTab?: boolean;
  /** The screen under the Modal remains the page's main landmark. */
  isModal?: boolean;
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

export function Screen({
  children,
  footer,
  width = 'narrow',
  isScrollable = true,
  isTab = false,
  isModal = false,
  refresh,
  scrollRef,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const columnStyle = [
    styles.column,
    {
      maxWidth: CONTENT_WIDTHS[width],
      paddingLeft: SPACING.lg + insets.left,
      paddingRight: SPACING.lg + insets.right,
    },
  ];
  const contentBottomInset = footer ? 0 : bottomInset;
  return (
    <KeyboardAvoidingView
      role={isModal ? undefined : 'main'}
      behavior="padding"
      style={styles.screen}
    >
      <ScreenHeader {...headerProps} contentStyle={columnStyle} />
      {isScrollable ? (
        <ScrollView
          {...SCROLL_REGION_PROPS}
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            columnStyle,
            styles.content,
            { paddingBottom: SPACING.lg + contentBottomInset },
          ]}
          refreshControl={
            refresh && (
              <RefreshControl refreshing={refresh.isRefreshing} onRefresh={refresh.onRefresh} />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[columnStyle, styles.content, { flex: 1, paddingBottom: contentBottomInset }]}>
          {children}
        </View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: SPACING.sm + bottomInset }]}>
          <Column gap="sm" style={[columnStyle, { maxWidth: CONTENT_WIDTHS.narrow }]}>
            {footer}
          </Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SCREEN_TOP_PADDING },
  footer: {
    paddingTop: SPACING.sm,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
