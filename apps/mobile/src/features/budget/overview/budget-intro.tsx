import { useLingui } from '@lingui/react/macro';
import { BUCKETS, TARGET_PERCENTS } from '@money-quests/rules/budget';
import type { CurrencyCode } from '@money-quests/rules/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { CONTENT_WIDTHS, SPACING } from '@/ui/tokens';
import { BUCKET_APPEARANCES } from '../bucket-appearances';
import { getEntryHref } from '../routes';
import { CurrencyLink, ImportLink } from '../settings/settings-links';
import { SCROLL_PROPS } from './scroll-props';

const SIGN_ROTATIONS = { need: '-3deg', want: '2deg', savings: '-2deg' };

export function BudgetIntro({ currency }: { currency: CurrencyCode }): ReactNode {
  const { t } = useLingui();
  return (
    <ScrollView {...SCROLL_PROPS}>
      <Column style={styles.content}>
        <Row justify="center" wrap>
          {BUCKETS.map((bucket) => {
            const { enamel, icon, pluralLabel } = BUCKET_APPEARANCES[bucket];
            const transform = [{ rotate: SIGN_ROTATIONS[bucket] }];
            return (
              <Sign
                key={bucket}
                enamel={enamel}
                gap="none"
                align="center"
                style={[styles.sign, { transform }]}
              >
                <Icon icon={icon} />
                <Text variant="title">{`${TARGET_PERCENTS[bucket]}%`}</Text>
                <Text variant="caption">{t(pluralLabel)}</Text>
              </Sign>
            );
          })}
        </Row>
        <Text variant="title" headingLevel={2} align="center">{t`See where it all goes`}</Text>
        <Text tone="textMuted" align="center">
          {t`Log your real money as it comes and goes, and get a plan for it. It stays on this device. Not even your Quest Leader can see it.`}
        </Text>
        <Button
          label={t`Add your first income`}
          onPress={() => router.navigate(getEntryHref({ type: 'income' }))}
        />
        <Button
          variant="secondary"
          label={t`Start with an expense`}
          onPress={() => router.navigate(getEntryHref())}
        />
        <Panel>
          <CurrencyLink currency={currency} />
          <ImportLink />
        </Panel>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: CONTENT_WIDTHS.narrow,
    alignSelf: 'center',
    paddingTop: SPACING.sm,
  },
  sign: { minWidth: 88, padding: SPACING.md },
});
