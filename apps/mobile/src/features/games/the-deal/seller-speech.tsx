import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import {
  isOfferOpen,
  type DealObservation,
  type Offer,
  type ResponseType,
} from '@money-quests/rules/games/the-deal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getCharacterName } from '@/features/cast/character-names';
import { FocusTarget } from '@/ui/focus-target';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { PAINT, SPACING } from '@/ui/tokens';
import { SHOP_ART } from './art/street';
import { SELLER_LINES } from './seller-lines';

function getResponseType({ lastResponse }: DealObservation, offer: Offer): ResponseType | null {
  if (!isOfferOpen(offer)) return 'closed';
  return lastResponse?.sellerId === offer.id ? lastResponse.type : null;
}

export function SellerSpeech({
  observation,
  offer,
}: {
  observation: DealObservation;
  offer: Offer;
}): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const { remainingTurnCount } = observation;
  const responseType = getResponseType(observation, offer);
  const lines = responseType && SELLER_LINES[offer.id][responseType];
  const text = lines ? t(getItemAt(lines, remainingTurnCount % lines.length)) : offer.pitch;
  const seller = getCharacterName(offer.id);
  const { tint, base } = SHOP_ART[offer.id].enamel;
  return (
    <FocusTarget focusKey={`${offer.id}-${remainingTurnCount}`}>
      <Panel style={[styles.bubble, { backgroundColor: tint, borderColor: base }]}>
        <Text variant={isWide ? 'body' : 'small'} color={PAINT.ink}>{t`${seller}: “${text}”`}</Text>
      </Panel>
    </FocusTarget>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minHeight: 48,
    justifyContent: 'center',
    paddingVertical: 2,
    paddingHorizontal: SPACING.sm,
  },
});
