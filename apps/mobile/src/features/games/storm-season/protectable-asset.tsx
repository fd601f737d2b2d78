import { useLingui } from '@lingui/react/macro';
import { getItemById } from '@money-quests/rules/collections';
import {
  getMaxDamageCents,
  getPremiumCents,
  toggleInsurance,
  type Asset,
  type Protection,
  type StormSeasonObservation,
} from '@money-quests/rules/games/storm-season';
import { formatDollars } from '@money-quests/rules/money';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { PAINT } from '@/ui/tokens';
import { AssetMarker } from './asset-marker';
import { TOOL_ICONS, type Tool } from './tool-picker';

interface ProtectableAssetProps {
  observation: StormSeasonObservation;
  /** With the reinforcement of `protection` applied. */
  asset: Asset;
  tool: Tool;
  protection: Protection;
  onChange: (protection: Protection) => void;
}

export function ProtectableAsset({
  observation,
  asset,
  tool,
  protection,
  onChange,
}: ProtectableAssetProps): ReactNode {
  const { t } = useLingui();
  if (asset.isBroken) return <AssetMarker asset={asset} detail={t`Broken`} />;

  const { id, title } = asset;
  const risk = formatDollars(getMaxDamageCents(asset));
  const isInsured = protection.insuredAssetIds.includes(id);
  const isInsuring = tool === 'insure';
  const isDisabled = !isInsuring && getItemById(observation.assets, id).isReinforced;
  const isChecked = isInsuring ? isInsured : asset.isReinforced;
  const price = formatDollars(
    isInsuring
      ? getPremiumCents(asset, observation.forecast)
      : observation.level.reinforcementCents,
  );

  const badgeText = isDisabled ? t`Paid` : price;

  function toggleProtection(): void {
    if (isInsuring) onChange(toggleInsurance(observation, protection, id));
    else onChange({ ...protection, reinforcedAssetId: isChecked ? null : id });
  }

  return (
    <AssetMarker
      asset={asset}
      isInsured={isInsured}
      detail={t`Risk ${risk}`}
      badge={{
        icon: isChecked ? Check : TOOL_ICONS[tool],
        text: badgeText,
        color: isChecked ? PAINT.mint : PAINT.gold,
      }}
      control={{
        role: 'checkbox',
        'aria-checked': isChecked,
        'aria-label': isInsuring
          ? t`${title}, risk ${risk}, ${price} for cover`
          : t`${title}, risk ${risk}, ${badgeText} for sandbags`,
        disabled: isDisabled,
        onPress: toggleProtection,
      }}
    />
  );
}
