import type { EventIcon } from '@money-quests/rules/games/payday';
import type { LucideIcon } from 'lucide-react-native';
import Bus from 'lucide-react-native/icons/bus';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Footprints from 'lucide-react-native/icons/footprints';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import Music from 'lucide-react-native/icons/music';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Wrench from 'lucide-react-native/icons/wrench';

export const EVENT_ICONS: Record<EventIcon, LucideIcon> = {
  bus: Bus,
  food: ShoppingBasket,
  phone: Smartphone,
  home: House,
  school: GraduationCap,
  health: HeartPulse,
  repair: Wrench,
  shoes: Footprints,
  film: Clapperboard,
  music: Music,
  game: Gamepad2,
  sport: Volleyball,
  snack: IceCreamCone,
  clothes: Shirt,
  gift: Gift,
  beach: TreePalm,
};
