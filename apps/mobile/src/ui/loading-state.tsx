import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from './theme';
import { SPACING } from './tokens';

export function LoadingState(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <ActivityIndicator
      accessible
      // On iOS and Android, ActivityIndicator ignores `aria-label`.
      accessibilityLabel={t`Loading`}
      size="large"
      color={colors.link}
      style={{ flexGrow: 1, padding: SPACING.xxl }}
    />
  );
}
