import { useLingui } from '@lingui/react/macro';
import { isOfferOpen, type DealObservation, type Offer } from '@money-quests/rules/games/the-deal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCharacterName } from '@/features/cast/character-names';
import { Illustration } from '@/ui/drawing/illustration';
import { useFontScale } from '@/ui/font-scale';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { BORDER_WIDTH, PAINT, RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { AWNING_VIEW_BOX, SHOP_ART } from './art/street';
import { getMarginLabel } from './deal-text';
import { getPriceTagContent, PriceTag } from './price-tag';
import { ShopWindow } from './shop-window';

const NARROW_SIZES = { maxWidth: 136, awningHeight: 14, windowHeight: 76 };
const WIDE_SIZES = { maxWidth: 244, awningHeight: 30, windowHeight: 184 };

interface ShopFrontProps {
  observation: DealObservation;
  offer: Offer;
  isSelected: boolean;
  onPress: () => void;
}

export function ShopFront({ observation, offer, isSelected, onPress }: ShopFrontProps): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const { maxWidth, awningHeight, windowHeight } = isWide ? WIDE_SIZES : NARROW_SIZES;
  const fontScale = useFontScale();
  const { enamel, awning } = SHOP_ART[offer.id];
  const name = getCharacterName(offer.id);
  const tag = getPriceTagContent(observation, offer.id);
  const status = isOfferOpen(offer) ? getMarginLabel(offer.margin) : t`Closed`;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={observation.phase !== 'negotiation'}
      onPress={onPress}
      style={{ width: '100%', maxWidth: maxWidth * fontScale }}
    >
      <View style={[styles.sign, { backgroundColor: enamel.base }]}>
        <Text variant={isWide ? 'heading' : 'caption'} color={PAINT.cream} align="center">
          {name}
        </Text>
      </View>
      <Illustration
        drawing={awning}
        viewBox={AWNING_VIEW_BOX}
        preserveAspectRatio="none"
        style={{ height: awningHeight, marginBottom: -awningHeight / 2, zIndex: 1 }}
      />
      <ShopWindow offer={offer} itemId={observation.purchase.itemId} height={windowHeight} />
      <View style={styles.counterTop}>
        <Text variant={isWide ? 'smallStrong' : 'caption'} color={PAINT.cream} align="center">
          {status}
        </Text>
      </View>
      <View style={styles.counterFront}>
        <PriceTag key={observation.purchaseIndex} {...tag} isHighlighted={isSelected} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sign: {
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
    borderTopLeftRadius: RADIUS.small,
    borderTopRightRadius: RADIUS.small,
  },
  counterTop: {
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
    borderRadius: 3,
    backgroundColor: PAINT.woodShade,
  },
  counterFront: {
    marginHorizontal: 2,
    paddingBottom: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderTopWidth: 0,
    borderBottomWidth: 0,
    borderColor: PAINT.ink,
    backgroundColor: PAINT.wood,
  },
});
