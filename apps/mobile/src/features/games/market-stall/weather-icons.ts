import type { WeatherId } from '@money-quests/rules/games/market-stall';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sun from 'lucide-react-native/icons/sun';

export const WEATHER_ICONS: Record<WeatherId, LucideIcon> = {
  rain: CloudRain,
  cloud: Cloud,
  sun: Sun,
  festival: PartyPopper,
};
