import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { PAINT } from '@/ui/tokens';

/** In modules. The QR standard requires this margin. */
const QUIET_ZONE_SIZE = 4;

interface QrCodeProps {
  label: string;
  text: string;
  size: number;
}

function getModulesPath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

/** Dark on white in both themes, because some cameras cannot read an inverted code. */
export const QrCode = memo(function QrCode({ label, text, size }: QrCodeProps): ReactNode {
  const { data: modules, size: moduleCount } = encode(text, { ecc: 'M', border: QUIET_ZONE_SIZE });
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} rx={1} fill={PAINT.white} />
        <Path d={getModulesPath(modules)} fill={PAINT.ink} />
      </Svg>
    </View>
  );
});
