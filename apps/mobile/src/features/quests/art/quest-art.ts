import type { Drawing } from '@/ui/drawing/shapes';

export interface QuestArt {
  /** The id of the Quest. */
  id: number;
  /** The foreground of the banner, in SCENE_VIEW_BOX coordinates. */
  scene: Drawing;
  groundColors: { light: string; dark: string };
  /** A relative subpath that the map repeats as the texture of the ground. */
  groundMarkPath: string;
  /** One group of landmarks per street of the map. Each spans x -125 to 125 and at most 100 in height. */
  streets: Drawing[];
}
