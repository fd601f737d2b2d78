import { clamp } from '@money-quests/rules/math';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { AnimatedView } from './animated-view';
import { useTransitionStyle } from './motion';
import { ForegroundContext } from './text';
import { createThemedStyles } from './theme';
import { BORDER_WIDTH, PAINT, RADIUS } from './tokens';

interface ProgressBarProps {
  label: string;
  value: number;
  maximum?: number;
  color?: string;
  height?: number;
}

export function ProgressBar({
  label,
  value,
  maximum = 100,
  color = PAINT.gold,
  height = 14,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle('width');
  const isOnEnamel = use(ForegroundContext) !== null;
  const percent = maximum > 0 ? clamp((100 * value) / maximum, 0, 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={value}
      style={[styles.track, { height }, isOnEnamel && styles.enamelTrack]}
    >
      <AnimatedView
        style={[
          { height: '100%', width: `${percent}%`, backgroundColor: color },
          percent > 0 && percent < 100 && styles.fillEdge,
          transitionStyle,
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  enamelTrack: { backgroundColor: PAINT.ink },
  // The fill colours have less than 3:1 contrast against the light track.
  fillEdge: { borderRightWidth: BORDER_WIDTH, borderColor: PAINT.ink },
}));
