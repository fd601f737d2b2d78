import { useLingui } from '@lingui/react/macro';
import { isOfferOpen, type Offer } from '@money-quests/rules/games/the-deal';
import { formatDollars } from '@money-quests/rules/money';
import Footprints from 'lucide-react-native/icons/footprints';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SpeechPanel } from '@/features/player/speech-panel';
import { Button } from '@/ui/button';
import { FocusTarget } from '@/ui/focus-target';
import { Icon } from '@/ui/icon';
import { Column, Row, SplitLayout } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { CoachTip } from '../coach-tip';
import type { ControlsProps } from './controls-props';
import { getTip } from './deal-tips';
import { ItemImage } from './item-image';
import { Paper, PaperLine } from './paper';
import { RequestControls } from './request-controls';
import { SellerSpeech } from './seller-speech';
import { SmallPrint } from './small-print';

function PurchaseIntro({ observation }: Pick<ControlsProps, 'observation'>): ReactNode {
  const { t } = useLingui();
  const { speaker, text, itemId, fallback } = observation.purchase;
  return (
    <SplitLayout
      start={
        <FocusTarget>
          <SpeechPanel speaker={speaker} expression="happy" text={text} />
        </FocusTarget>
      }
      end={
        <>
          <Paper>
            <Row>
              <ItemImage itemId={itemId} size={44} />
              <Column gap="none" fill>
                <Text variant="smallStrong">{t`Plan B, if you walk away`}</Text>
                <PaperLine label={fallback.title} value={formatDollars(fallback.costCents)} />
              </Column>
            </Row>
          </Paper>
          <Text
            variant="bodyStrong"
            align="center"
          >{t`Can you beat it? Tap a shop to go in.`}</Text>
        </>
      }
    />
  );
}

function DeclineButton({ observation, onMove }: ControlsProps): ReactNode {
  const { t } = useLingui();
  const cost = formatDollars(observation.purchase.fallback.costCents);
  return (
    <OptionCard
      onPress={() => onMove({ type: 'declineAll' })}
      style={[styles.action, styles.decline]}
    >
      <Row justify="center">
        <Icon icon={Footprints} />
        <Column gap="none">
          <Text variant="smallStrong">{t`Walk away`}</Text>
          <Text variant="caption">{t`Plan B: ${cost}`}</Text>
        </Column>
      </Row>
    </OptionCard>
  );
}

/** `offer` is undefined until the player selects a shop. */
export function NegotiationControls({
  observation,
  offer,
  onMove,
}: ControlsProps & { offer: Offer | undefined }): ReactNode {
  const { t } = useLingui();
  if (!offer) return <PurchaseIntro observation={observation} />;
  const isOpen = isOfferOpen(offer);
  const tip = getTip(observation, offer);
  return (
    <SplitLayout
      start={
        <Column gap="xs">
          <SellerSpeech observation={observation} offer={offer} />
          {isOpen && <SmallPrint observation={observation} offer={offer} onMove={onMove} />}
        </Column>
      }
      end={
        <Column gap="sm">
          <RequestControls observation={observation} offer={offer} onMove={onMove} />
          <Row align="stretch" wrap>
            <DeclineButton observation={observation} onMove={onMove} />
            {isOpen && (
              <Button
                icon={Handshake}
                label={offer.wasCancelled ? t`Final deal` : t`Deal`}
                onPress={() => onMove({ type: 'accept', sellerId: offer.id })}
                style={styles.action}
              />
            )}
          </Row>
          {tip ? <CoachTip speaker="nana" text={tip} /> : null}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  decline: { paddingVertical: 2 },
});
