import type { Avatar } from '@money-quests/rules/avatars';
import { ENAMELS, PAINT } from '@/ui/tokens';
import { HAIR_COLORS, type Hairstyle } from './hairstyle';
import { drawHeadwrap, drawHijab, drawTurban } from './head-coverings';
import {
  drawBob,
  drawBuzzCut,
  drawFringe,
  drawLongHair,
  drawMohawk,
  drawPonytail,
} from './straight-hair';
import {
  drawAfro,
  drawBoxBraids,
  drawCornrows,
  drawCurls,
  drawFade,
  drawLocs,
  drawPuffs,
} from './textured-hair';

export const HAIRSTYLE_ART: Record<Avatar['hair'], Hairstyle> = {
  afro: drawAfro(HAIR_COLORS.espresso),
  braids: drawBoxBraids(HAIR_COLORS.black),
  locs: drawLocs(HAIR_COLORS.espresso),
  cornrows: drawCornrows(HAIR_COLORS.black),
  puffs: drawPuffs(HAIR_COLORS.black),
  fade: drawFade(HAIR_COLORS.black),
  curls: drawCurls(HAIR_COLORS.ginger),
  buzz: drawBuzzCut(HAIR_COLORS.espresso),
  fringe: drawFringe(HAIR_COLORS.black),
  bob: drawBob(HAIR_COLORS.navy),
  long: drawLongHair(HAIR_COLORS.espresso),
  ponytail: drawPonytail(HAIR_COLORS.honey),
  mohawk: drawMohawk(HAIR_COLORS.pink),
  hijab: drawHijab({ base: '#B8456B', detail: '#E88CA8' }),
  turban: drawTurban({ base: ENAMELS.blue.base, detail: '#7FA9F2' }),
  headwrap: drawHeadwrap({ base: PAINT.orange, detail: PAINT.cream }),
};
