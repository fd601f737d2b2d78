import { MANGO } from '@/features/quests/art/market-landmarks';
import type { Drawing } from '@/ui/drawing/shapes';
import { ENAMELS } from '@/ui/tokens';
import { drawPlaque, drawRosette, drawShield } from './frames';
import * as games from './game-emblems';
import * as milestones from './milestone-emblems';
import * as quests from './quest-emblems';

const { red, green, plum, blue, teal } = ENAMELS;

/** Keyed by the badge ids of the course. */
export const BADGE_ART: Record<string, Drawing> = {
  'first-steps': drawRosette(teal, milestones.OPEN_SIGN),
  'quest-1': drawShield(red, quests.LOAF, 1),
  'quest-2': drawShield(green, MANGO, 2),
  'quest-3': drawShield(plum, quests.CONTRACT_WITH_GLASSES, 3),
  'quest-4': drawShield(blue, quests.LIGHTHOUSE_LANTERN, 4),
  'perfect-quiz': drawRosette(blue, milestones.TARGET),
  saver: drawRosette(green, milestones.SPROUTING_COINS),
  streak: drawRosette(plum, milestones.FLAME_WITH_FIVE),
  comeback: drawRosette(teal, milestones.REBOUND_ARROW),
  halfway: drawRosette(blue, milestones.MOUNTAIN_FLAG),
  'gold-leaf': drawRosette(green, milestones.GOLD_LEAF),
  'points-1000': drawRosette(red, milestones.THOUSAND_COIN),
  'points-5000': drawRosette(plum, milestones.MARQUEE_STAR),
  'balanced-month': drawPlaque(red, games.THREE_JARS),
  'case-closed': drawPlaque(red, games.MAGNIFIED_RECEIPT),
  'never-dry': drawPlaque(green, games.COIN_TAP),
  'right-on-time': drawPlaque(green, games.ALARM_CLOCK),
  'walk-away': drawPlaque(plum, games.SNEAKER),
  'fee-finder': drawPlaque(plum, games.CUT_PRICE_TAG),
  'hydra-slayer': drawPlaque(plum, games.HYDRA_AND_SWORD),
  'good-listener': drawPlaque(blue, games.SPEECH_BUBBLES),
  'storm-proof': drawPlaque(blue, games.UMBRELLA),
};
