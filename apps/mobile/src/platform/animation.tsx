import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsMotionReduced } from '@/ui/motion';
import type { AnimationProps } from './animation-view';

type AnimationModule = { default: (props: AnimationProps) => ReactNode };

async function importAnimationView(): Promise<AnimationModule> {
  const { AnimationView, prepareAnimationRuntime } = await import('./animation-view');
  await prepareAnimationRuntime();
  return { default: AnimationView };
}

let modulePromise: Promise<AnimationModule> | undefined;

/** Resolves to an empty component if Lottie cannot be loaded, so that the screen still works. */
export function loadAnimation(): Promise<AnimationModule> {
  modulePromise ??= importAnimationView().catch(() => ({ default: () => null }));
  return modulePromise;
}

const LazyAnimationView = lazy(loadAnimation);

/** Plays a Lottie animation once. It is decorative, fills its parent and ignores touches. */
export function Animation(props: AnimationProps): ReactNode {
  if (useIsMotionReduced()) return null;
  return (
    <View aria-hidden testID={`lottie-${props.name}`} style={styles.overlay}>
      <Suspense>
        <LazyAnimationView {...props} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
