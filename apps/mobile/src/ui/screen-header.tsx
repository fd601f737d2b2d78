import { useLingui } from '@lingui/react/macro';
import { router, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageHeadingRef } from '@/platform/page';
import { Awning } from './awning';
import { IconButton } from './button';
import { Row } from './layout';
import { EnamelForeground } from './sign';
import { Text } from './text';
import { useEnamel } from './theme';
import { SPACING } from './tokens';

const HEADER_HEIGHT = 48;

export interface ScreenHeaderProps {
  title: string;
  /** Shows a Back button. It leads here when the screen was opened by a link and has no history. */
  backHref?: Href;
  headerActions?: ReactNode;
}

export function goBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

export function ScreenHeader({
  title,
  backHref,
  headerActions,
  contentStyle,
}: ScreenHeaderProps & { contentStyle: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const enamel = useEnamel();
  const headingRef = usePageHeadingRef(title);
  return (
    <EnamelForeground>
      <View style={{ paddingTop: insets.top, backgroundColor: enamel.base }}>
        <Row gap="xs" style={[contentStyle, { minHeight: HEADER_HEIGHT }]}>
          {backHref && (
            <IconButton
              icon={ArrowLeft}
              label={t`Back`}
              onPress={() => goBack(backHref)}
              style={{ marginLeft: -SPACING.md }}
            />
          )}
          <Text
            ref={headingRef}
            variant="heading"
            headingLevel={1}
            style={{ flex: 1, paddingVertical: SPACING.xs }}
          >
            {title}
          </Text>
          {headerActions}
        </Row>
      </View>
      <Awning />
    </EnamelForeground>
  );
}
