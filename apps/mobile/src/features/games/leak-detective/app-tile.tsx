import type { Expression } from '@money-quests/rules/curriculum';
import type { AppIcon, Suspect } from '@money-quests/rules/games/leak-detective';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bus from 'lucide-react-native/icons/bus';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Cloud from 'lucide-react-native/icons/cloud';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Landmark from 'lucide-react-native/icons/landmark';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Music from 'lucide-react-native/icons/music';
import Package from 'lucide-react-native/icons/package';
import Play from 'lucide-react-native/icons/play';
import Ship from 'lucide-react-native/icons/ship';
import Signal from 'lucide-react-native/icons/signal';
import Utensils from 'lucide-react-native/icons/utensils';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CharacterPortrait } from '@/features/cast/character-portrait';
import { Icon } from '@/ui/icon';
import { BORDER_WIDTH, ENAMELS, PAINT } from '@/ui/tokens';

type BuiltInIcon = 'bank' | 'video';
export type AppPicture = Suspect['picture'] | { icon: BuiltInIcon };

const TILES: Record<AppIcon | BuiltInIcon, { icon: LucideIcon; color: string }> = {
  bank: { icon: Landmark, color: PAINT.mint },
  book: { icon: BookOpen, color: PAINT.mint },
  bus: { icon: Bus, color: PAINT.orange },
  camera: { icon: Camera, color: PAINT.pink },
  cloud: { icon: Cloud, color: PAINT.sky },
  film: { icon: Clapperboard, color: PAINT.lilac },
  fitness: { icon: Dumbbell, color: PAINT.coral },
  food: { icon: Utensils, color: PAINT.gold },
  game: { icon: Gamepad2, color: PAINT.coral },
  music: { icon: Music, color: PAINT.leaf },
  parcel: { icon: Package, color: PAINT.orange },
  signal: { icon: Signal, color: PAINT.sky },
  star: { icon: MoonStar, color: PAINT.lilac },
  ticket: { icon: Ship, color: PAINT.sea },
  video: { icon: Play, color: PAINT.stone },
  water: { icon: WavesLadder, color: PAINT.sky },
};

interface AppTileProps {
  picture: AppPicture;
  size: number;
  expression?: Expression;
}

export const AppTile = memo(function AppTile({
  picture,
  size,
  expression,
}: AppTileProps): ReactNode {
  const backgroundColor = 'icon' in picture ? TILES[picture.icon].color : ENAMELS.red.tint;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      {'icon' in picture ? (
        <Icon icon={TILES[picture.icon].icon} size={size * 0.56} color={PAINT.ink} />
      ) : (
        <CharacterPortrait characterId={picture.characterId} expression={expression} size={size} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
  },
});
