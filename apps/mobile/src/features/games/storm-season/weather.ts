import { t } from '@lingui/core/macro';
import type { WeatherId } from '@money-quests/rules/games/storm-season';
import type { LucideIcon } from 'lucide-react-native';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Sun from 'lucide-react-native/icons/sun';
import Tornado from 'lucide-react-native/icons/tornado';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';

export const WEATHER_ICONS: Record<WeatherId, LucideIcon> = {
  sun: Sun,
  rain: CloudRain,
  tide: WavesHorizontal,
  gale: Wind,
  flood: CloudLightning,
  twister: Tornado,
};

export function getWeatherName(weatherId: WeatherId): string {
  return {
    sun: t`Sun`,
    rain: t`Rain`,
    tide: t`Big tide`,
    gale: t`Gale`,
    flood: t`Flood`,
    twister: t`Twister`,
  }[weatherId];
}
