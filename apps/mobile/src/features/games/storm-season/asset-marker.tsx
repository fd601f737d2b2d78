import type { Asset } from '@money-quests/rules/games/storm-season';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear } from '@/ui/appear';
import { Illustration } from '@/ui/drawing/illustration';
import { useIsLargeText } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { BORDER_WIDTH, PAINT, RADIUS } from '@/ui/tokens';
import { Touchable, type TouchableProps } from '@/ui/touchable';
import { useArtScale, useSceneTextVariant } from '../scene-scale';
import { ASSET_VIEW_BOX, drawAsset, SANDBAGS, UMBRELLA } from './asset-art';
import { useAssetTagHeight } from './headland';
import { DRAW_DURATION_MS } from './weather-layers';

const ART_SIZE = 62;
const IMPACT_DELAY_MS = 1.6 * DRAW_DURATION_MS;

interface AssetBadge {
  icon: LucideIcon;
  text: string;
  color: string;
}

interface AssetMarkerProps {
  asset: Asset;
  /** Without it the marker has no tag. */
  detail?: string;
  badge?: AssetBadge;
  isInsured?: boolean;
  isHit?: boolean;
  tagDelayMs?: number;
  /** Makes the marker pressable. */
  control?: Omit<TouchableProps, 'children'>;
}

export function AssetMarker({
  asset,
  detail,
  badge,
  isInsured = false,
  isHit = false,
  tagDelayMs,
  control,
}: AssetMarkerProps): ReactNode {
  const textVariant = useSceneTextVariant();
  const size = ART_SIZE * useArtScale();
  const tagHeight = useAssetTagHeight();
  const markerStyle = [styles.marker, useIsLargeText() && styles.stackedMarker];
  const content = (
    <>
      <Appear
        effect={isHit ? 'shake' : 'rise'}
        delayMs={isHit ? IMPACT_DELAY_MS : 0}
        style={{ width: size, height: size }}
      >
        <Illustration
          drawing={drawAsset(asset)}
          viewBox={ASSET_VIEW_BOX}
          style={StyleSheet.absoluteFill}
        />
        {asset.isReinforced && (
          <Appear style={StyleSheet.absoluteFill}>
            <Illustration
              drawing={SANDBAGS}
              viewBox={ASSET_VIEW_BOX}
              style={StyleSheet.absoluteFill}
            />
          </Appear>
        )}
        {isInsured && (
          <Appear effect="pop" style={StyleSheet.absoluteFill}>
            <Illustration
              drawing={UMBRELLA}
              viewBox={ASSET_VIEW_BOX}
              style={StyleSheet.absoluteFill}
            />
          </Appear>
        )}
      </Appear>
      <Appear delayMs={tagDelayMs} style={{ width: '100%', minHeight: tagHeight }}>
        {detail !== undefined && (
          <View style={[styles.tag, control && !control.disabled && styles.raisedTag]}>
            <Text variant={textVariant} color={PAINT.ink} align="center">
              {asset.title}
            </Text>
            <Text variant={textVariant} color={PAINT.ink} align="center">
              {detail}
            </Text>
            {badge && (
              <Row gap="xs" justify="center" style={{ backgroundColor: badge.color }}>
                <Icon icon={badge.icon} size={13} color={PAINT.ink} />
                <Text variant={textVariant} color={PAINT.ink}>
                  {badge.text}
                </Text>
              </Row>
            )}
          </View>
        )}
      </Appear>
    </>
  );
  if (!control)
    return (
      <View accessible={detail !== undefined} style={markerStyle}>
        {content}
      </View>
    );
  return (
    <Touchable {...control} style={markerStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: { width: '48%', alignItems: 'center' },
  stackedMarker: { width: '98%' },
  tag: {
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
    backgroundColor: PAINT.white,
  },
  raisedTag: { borderBottomWidth: 4 },
});
