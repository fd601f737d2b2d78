import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSessionState } from '@/session/use-session';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createThemedStyles, useIsWideLayout } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { WelcomeHero } from './welcome-hero';

function SignOutNotice(): ReactNode {
  const { t } = useLingui();
  const { signOutReason } = useSessionState();
  if (signOutReason === 'expired') {
    return (
      <Banner
        status="warning"
        title={t`Please sign in again`}
        message={t`Your work is safe on this device.`}
      />
    );
  }
  return signOutReason === 'deleted' && <Banner title={t`Your account has been deleted`} />;
}

export function WelcomeScreen(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const formName = useSessionState().signOutReason === 'expired' ? 'sign-in' : 'sign-up';
  return (
    <ScrollView role="main" contentContainerStyle={[styles.content, isWide && styles.wideContent]}>
      <WelcomeHero />
      <Column
        style={[
          styles.actions,
          isWide && [styles.wideActions, { marginRight: insets.right }],
          { paddingBottom: insets.bottom },
        ]}
      >
        <SignOutNotice />
        <Column gap="xs">
          <Text
            variant={isWide ? 'display' : 'heading'}
            headingLevel={2}
            align="center"
            style={isWide && styles.wideHeadline}
          >
            {t`Your money. Your moves.`}
          </Text>
          <Text tone="textMuted" align="center">
            {t`Earn it, save it and haggle for it in four Quests. Free, with no ads.`}
          </Text>
        </Column>
        <Column gap="sm">
          <Button
            label={t`I'm a learner`}
            onPress={() => router.navigate(`/learner-${formName}`)}
          />
          <Button
            variant="secondary"
            label={t`I'm a Quest Leader`}
            onPress={() => router.navigate(`/leader-${formName}`)}
          />
          <Button
            variant="plain"
            label={t`Your privacy`}
            onPress={() => router.navigate('/privacy')}
          />
        </Column>
      </Column>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, backgroundColor: colors.background },
  wideContent: { flexDirection: 'row' },
  actions: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  wideHeadline: { alignSelf: 'center', maxWidth: 280 },
  wideActions: { gap: SPACING.xl, paddingHorizontal: SPACING.xxl },
}));
