import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { getSpaceKeyProps } from '@/platform/accessibility';
import { useHaptics } from './motion';
import { MIN_TARGET_SIZE } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: minimum size, pressed state, haptics and keyboard activation. */
export function Touchable({
  onPress,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactNode {
  const playHaptic = useHaptics();

  // A stable handler lets Pressable skip a render in which only `onPress` is new.
  const handlePress = useLatestCallback(() => {
    playHaptic('press');
    onPress();
  });

  return (
    <Pressable
      {...props}
      {...(role !== 'button' && !props.disabled && getSpaceKeyProps(handlePress))}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { transform: [{ translateY: 2 }, { scale: 0.985 }], opacity: 0.88 },
});
