import { useLingui } from '@lingui/react/macro';
import { getItemAt } from '@money-quests/rules/collections';
import {
  getDamageCents,
  type Asset,
  type WeekReport,
} from '@money-quests/rules/games/storm-season';
import { formatDollars } from '@money-quests/rules/money';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { ENAMELS, PAINT, SPACING } from '@/ui/tokens';
import { AssetMarker } from './asset-marker';
import { Headland } from './headland';
import { getWeatherName } from './weather';
import { DRAW_DURATION_MS } from './weather-layers';

/** The headland under the weather that was drawn. */
export function ReportScene({ report }: { report: WeekReport }): ReactNode {
  const { t } = useLingui();
  const { weatherId } = getItemAt(report.scenarios, report.drawnIndex);

  function renderAsset(asset: Asset): ReactNode {
    const damageCents = getDamageCents(asset, weatherId);
    const isInsured = report.protection.insuredAssetIds.includes(asset.id);
    const markerProps = { asset, isInsured, tagDelayMs: DRAW_DURATION_MS };
    if (damageCents === 0) return <AssetMarker {...markerProps} />;
    const badge = isInsured
      ? { icon: Umbrella, text: formatDollars(damageCents), color: PAINT.mint }
      : { icon: Wrench, text: formatDollars(-damageCents), color: ENAMELS.red.tint };
    return (
      <AssetMarker {...markerProps} isHit detail={isInsured ? t`Covered` : t`Hit!`} badge={badge} />
    );
  }

  return (
    <Headland
      assets={report.assets}
      weatherId={weatherId}
      renderAsset={renderAsset}
      status={
        <Appear effect="pop" delayMs={DRAW_DURATION_MS} style={{ alignSelf: 'flex-start' }}>
          <Sign style={{ paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md }}>
            <Text variant="heading" headingLevel={2}>
              {getWeatherName(weatherId)}
            </Text>
          </Sign>
        </Appear>
      }
    />
  );
}
