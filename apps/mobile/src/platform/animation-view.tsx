import LottieView from 'lottie-react-native';
import type { ReactNode } from 'react';
import badgeBurst from '../../assets/animations/badge-burst.json';
import resultFailed from '../../assets/animations/result-failed.json';
import resultPassed from '../../assets/animations/result-passed.json';
import resultPerfect from '../../assets/animations/result-perfect.json';

// Exported from here, so that the runtime and the view share one lazy chunk.
export { prepareAnimationRuntime } from './animation-runtime';

/** `npm run build:artwork` generates these files. */
const ANIMATION_SOURCES = {
  'badge-burst': badgeBurst,
  'result-perfect': resultPerfect,
  'result-passed': resultPassed,
  'result-failed': resultFailed,
};

const FULL_SIZE = { width: '100%', height: '100%' } as const;

export interface AnimationProps {
  name: keyof typeof ANIMATION_SOURCES;
}

export function AnimationView({ name }: AnimationProps): ReactNode {
  return (
    <LottieView
      source={ANIMATION_SOURCES[name]}
      autoPlay
      loop={false}
      style={FULL_SIZE}
      webStyle={FULL_SIZE}
    />
  );
}
