import { getItemById } from '@money-quests/rules/collections';
import { BAKERY_LANE } from './bakery-lane';
import { LENDERS_ROW } from './lenders-row';
import { LIGHTHOUSE_POINT } from './lighthouse-point';
import { MANGO_MARKET } from './mango-market';
import type { QuestArt } from './quest-art';

const QUEST_ART = [BAKERY_LANE, MANGO_MARKET, LENDERS_ROW, LIGHTHOUSE_POINT];

export function getQuestArt(questId: number): QuestArt {
  return getItemById(QUEST_ART, questId);
}
