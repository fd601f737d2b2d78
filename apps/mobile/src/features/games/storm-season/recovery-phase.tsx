import { useLingui } from '@lingui/react/macro';
import type { CharacterId } from '@money-quests/rules/curriculum';
import type { Asset } from '@money-quests/rules/games/storm-season';
import { formatDollars } from '@money-quests/rules/money';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SpeakerTile } from '@/features/player/speech-panel';
import { Column, Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { PAINT, SPACING } from '@/ui/tokens';
import { CoachTip } from '../coach-tip';
import { SceneLayout } from '../scene-layout';
import { AssetMarker } from './asset-marker';
import { ForecastChart } from './forecast-chart';
import { Headland } from './headland';
import type { PhaseProps } from './phase-props';
import { SeasonStatus } from './season-status';
import { describeOfferTerms } from './storm-season-text';
import { getRecoveryTip } from './storm-season-tips';

interface ErrandCardProps {
  speaker: CharacterId;
  title: string;
  detail: string;
  onPress: () => void;
}

function ErrandCard({ speaker, title, detail, onPress }: ErrandCardProps): ReactNode {
  return (
    <OptionCard minWidth={120} onPress={onPress} style={styles.card}>
      <Row gap="xs">
        <SpeakerTile speaker={speaker} expression={speaker === 'vic' ? 'sly' : 'happy'} size={32} />
        <Column gap="none" fill>
          <Text variant="smallStrong">{title}</Text>
          <Text variant="caption" tone="textMuted">
            {detail}
          </Text>
        </Column>
      </Row>
    </OptionCard>
  );
}

export function RecoveryPhase({ observation, onMove }: PhaseProps): ReactNode {
  const { t } = useLingui();

  function renderAsset(asset: Asset): ReactNode {
    if (!asset.isBroken) return <AssetMarker asset={asset} detail={t`Working`} />;
    const { title } = asset;
    const price = formatDollars(asset.rebuildCents);
    const isAffordable = asset.rebuildCents <= observation.fundCents;
    return (
      <AssetMarker
        asset={asset}
        detail={t`Broken`}
        badge={{ icon: Wrench, text: price, color: isAffordable ? PAINT.gold : PAINT.stone }}
        control={{
          'aria-label': t`${title}, broken, ${price} to fix`,
          disabled: !isAffordable,
          onPress: () => onMove({ type: 'rebuild', assetId: asset.id }),
        }}
      />
    );
  }

  return (
    <SceneLayout
      scene={
        <Headland
          assets={observation.assets}
          status={<SeasonStatus observation={observation} />}
          renderAsset={renderAsset}
        />
      }
      controls={
        <>
          <CoachTip speaker="samira" text={getRecoveryTip(observation)} />
          <Row gap="xs" align="stretch" wrap>
            {observation.offers.map((offer) => (
              <ErrandCard
                key={offer.id}
                speaker={offer.speaker}
                title={offer.title}
                detail={describeOfferTerms(offer)}
                onPress={() => onMove({ type: 'acceptOffer', offerId: offer.id })}
              />
            ))}
            <ErrandCard
              speaker="nana"
              title={t`No errand`}
              detail={t`Stay in for tea`}
              onPress={() => onMove({ type: 'skipRecovery' })}
            />
          </Row>
          <ForecastChart title={t`This week's odds`} forecast={observation.forecast} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: SPACING.xs, paddingVertical: 2 },
});
