import type { Expression } from '@money-quests/rules/curriculum';
import {
  isOfferOpen,
  type ItemId,
  type Margin,
  type Offer,
} from '@money-quests/rules/games/the-deal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CharacterPortrait } from '@/features/cast/character-portrait';
import { AnimatedView } from '@/ui/animated-view';
import { Appear } from '@/ui/appear';
import { Illustration } from '@/ui/drawing/illustration';
import { getRectPath, repeatPath } from '@/ui/drawing/paths';
import { drawFill, drawLine, type Drawing } from '@/ui/drawing/shapes';
import { useTransitionStyle } from '@/ui/motion';
import { BORDER_WIDTH, PAINT } from '@/ui/tokens';
import { INTERIOR_VIEW_BOX, SHOP_ART } from './art/street';
import { ItemImage } from './item-image';

const MARGIN_EXPRESSIONS: Record<Margin, Expression> = {
  large: 'happy',
  small: 'thinking',
  none: 'worried',
};
/** Leaves the seller's face visible until the shop closes. */
const SHUTTER_RATIO_PER_REFUSAL = 0.38;

const SHUTTER_ART: Drawing = [
  drawFill(getRectPath(0, 0, 140, 80), PAINT.stone),
  drawLine(
    repeatPath(7, (index) => `M0 ${10 + index * 10}H140`),
    PAINT.slate,
    1.5,
  ),
  drawLine('M0 79H140M62 74H78', PAINT.ink, 3),
];

interface ShopWindowProps {
  offer: Offer;
  itemId: ItemId;
  height: number;
}

export function ShopWindow({ offer, itemId, height }: ShopWindowProps): ReactNode {
  const transitionStyle = useTransitionStyle('transform');
  const { enamel, interior } = SHOP_ART[offer.id];
  const shutterRatio = isOfferOpen(offer) ? offer.refusalCount * SHUTTER_RATIO_PER_REFUSAL : 1;
  return (
    <View style={[styles.frame, { height, backgroundColor: enamel.tint }]}>
      <Illustration
        drawing={interior}
        viewBox={INTERIOR_VIEW_BOX}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      />
      <Appear key={`${offer.margin}-${offer.refusalCount}`} effect="shake">
        <CharacterPortrait
          characterId={offer.id}
          expression={MARGIN_EXPRESSIONS[offer.margin]}
          size={height * 1.1}
        />
      </Appear>
      <View style={styles.item}>
        <ItemImage itemId={itemId} size={height * 0.4} />
      </View>
      <AnimatedView
        style={[
          StyleSheet.absoluteFill,
          { transform: [{ translateY: height * (shutterRatio - 1) }] },
          transitionStyle,
        ]}
      >
        <Illustration
          drawing={SHUTTER_ART}
          viewBox={INTERIOR_VIEW_BOX}
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        />
      </AnimatedView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    overflow: 'hidden',
    marginHorizontal: 2,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
  },
  item: { position: 'absolute', right: 0, bottom: -1 },
});
