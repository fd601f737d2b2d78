import type { Asset, WeatherId, Zone } from '@money-quests/rules/games/storm-season';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '@/ui/drawing/illustration';
import { useIsLargeText } from '@/ui/font-scale';
import { useIsWideLayout } from '@/ui/theme';
import { PAINT, SCENE_FRAME_STYLE, SPACING } from '@/ui/tokens';
import { useArtScale } from '../scene-scale';
import { CLIFF, GROUND_VIEW_BOX, LIGHTHOUSE, LIGHTHOUSE_VIEW_BOX, QUAY } from './headland-art';
import { Sea, Sky } from './weather-layers';

const GROUND_HEIGHTS: Record<Zone, number> = { quay: 66, cliff: 112 };

/** Each asset stands on the ground, and its tag hangs this far below the ground line. */
export function useAssetTagHeight(): number {
  return useIsWideLayout() ? 72 : 54;
}

interface HeadlandProps {
  assets: readonly Asset[];
  weatherId?: WeatherId | null;
  /** Shown in the sky above the quay. */
  status?: ReactNode;
  renderAsset: (asset: Asset) => ReactNode;
}

export function Headland({
  assets,
  weatherId = null,
  status,
  renderAsset,
}: HeadlandProps): ReactNode {
  const isWide = useIsWideLayout();
  const isLargeText = useIsLargeText();
  const scale = useArtScale();
  const tagHeight = useAssetTagHeight();
  const cliffHeight = GROUND_HEIGHTS.cliff * scale;

  function renderZone(zone: Zone): ReactNode {
    return (
      <View style={[styles.assets, { paddingBottom: GROUND_HEIGHTS[zone] * scale - tagHeight }]}>
        {assets
          .filter((asset) => asset.zone === zone)
          .map((asset) => (
            <Fragment key={asset.id}>{renderAsset(asset)}</Fragment>
          ))}
      </View>
    );
  }

  return (
    <>
      {isLargeText && status}
      <View style={[styles.scene, { minHeight: isWide ? 440 : 198 }]}>
        <Sky weatherId={weatherId} />
        <Illustration
          drawing={QUAY}
          viewBox={GROUND_VIEW_BOX}
          preserveAspectRatio="xMinYMin slice"
          style={[styles.quay, { height: GROUND_HEIGHTS.quay * scale }]}
        />
        <Illustration
          drawing={LIGHTHOUSE}
          viewBox={LIGHTHOUSE_VIEW_BOX}
          style={[styles.lighthouse, { bottom: cliffHeight - 2, width: isWide ? 68 : 35 }]}
        />
        <Illustration
          drawing={CLIFF}
          viewBox={GROUND_VIEW_BOX}
          preserveAspectRatio="none"
          style={[styles.cliff, { height: cliffHeight }]}
        />
        <Sea weatherId={weatherId} scale={scale} />
        <View style={styles.quayColumn}>
          <View style={styles.status}>{!isLargeText && status}</View>
          {renderZone('quay')}
        </View>
        <View style={styles.cliffColumn}>{renderZone('cliff')}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexDirection: 'row',
    ...SCENE_FRAME_STYLE,
    backgroundColor: PAINT.sky,
  },
  quay: { position: 'absolute', left: 0, bottom: 0, width: '48%' },
  cliff: { position: 'absolute', right: 0, bottom: 0, width: '55%' },
  lighthouse: { position: 'absolute', right: 0, aspectRatio: 36 / 84 },
  quayColumn: { width: '45%', justifyContent: 'space-between' },
  cliffColumn: { width: '45%', justifyContent: 'flex-end' },
  status: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  assets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
  },
});
