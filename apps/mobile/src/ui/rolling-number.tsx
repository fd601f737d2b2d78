import type { ReactNode } from 'react';
import { useAnimatedNumber } from './motion';
import { Text, type TextProps } from './text';

interface RollingNumberProps extends TextProps {
  value: number;
  initialValue?: number;
  /** Intermediate values are multiples of this, so that whole dollars never show cents. */
  increment?: number;
  format?: (value: number) => string;
}

export function RollingNumber({
  value,
  initialValue,
  increment = 1,
  format = String,
  ...props
}: RollingNumberProps): ReactNode {
  const animatedValue = useAnimatedNumber(value, initialValue);
  return (
    <Text {...props}>
      {format(value + Math.round((animatedValue - value) / increment) * increment)}
    </Text>
  );
}
