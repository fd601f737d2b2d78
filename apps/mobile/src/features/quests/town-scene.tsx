import { memo, type ReactNode } from 'react';
import { TOWN_DRAWING } from './art/town-drawing';
import { Scene } from './scene';

/** Tamarind Bay. It fills its parent absolutely and crops its sides to fit. */
export const TownScene = memo(function TownScene(): ReactNode {
  return <Scene foreground={TOWN_DRAWING} skyEnamel="teal" />;
});
