import { WEATHER_ANIMATION_SEC, type WeatherId } from '@money-quests/rules/games/storm-season';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import { AnimatedView } from '@/ui/animated-view';
import { Illustration } from '@/ui/drawing/illustration';
import type { Drawing } from '@/ui/drawing/shapes';
import { useKeyframeStyle } from '@/ui/motion';
import { ENAMELS, PAINT } from '@/ui/tokens';
import {
  drawClouds,
  LIGHTNING,
  RAIN,
  SEA,
  SEA_VIEW_BOX,
  SKY_VIEW_BOX,
  SUN,
  TWISTER,
  WIND,
} from './headland-art';

/** The draw takes the first half of the weather animation and the weather's arrival the second. */
export const DRAW_DURATION_MS = (WEATHER_ANIMATION_SEC * 1000) / 2;
const ARRIVAL_TIMING = { delayMs: DRAW_DURATION_MS, durationMs: DRAW_DURATION_MS };

interface WeatherAppearance {
  skyColor: string;
  drawing: Drawing;
}

const FAIR_CLOUDS = drawClouds(PAINT.white);
const STORM_CLOUDS = drawClouds(PAINT.stone);
const APPEARANCES: Record<WeatherId, WeatherAppearance> = {
  sun: { skyColor: PAINT.sky, drawing: SUN },
  rain: { skyColor: PAINT.slate, drawing: [...STORM_CLOUDS, ...RAIN] },
  tide: { skyColor: ENAMELS.blue.base, drawing: STORM_CLOUDS },
  gale: { skyColor: ENAMELS.teal.base, drawing: [...STORM_CLOUDS, ...WIND] },
  flood: { skyColor: ENAMELS.slate.shade, drawing: [...LIGHTNING, ...STORM_CLOUDS, ...RAIN] },
  twister: { skyColor: ENAMELS.plum.shade, drawing: [...WIND, ...TWISTER] },
};

const FADE_KEYFRAMES: CSSAnimationKeyframes = { from: { opacity: 0 }, '40%': { opacity: 1 } };
const ARRIVAL_KEYFRAMES: CSSAnimationKeyframes = {
  from: { transform: [{ translateX: -160 }, { translateY: -20 }] },
};

function WeatherSky({ weatherId }: { weatherId: WeatherId }): ReactNode {
  const { skyColor, drawing } = APPEARANCES[weatherId];
  const fadeStyle = useKeyframeStyle(FADE_KEYFRAMES, ARRIVAL_TIMING);
  const arrivalStyle = useKeyframeStyle(ARRIVAL_KEYFRAMES, ARRIVAL_TIMING);
  return (
    <AnimatedView style={[styles.layer, { backgroundColor: skyColor }, fadeStyle]}>
      <AnimatedView style={[styles.layer, arrivalStyle]}>
        <Illustration
          drawing={drawing}
          viewBox={SKY_VIEW_BOX}
          preserveAspectRatio="xMidYMin slice"
          style={styles.layer}
        />
      </AnimatedView>
    </AnimatedView>
  );
}

interface WeatherProps {
  /** Null while the week is being planned. */
  weatherId: WeatherId | null;
}

export function Sky({ weatherId }: WeatherProps): ReactNode {
  return (
    <>
      <Illustration
        drawing={FAIR_CLOUDS}
        viewBox={SKY_VIEW_BOX}
        preserveAspectRatio="xMidYMin slice"
        style={styles.layer}
      />
      {weatherId && <WeatherSky weatherId={weatherId} />}
    </>
  );
}

const CALM_SEA_HEIGHT = 16;
const RAISED_SEA_HEIGHTS: Partial<Record<WeatherId, number>> = { tide: 74, flood: 100 };
const SWELL_KEYFRAMES: CSSAnimationKeyframes = { '50%': { transform: [{ translateX: 14 }] } };

export function Sea({ weatherId, scale }: WeatherProps & { scale: number }): ReactNode {
  const height = (RAISED_SEA_HEIGHTS[weatherId ?? 'sun'] ?? CALM_SEA_HEIGHT) * scale;
  const riseKeyframes = { from: { transform: [{ translateY: height - CALM_SEA_HEIGHT * scale }] } };
  const riseStyle = useKeyframeStyle(riseKeyframes, ARRIVAL_TIMING);
  const swellStyle = useKeyframeStyle(SWELL_KEYFRAMES, { durationMs: 3000, isLooping: true });
  return (
    <AnimatedView style={[styles.sea, { height }, riseStyle]}>
      <AnimatedView style={[styles.layer, swellStyle]}>
        <Illustration
          drawing={SEA}
          viewBox={SEA_VIEW_BOX}
          preserveAspectRatio="xMidYMin slice"
          style={styles.layer}
        />
      </AnimatedView>
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  sea: { position: 'absolute', left: -20, right: -20, bottom: 0, pointerEvents: 'none' },
});
