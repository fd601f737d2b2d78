import type { AssetDefinition, AssetId, Offer, StormSeasonLevel, WeatherId } from './level.ts';

export interface Asset extends AssetDefinition {
  isReinforced: boolean;
  isBroken: boolean;
}

export interface Protection {
  /** In the order of the observation's `assets`. Insurance lasts one week. */
  insuredAssetIds: AssetId[];
  /** At most one asset is reinforced per week. Reinforcement is permanent. */
  reinforcedAssetId: AssetId | null;
}

export type RecoveryMove =
  | { type: 'rebuild'; assetId: AssetId }
  | { type: 'acceptOffer'; offerId: string }
  | { type: 'skipRecovery' };

export type StormSeasonMove =
  | RecoveryMove
  /** `shiftCounts` is in the order of the level's jobs. */
  | { type: 'work'; shiftCounts: number[] }
  | ({ type: 'protect' } & Protection);

/** The result of one week under one weather. */
export interface Scenario {
  weatherId: WeatherId;
  payCents: number;
  billsCents: number;
  /** Damage to uninsured assets. */
  repairCents: number;
  /** Damage to insured assets. */
  claimCents: number;
  /** The fund at the end of the week. A negative balance must be borrowed. */
  balanceCents: number;
}

export interface WeekReport {
  protection: Protection;
  protectionCents: number;
  /** The assets as the weather found them, with that week's reinforcement applied. */
  assets: Asset[];
  openingFundCents: number;
  scenarios: Scenario[];
  drawnIndex: number;
}

export interface StormSeasonObservation {
  level: StormSeasonLevel;
  phase: 'recovery' | 'work' | 'protect' | 'finished';
  weekIndex: number;
  /** True from the end of a week until the next move. */
  hasNewReport: boolean;
  fundCents: number;
  /** Loans with their fees. They fall due after the season. */
  debtCents: number;
  assets: Asset[];
  /** Offers still open, at their current amounts. */
  offers: Offer[];
  acceptedOffers: Offer[];
  shiftCounts: number[];
  /** The weather of each of this week's scenarios. */
  forecast: WeatherId[];
  reports: WeekReport[];
}

export interface DealtWeek {
  forecast: WeatherId[];
  drawnIndex: number;
}

export interface StormSeasonState extends StormSeasonObservation {
  dealtWeeks: DealtWeek[];
}
