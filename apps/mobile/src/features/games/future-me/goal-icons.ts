import type { GoalIcon } from '@money-quests/rules/games/future-me';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Guitar from 'lucide-react-native/icons/guitar';
import Laptop from 'lucide-react-native/icons/laptop';
import Tent from 'lucide-react-native/icons/tent';
import Ticket from 'lucide-react-native/icons/ticket';

export const GOAL_ICONS: Record<GoalIcon, LucideIcon> = {
  ticket: Ticket,
  gift: Gift,
  shoes: Footprints,
  tent: Tent,
  bike: Bike,
  guitar: Guitar,
  laptop: Laptop,
  course: GraduationCap,
};
