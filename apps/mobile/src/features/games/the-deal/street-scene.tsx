import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { DealObservation, SellerId } from '@money-quests/rules/games/the-deal';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedView } from '@/ui/animated-view';
import { Illustration } from '@/ui/drawing/illustration';
import { useFontScale } from '@/ui/font-scale';
import { Row } from '@/ui/layout';
import { useTransitionStyle } from '@/ui/motion';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, DURATION_MS, PAINT, SCENE_FRAME_STYLE, SPACING } from '@/ui/tokens';
import { LearnerPortrait } from '../learner-portrait';
import { STREET_ART, STREET_VIEW_BOX } from './art/street';
import { ShopFront } from './shop-front';

/** Scales with the text size, so that shops wrap before their prices do. */
const MIN_SHOP_WIDTH = 88;

/** Indexed by the remaining turn count. */
const SUNSET_COLORS = [PAINT.coral, PAINT.orange, PAINT.pink];

interface StreetSceneProps {
  observation: DealObservation;
  selectedSellerId: SellerId | undefined;
  onSelect: (sellerId: SellerId) => void;
}

export function StreetScene({
  observation,
  selectedSellerId,
  onSelect,
}: StreetSceneProps): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const fontScale = useFontScale();
  const skyTransition = useTransitionStyle('backgroundColor');
  const learnerTransition = useTransitionStyle('left', DURATION_MS.medium);
  const { level, purchase, purchaseIndex, offers, remainingTurnCount } = observation;
  const { title } = purchase;
  const purchaseNumber = purchaseIndex + 1;
  const purchaseCount = level.purchases.length;
  const sunsetColor = SUNSET_COLORS[remainingTurnCount];
  const selectedIndex = offers.findIndex((offer) => offer.id === selectedSellerId);
  const learnerPercent = selectedIndex < 0 ? 6 : (100 * (selectedIndex + 0.5)) / offers.length;
  const learnerSize = isWide ? 48 : 28;

  return (
    <AnimatedView
      style={[styles.frame, { backgroundColor: sunsetColor ?? PAINT.sky }, skyTransition]}
    >
      <View>
        <Illustration
          drawing={STREET_ART}
          viewBox={STREET_VIEW_BOX}
          preserveAspectRatio="xMidYMax slice"
          style={StyleSheet.absoluteFill}
        />
        <Row
          justify="space-between"
          wrap
          gap="xs"
          style={isWide ? styles.wideHeader : styles.header}
        >
          <Text variant={isWide ? 'heading' : 'smallStrong'} headingLevel={2} color={PAINT.ink}>
            {t`${title} (${purchaseNumber} of ${purchaseCount})`}
          </Text>
          <Tag
            icon={sunsetColor ? Sunset : Sun}
            status="warning"
            label={t`${plural(remainingTurnCount, { one: '# turn', other: '# turns' })}`}
          />
        </Row>
        <Row
          role="radiogroup"
          aria-label={t`Shops`}
          gap="none"
          align="flex-end"
          wrap
          style={isWide && styles.wideInset}
        >
          {offers.map((offer) => (
            <View
              key={offer.id}
              style={[styles.shopSlot, { minWidth: MIN_SHOP_WIDTH * fontScale }]}
            >
              <ShopFront
                observation={observation}
                offer={offer}
                isSelected={offer.id === selectedSellerId}
                onPress={() => onSelect(offer.id)}
              />
            </View>
          ))}
        </Row>
      </View>
      <View style={styles.pavement}>
        <View style={isWide && styles.wideInset}>
          <AnimatedView
            style={[
              { left: `${learnerPercent}%`, width: learnerSize, marginLeft: -learnerSize / 2 },
              learnerTransition,
            ]}
          >
            <LearnerPortrait expression="thinking" size={learnerSize} />
          </AnimatedView>
        </View>
      </View>
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  frame: SCENE_FRAME_STYLE,
  header: { padding: SPACING.xs, paddingLeft: SPACING.sm },
  wideHeader: { padding: SPACING.md },
  wideInset: { marginHorizontal: 96 },
  shopSlot: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  pavement: {
    paddingBottom: 1,
    borderTopWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
    backgroundColor: PAINT.stone,
  },
});
