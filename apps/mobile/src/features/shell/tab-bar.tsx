import { useLingui } from '@lingui/react/macro';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, CONTENT_WIDTHS, ENAMELS, PAINT, RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const ICON_SIZE = 22;
/** Four labels share one row, so they scale less than other text, as in the system tab bars. */
const MAX_LABEL_SCALE = 1.2;

/** The selected tab is a small pinstriped sign on a dark fascia. */
export function TabBar({
  state,
  descriptors,
  navigateToTab,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  return (
    <View
      role="navigation"
      aria-label={t`Main`}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabList}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigateToTab(route.key)}
              style={[styles.tab, isWide && styles.wideTab, isSelected && styles.selectedTab]}
            >
              {options?.tabBarIcon?.({
                focused: isSelected,
                color: isSelected ? PAINT.gold : ENAMELS.teal.tint,
                size: ICON_SIZE,
              })}
              <Text
                variant="caption"
                color={isSelected ? PAINT.cream : ENAMELS.teal.tint}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {options?.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: ENAMELS.teal.shade,
    borderTopWidth: BORDER_WIDTH,
    borderColor: ENAMELS.teal.base,
  },
  tabList: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTHS.narrow,
    padding: SPACING.xs,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 68,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 3,
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  wideTab: { flexDirection: 'row', gap: SPACING.sm },
  selectedTab: { backgroundColor: ENAMELS.teal.base, borderColor: PAINT.gold },
});
